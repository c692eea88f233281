import { Vector3 } from 'three/webgpu';

import { loadLabelAnchors, type LabelKind } from '@/data/mapLabels';

import type { GlobeFrame } from '../../globeLayer';
import { isCloseRange } from '../../globeLayer';
import type { GlobeContent } from '../../globeView.types';
import type { TextLabel } from '../../text/createTextBatch';
import { placeOnTerrain } from '../../worldSpace';
import type { Terrain } from '../terrain';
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
  content: Pick<GlobeContent, 'tectonicText' | 'plateMotionVisible' | 'selectedBoundary'>;
  terrain: Pick<Terrain, 'getRadius'>;
  /** In order of priority. */
  styles: readonly LabelStyle[];
  obstacles: readonly ScreenBox[];
  /** The labels on screen. They go first within their kind, so a name stays while it can. */
  currentLabels: readonly MapLabel[];
}

function getLabelText(
  kind: LabelKind,
  anchorIndex: number,
  { content, frame }: PlacementRequest,
): string {
  const { tectonicText, plateMotionVisible, selectedBoundary } = content;
  const { keys, velocities } = loadLabelAnchors(kind);
  const key = keys[anchorIndex];
  if (kind === 'city') {
    return key;
  }
  if (kind === 'boundary' || kind === 'fault') {
    return isCloseRange(frame)
      ? tectonicText.formatBandLabel(key)
      : tectonicText.formatLineLabel(key);
  }
  const name =
    kind === 'plate' ? tectonicText.formatPlateLabel(key) : tectonicText.formatShortPlateLabel(key);
  const speed = new Vector3().fromArray(velocities, 3 * anchorIndex).length();
  return plateMotionVisible && !selectedBoundary
    ? `${name}\n${tectonicText.formatSpeed(speed)}`
    : name;
}

function createMapLabel(
  style: LabelStyle,
  anchorIndex: number,
  text: string,
  terrain: PlacementRequest['terrain'],
): MapLabel {
  const { positions, directions } = loadLabelAnchors(style.kind);
  const readVector = (values: number[]): Vector3 =>
    new Vector3().fromArray(values, 3 * anchorIndex);
  return {
    ...style.textStyle,
    kind: style.kind,
    anchorIndex,
    text,
    position: placeOnTerrain(readVector(positions), terrain),
    direction: directions.length > 0 ? readVector(directions).normalize() : undefined,
  };
}

/** Chooses labels that fit the view without overlap, each name once. Kept labels keep identity. */
export function placeLabels(request: PlacementRequest): {
  labels: MapLabel[];
  occupiedBoxes: ScreenBox[];
} {
  const { frame, terrain, styles, obstacles, currentLabels } = request;
  const occupiedBoxes = [...obstacles];
  const visibleAnchorsByKind: Partial<Record<LabelKind, number[]>> = {};

  function placeKind(style: LabelStyle): MapLabel[] {
    const anchors = loadLabelAnchors(style.kind);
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
    const labelsByKey = new Map<string, MapLabel>();

    for (const index of new Set([...keptAnchors, ...visibleAnchors])) {
      if (labelsByKey.size < style.maxCount && !labelsByKey.has(anchors.keys[index])) {
        const text = getLabelText(style.kind, index, request);
        const current = currentByAnchor.get(index);
        const label =
          current?.text === text ? current : createMapLabel(style, index, text, terrain);
        const box = getLabelBox(label, frame);
        if (
          isUnobscured(box, frame.viewport) &&
          !occupiedBoxes.some(other => isOverlapping(box, other))
        ) {
          labelsByKey.set(anchors.keys[index], label);
          occupiedBoxes.push(box);
        }
      }
    }
    return [...labelsByKey.values()];
  }

  const labels = styles
    .filter(style => frame.pointsPerUnit >= style.minScale && frame.pointsPerUnit < style.maxScale)
    .flatMap(placeKind);
  return { labels, occupiedBoxes };
}
