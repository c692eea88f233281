import { Vector3 } from 'three/webgpu';

import { loadLabelAnchors, type LabelKind } from '@/data/mapLabels';

import type { GlobeFrame } from '../../globeLayer';
import type { TextLabel } from '../../text/createTextBatch';
import { findVisibleAnchors } from './findVisibleAnchors';
import { getLabelBox } from './labelBoxes';
import type { LabelStyle } from './labelStyles';
import { isOverlapping, isUnobscured, type ScreenBox } from './screenBox';

export interface MapLabel extends TextLabel {
  kind: LabelKind;
  anchorIndex: number;
}

interface PlacementRequest {
  frame: GlobeFrame;
  /** In order of priority. */
  styles: readonly LabelStyle[];
  obstacles: readonly ScreenBox[];
  /** The labels on screen. They go first within their kind, so a name stays while it can. */
  currentLabels: readonly MapLabel[];
}

function createMapLabel(style: LabelStyle, anchorIndex: number): MapLabel {
  const { texts, positions, directions } = loadLabelAnchors()[style.kind];
  const readVector = (values: number[]): Vector3 =>
    new Vector3().fromArray(values, 3 * anchorIndex);
  return {
    ...style.textStyle,
    kind: style.kind,
    anchorIndex,
    text: texts[anchorIndex],
    position: readVector(positions),
    direction: directions.length > 0 ? readVector(directions).normalize() : undefined,
  };
}

/** Chooses labels that fit the view without overlap, each name once. Kept labels keep identity. */
export function placeLabels({
  frame,
  styles,
  obstacles,
  currentLabels,
}: PlacementRequest): MapLabel[] {
  const occupiedBoxes = [...obstacles];
  const visibleAnchorsByKind: Partial<Record<LabelKind, number[]>> = {};

  function placeKind(style: LabelStyle): MapLabel[] {
    const anchors = loadLabelAnchors()[style.kind];
    const currentByAnchor = new Map(
      currentLabels
        .filter(label => label.kind === style.kind)
        .map(label => [label.anchorIndex, label]),
    );
    const visibleAnchors = (visibleAnchorsByKind[style.kind] ??= findVisibleAnchors(
      anchors,
      frame,
      style.minFacingCosine,
    ));
    const keptAnchors = visibleAnchors.filter(index => currentByAnchor.has(index));
    const labelsByText = new Map<string, MapLabel>();

    for (const index of new Set([...keptAnchors, ...visibleAnchors])) {
      if (labelsByText.size < style.maxCount && !labelsByText.has(anchors.texts[index])) {
        const label = currentByAnchor.get(index) ?? createMapLabel(style, index);
        const box = getLabelBox(label, frame);
        if (
          isUnobscured(box, frame.viewport) &&
          !occupiedBoxes.some(other => isOverlapping(box, other))
        ) {
          labelsByText.set(label.text, label);
          occupiedBoxes.push(box);
        }
      }
    }
    return [...labelsByText.values()];
  }

  return styles
    .filter(style => frame.pointsPerUnit >= style.minScale && frame.pointsPerUnit < style.maxScale)
    .flatMap(placeKind);
}
