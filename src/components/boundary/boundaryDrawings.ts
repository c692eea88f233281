import type { BoundaryKind } from '@/domain/tectonics/boundaryPoint';

export const DRAWING_WIDTH = 350;
export const DRAWING_HEIGHT = 124;

/** A text's vertical middle is at `y`. */
export interface TextFrame {
  x: number;
  y: number;
  width: number;
  align: 'left' | 'center' | 'right';
}

export interface PlateDrawing {
  path: string;
  arrowPath?: string;
  nameFrame: TextFrame;
  directionFrame: TextFrame;
}

interface BoundaryDrawing {
  /** The dark plate, then the pale one. */
  plates: [PlateDrawing, PlateDrawing];
  trench?: { seaPath: string; leaderPath: string; nameFrame: TextFrame };
}

const LEFT_FRAMES = {
  nameFrame: { x: 16, y: 73, width: 104, align: 'left' },
  directionFrame: { x: 16, y: 110, width: 90, align: 'left' },
} as const;
const RIGHT_FRAMES = {
  nameFrame: { x: 230, y: 73, width: 104, align: 'right' },
  directionFrame: { x: 244, y: 110, width: 90, align: 'right' },
} as const;

/** Cross-sections, in which the pale plate sinks; and a right-lateral transform from above. */
export const BOUNDARY_DRAWINGS: Record<BoundaryKind, BoundaryDrawing> = {
  subduction: {
    plates: [
      {
        path: 'M0 27H45L56 17Q58 15 60 17L68 23L77 14Q79 12 81 14L94 27C125 34 160 46 195 50C168 57 144 70 123 85C85 77 40 74 0 74Z',
        nameFrame: { x: 16, y: 52, width: 130, align: 'left' },
        directionFrame: { ...LEFT_FRAMES.directionFrame, width: 72 },
      },
      {
        path: 'M350 41H268C190 41 135 74 76 124H118C165 88 205 68 268 68H350Z',
        arrowPath: 'M236 57Q188 63 148 91M151 84L148 91L156 91',
        nameFrame: { x: 240, y: 54.5, width: 94, align: 'right' },
        directionFrame: RIGHT_FRAMES.directionFrame,
      },
    ],
    trench: {
      seaPath: 'M104 30H350V44H260L198 53L150 46Z',
      leaderPath: 'M196 27V49',
      nameFrame: { x: 146, y: 17, width: 100, align: 'center' },
    },
  },
  convergent: {
    plates: [
      {
        path: 'M0 50H118L140 29L149 36L174 12V96H0Z',
        arrowPath: 'M124 73H162M156 68L162 73L156 78',
        ...LEFT_FRAMES,
      },
      {
        path: 'M176 12L198 35L208 27L232 50H350V96H176Z',
        arrowPath: 'M226 73H188M194 68L188 73L194 78',
        ...RIGHT_FRAMES,
      },
    ],
  },
  divergent: {
    plates: [
      {
        path: 'M0 50H84Q148 50 171 20Q168 74 140 96H0Z',
        arrowPath: 'M155 62H127M133 57L127 62L133 67',
        ...LEFT_FRAMES,
      },
      {
        path: 'M350 50H266Q202 50 179 20Q182 74 210 96H350Z',
        arrowPath: 'M195 62H223M217 57L223 62L217 67',
        ...RIGHT_FRAMES,
      },
    ],
  },
  transform: {
    plates: [
      {
        path: 'M92 17H350V61H92Z',
        arrowPath: 'M108 39H176M170 34L176 39L170 44',
        nameFrame: { x: 188, y: 39, width: 146, align: 'right' },
        directionFrame: { x: 16, y: 39, width: 72, align: 'left' },
      },
      {
        path: 'M0 63H258V107H0Z',
        arrowPath: 'M242 85H174M180 80L174 85L180 90',
        nameFrame: { x: 16, y: 85, width: 146, align: 'left' },
        directionFrame: { x: 262, y: 85, width: 72, align: 'right' },
      },
    ],
  },
};
