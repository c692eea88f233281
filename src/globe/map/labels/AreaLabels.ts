import type { Vector3 } from 'three/webgpu';

import { MAP_LABEL_COLORS } from '@/theme/dataColors';

import type { TerrainHeights } from '../../markers/markerSet';
import type { TextStyle } from '../../text/labelVertices';
import { toWorldPosition } from '../../worldSpace';
import { getViewFrustum } from '../viewFrustum';
import type { AreaKind, AreaTable } from './AreaTable';
import { wrapName, type LabelLayout } from './LabelLayout';
import { CellCache, getPointsPerKm, MIN_CELL_POINTS, type ViewCell } from './viewCells';

interface AreaStyle {
  textStyle: TextStyle;
  minViewWidthKm: number;
  maxCount: number;
}

const AREA_STYLES: Record<AreaKind, AreaStyle> = {
  country: {
    textStyle: { sizePoints: 11, trackingEm: 0.24, color: MAP_LABEL_COLORS.country },
    minViewWidthKm: 150,
    maxCount: 4,
  },
  sea: {
    textStyle: { sizePoints: 12, trackingEm: 0.06, slant: 0.18, color: MAP_LABEL_COLORS.sea },
    minViewWidthKm: 0,
    maxCount: 3,
  },
};
const MIN_CLEARANCE_POINTS = 12;
/** The clearance is to the nearest edge, so a name that is somewhat wider still fits most areas. */
const CLEARANCE_WIDTH_RATIO = 0.34;
/** A longer name is never set on one line. */
const MAX_LINE_LENGTH = 16;

interface Candidate {
  /** Even, and distinct for each anchor. The next number is the same anchor with two lines. */
  variant: number;
  kind: AreaKind;
  name: string;
  position: Vector3;
  seaLevelPosition: Vector3;
  clearanceKm: number;
}

/** The names of countries and seas in one language. */
export class AreaLabels {
  readonly cells: CellCache<Candidate>;

  constructor(table: AreaTable, language: string, terrain: TerrainHeights) {
    const names = table.getNames(language);
    this.cells = new CellCache(({ box, sizeKm }) =>
      table
        .findAnchors(box, (sizeKm * MIN_CLEARANCE_POINTS) / (2 * MIN_CELL_POINTS))
        .map(anchor => ({
          variant: 2 * anchor.index,
          kind: table.getKind(anchor.areaIndex),
          name: names[anchor.areaIndex],
          position: toWorldPosition(anchor, terrain.getRadius(anchor)),
          seaLevelPosition: toWorldPosition(anchor),
          clearanceKm: anchor.clearanceKm,
        })),
    );
  }

  /** Names each area once, at its previous anchor or else as far from its edges as is free. */
  placeLabels(layout: LabelLayout, cells: readonly ViewCell[]): void {
    const { frame, previousVariants } = layout;
    const frustum = getViewFrustum(frame.camera, frame.viewport);
    const candidates = this.cells
      .getItems(cells)
      .filter(
        ({ kind, seaLevelPosition }) =>
          frame.viewWidthKm >= AREA_STYLES[kind].minViewWidthKm &&
          frustum.containsPoint(seaLevelPosition),
      )
      .sort((first, second) => first.variant - second.variant);
    const keptCandidates = candidates.filter(({ name, variant }) =>
      [variant, variant + 1].includes(previousVariants.get(name) ?? -1),
    );
    const counts = { country: 0, sea: 0 };
    for (const candidate of [...keptCandidates, ...candidates]) {
      const { kind, name } = candidate;
      if (
        counts[kind] < AREA_STYLES[kind].maxCount &&
        !layout.variantsByKey.has(name) &&
        addAreaName(layout, candidate)
      ) {
        counts[kind] += 1;
      }
    }
  }
}

function addAreaName(layout: LabelLayout, candidate: Candidate): boolean {
  const { variant, kind, name, position, seaLevelPosition, clearanceKm } = candidate;
  const { textStyle } = AREA_STYLES[kind];
  const clearancePoints = clearanceKm * getPointsPerKm(seaLevelPosition, layout.frame);
  const maxWidthEm = clearancePoints / CLEARANCE_WIDTH_RATIO / textStyle.sizePoints;
  const variants =
    layout.previousVariants.get(name) === variant + 1
      ? [variant + 1, variant]
      : [variant, variant + 1];
  return (
    clearancePoints >= MIN_CLEARANCE_POINTS &&
    variants.some(textVariant => {
      const text = wrapName(name, textVariant === variant ? MAX_LINE_LENGTH : 0);
      return (
        layout.font.measureText(text, textStyle.trackingEm).widthEm <= maxWidthEm &&
        layout.addLabelIfFree(name, textVariant, { ...textStyle, text, position })
      );
    })
  );
}
