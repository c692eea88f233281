import type { GlobeFrame } from '../globeLayer';
import { getLabelBox } from '../map/labels/obstacles';
import { isOverlapping, type ScreenBox } from '../map/labels/screenBox';
import type { TextMeasurer } from '../text/Font';
import type { TextLabel } from '../text/labelVertices';
import type { DiagramLabel } from './diagramLabels';

const GAP_POINTS = 3;

/** For each label, the first candidate that overlaps no earlier label; one in full view if possible. */
export function selectLabels(
  labels: readonly DiagramLabel[],
  frame: GlobeFrame,
  font: TextMeasurer,
): TextLabel[] {
  const { width, insets } = frame.viewport;
  const sliceFrame = { ...frame, terrainScale: 1 };
  const occupiedBoxes: ScreenBox[] = [];
  const isInView = ({ center, halfWidth }: ScreenBox): boolean =>
    center.x - halfWidth >= insets.left && center.x + halfWidth <= width;
  return labels.flatMap(({ candidates }) => {
    const options = candidates
      .map(label => {
        const box = getLabelBox(label, sliceFrame, font);
        return { label, box: { ...box, halfWidth: box.halfWidth + GAP_POINTS } };
      })
      .filter(({ box }) => !occupiedBoxes.some(other => isOverlapping(box, other)));
    const option = options.find(({ box }) => isInView(box)) ?? options[0];
    if (!option) {
      return [];
    }
    occupiedBoxes.push(option.box);
    return option.label;
  });
}
