import KDBush from 'kdbush';

import type { GlobeFrame } from '../../globeLayer';
import type { Font } from '../../text/Font';
import type { TextLabel } from '../../text/labelVertices';
import { getLabelBox } from './obstacles';
import { getHalfExtent, isOverlapping, isUnobscured, type ScreenBox } from './screenBox';

/** Between two labels' boxes. A box already has some space above and below its letters. */
const LABEL_GAP_POINTS = { x: 12, y: 5 };
const EDGE_GAP_POINTS = 4;
/** A longer name is set on two lines, if it has a space. */
const MAX_LINE_LENGTH = 14;

export interface Obstacles {
  solidBoxes: readonly ScreenBox[];
  controlBoxes: readonly ScreenBox[];
  markerBoxes: readonly ScreenBox[];
}

/** Breaks `name` at the space nearest to its middle, or returns it unchanged. */
export function wrapName(name: string, maxLineLength = MAX_LINE_LENGTH): string {
  const middle = (name.length - 1) / 2;
  const [index] = [name.indexOf(' ', middle), name.lastIndexOf(' ', middle)]
    .filter(spaceIndex => spaceIndex > 0 && name.length > maxLineLength)
    .sort((first, second) => Math.abs(first - middle) - Math.abs(second - middle));
  return index === undefined ? name : `${name.slice(0, index)}\n${name.slice(index + 1)}`;
}

/** One placement of the labels: those chosen so far, and the space that is left. */
export class LabelLayout {
  readonly labels: TextLabel[] = [];
  /** For each named feature, which of its possible positions was chosen. */
  readonly variantsByKey = new Map<string, number>();
  private readonly labelBoxes: ScreenBox[] = [];
  private readonly markerTree: KDBush;
  private readonly maxMarkerRadius: number;

  constructor(
    readonly frame: GlobeFrame,
    readonly font: Font,
    private readonly obstacles: Obstacles,
    /** `variantsByKey` of the previous placement. A label stays where it is while it can. */
    readonly previousVariants: ReadonlyMap<string, number>,
  ) {
    const { markerBoxes } = obstacles;
    this.markerTree = new KDBush(markerBoxes.length, 16);
    markerBoxes.forEach(({ center }) => this.markerTree.add(center.x, center.y));
    this.markerTree.finish();
    this.maxMarkerRadius = Math.max(0, ...markerBoxes.map(box => box.halfWidth));
  }

  getOccupiedBoxes(): ScreenBox[] {
    return [...this.obstacles.solidBoxes, ...this.obstacles.controlBoxes, ...this.labelBoxes];
  }

  /** `isKept` marks a label that is already drawn there: it may slide out of a moving view. */
  isInView(box: ScreenBox, isKept: boolean): boolean {
    return (
      (isKept && this.frame.isCameraMoving) ||
      (isUnobscured({ ...box, halfWidth: box.halfWidth + EDGE_GAP_POINTS }, this.frame.viewport) &&
        !overlapsAny(box, this.obstacles.controlBoxes))
    );
  }

  overlapsLabel(box: ScreenBox): boolean {
    return overlapsAny(box, this.labelBoxes);
  }

  overlapsSolid(box: ScreenBox): boolean {
    return overlapsAny(box, this.obstacles.solidBoxes);
  }

  /** Ordinary markers are not considered; see `countMarkers`. */
  isFree(box: ScreenBox, isKept: boolean): boolean {
    return this.isInView(box, isKept) && !this.overlapsSolid(box) && !this.overlapsLabel(box);
  }

  countMarkers(box: ScreenBox): number {
    const { x, y } = box.center;
    const rangeX = getHalfExtent(box, 1, 0) + this.maxMarkerRadius;
    const rangeY = getHalfExtent(box, 0, 1) + this.maxMarkerRadius;
    return this.markerTree
      .range(x - rangeX, y - rangeY, x + rangeX, y + rangeY)
      .filter(index => isOverlapping(box, this.obstacles.markerBoxes[index])).length;
  }

  /** Keeps later labels out of `box`. */
  reserveBox(box: ScreenBox): void {
    this.labelBoxes.push(box);
  }

  /** Adds a dot or a line, which later labels may touch but not overlap. */
  addSymbol(symbol: TextLabel, box: ScreenBox): void {
    this.labels.push(symbol);
    this.reserveBox(box);
  }

  addLabel(key: string, variant: number, label: TextLabel, box: ScreenBox): void {
    this.variantsByKey.set(key, variant);
    this.addSymbol(label, {
      ...box,
      halfWidth: box.halfWidth + LABEL_GAP_POINTS.x,
      halfHeight: box.halfHeight + LABEL_GAP_POINTS.y,
    });
  }

  /** Adds `label` if it can be drawn and overlaps nothing, and returns whether it did. */
  addLabelIfFree(key: string, variant: number, label: TextLabel): boolean {
    const box = getLabelBox(label, this.frame, this.font);
    const isKept = this.previousVariants.get(key) === variant;
    const isFree = box.halfHeight > 0 && this.isFree(box, isKept) && this.countMarkers(box) === 0;
    if (isFree) {
      this.addLabel(key, variant, label, box);
    }
    return isFree;
  }
}

function overlapsAny(box: ScreenBox, others: readonly ScreenBox[]): boolean {
  return others.some(other => isOverlapping(box, other));
}
