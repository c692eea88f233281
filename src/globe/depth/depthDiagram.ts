import type { DepthAxis } from '@/domain/depth/depthFraming';
import type { SectionSlab } from '@/domain/depth/depthSection';
import type { SliceOffset } from '@/domain/depth/depthSlice';

export interface SurfaceLabel extends SliceOffset {
  text: string;
}

export interface DepthLevel {
  depthKm: number;
  /** Beside the ruler. */
  tickText: string;
  /** On a slab's contour, seen from above. */
  contourText: string;
}

/** What a depth scene draws besides its events. All text is translated. */
export interface DepthDiagram extends DepthAxis {
  /** One for each grid line, from the surface down to `maxDepthKm`. */
  levels: readonly DepthLevel[];
  slabs: readonly (SectionSlab & { text: string })[];
  boundary: SurfaceLabel | null;
  /** Named from above, in order of priority. The first is also named from the side. */
  towns: readonly SurfaceLabel[];
  northText: string;
}
