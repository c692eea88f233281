import { Box2, Vector2 } from 'three/webgpu';

import type { GlobeFrame } from '../globeLayer';
import { projectToScreen } from '../projectToScreen';
import type { TextLabel } from '../text/createTextBatch';
import type { DiagramLabel } from './diagramLabels';

const GAP_POINTS = new Vector2(3, 0);
/** The fraction of a label's width from its anchor to its centre. */
const CENTER_FRACTIONS = { left: 0.5, center: 0, right: -0.5 };

export type TextMeasurer = (label: TextLabel) => { widthEm: number; heightEm: number };

function getLabelBox(label: TextLabel, frame: GlobeFrame, measureText: TextMeasurer): Box2 {
  const { widthEm, heightEm } = measureText(label);
  const size = new Vector2(widthEm, heightEm).multiplyScalar(label.sizePoints);
  const center = projectToScreen(label.position, { ...frame, terrainScale: 1 });
  center.add(new Vector2(...(label.offsetPoints ?? [0, 0])));
  center.x += size.x * CENTER_FRACTIONS[label.align ?? 'center'];
  return new Box2().setFromCenterAndSize(center, size).expandByVector(GAP_POINTS);
}

/** For each label, the first candidate that overlaps no earlier label; one in full view if possible. */
export function selectLabels(
  labels: readonly DiagramLabel[],
  frame: GlobeFrame,
  measureText: TextMeasurer,
): TextLabel[] {
  const { width, insets } = frame.viewport;
  const occupiedBoxes: Box2[] = [];
  return labels.flatMap(({ candidates }) => {
    const options = candidates
      .map(label => ({ label, box: getLabelBox(label, frame, measureText) }))
      .filter(({ box }) => !occupiedBoxes.some(other => other.intersectsBox(box)));
    const option =
      options.find(({ box }) => box.min.x >= insets.left && box.max.x <= width) ?? options[0];
    if (!option) {
      return [];
    }
    occupiedBoxes.push(option.box);
    return option.label;
  });
}
