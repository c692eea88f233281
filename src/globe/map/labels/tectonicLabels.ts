import { Vector3 } from 'three/webgpu';

import { loadLabelAnchors, type LabelKind } from '@/data/mapLabels';
import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import type { Steps } from '@/scheduling/steps';
import { MAP_LABEL_COLORS } from '@/theme/dataColors';

import { isCloseRange, type GlobeFrame } from '../../globeLayer';
import type { GlobeContent } from '../../globeView.types';
import type { TerrainHeights } from '../../markers/markerSet';
import type { TextLabel, TextStyle } from '../../text/labelVertices';
import { placeOnTerrain } from '../../worldSpace';
import { findVisibleAnchors } from './findVisibleAnchors';
import type { LabelLayout } from './LabelLayout';
import { MIN_FACING_COSINE } from './viewCells';

interface TectonicStyle {
  textStyle: TextStyle;
  /** The camera's points per unit from which the kind shows. */
  minScale: number;
  minFacingCosine: number;
}

const PLATE_TEXT: TextStyle = { sizePoints: 9, trackingEm: 0.18, color: MAP_LABEL_COLORS.plate };
/** To the right of the line, opposite a trench's teeth and most of its earthquakes. */
const LINE_TEXT: TextStyle = {
  sizePoints: 10,
  trackingEm: 0.04,
  color: MAP_LABEL_COLORS.boundary,
  offsetPoints: [0, -11],
};
const STYLES: Record<LabelKind, TectonicStyle> = {
  boundary: { textStyle: LINE_TEXT, minScale: 600, minFacingCosine: MIN_FACING_COSINE },
  fault: { textStyle: LINE_TEXT, minScale: 1000, minFacingCosine: MIN_FACING_COSINE },
  plate: { textStyle: PLATE_TEXT, minScale: 0, minFacingCosine: MIN_FACING_COSINE },
  majorPlate: { textStyle: PLATE_TEXT, minScale: 130, minFacingCosine: 0.62 },
};
const MAX_COUNT_PER_KIND = 8;
/** For each name. A trench can have a hundred anchors in view, all under markers. */
const MAX_ATTEMPT_COUNT = 16;

/** Anchors are 50 km apart, so at close range a label also tries these places within the band. */
const BAND_SHIFTS_KM = [0, 10, -10].flatMap(across =>
  [0, 10, -10, 20, -20].map(along => ({ along, across })),
);

function isLine(kind: LabelKind): boolean {
  return kind === 'boundary' || kind === 'fault';
}

function getText(
  kind: LabelKind,
  anchorIndex: number,
  content: GlobeContent,
  frame: GlobeFrame,
): string {
  const { tectonicText, plateMotionVisible, selectedBoundary } = content;
  const { keys, velocities } = loadLabelAnchors(kind);
  const key = keys[anchorIndex];
  if (isLine(kind)) {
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

function getPose(
  kind: LabelKind,
  variant: number,
  terrain: TerrainHeights,
): Pick<TextLabel, 'position' | 'direction'> {
  const { positions, directions } = loadLabelAnchors(kind);
  const offset = 3 * Math.floor(variant / BAND_SHIFTS_KM.length);
  const position = new Vector3().fromArray(positions, offset);
  if (!isLine(kind)) {
    return { position: placeOnTerrain(position, terrain) };
  }
  const { along, across } = BAND_SHIFTS_KM[variant % BAND_SHIFTS_KM.length];
  const direction = new Vector3().fromArray(directions, offset).normalize();
  position
    .addScaledVector(direction.clone().cross(position), across / EARTH_RADIUS_KM)
    .addScaledVector(direction, along / EARTH_RADIUS_KM);
  return { position: placeOnTerrain(position, terrain), direction };
}

/** Names each plate, boundary or fault of `kind` once, where it was before if that is still free. */
export function* placeTectonicLabels(
  layout: LabelLayout,
  kind: LabelKind,
  content: GlobeContent,
  terrain: TerrainHeights,
): Steps {
  const { frame, previousVariants, variantsByKey } = layout;
  const { textStyle, minScale, minFacingCosine } = STYLES[kind];
  const isEnabled = content.platesVisible || (content.plateMotionVisible && !isLine(kind));
  if (!isEnabled || frame.pointsPerUnit < minScale) {
    return;
  }
  yield;
  const anchors = loadLabelAnchors(kind);
  const shiftCount = isLine(kind) && isCloseRange(frame) ? BAND_SHIFTS_KM.length : 1;
  const variantListsByKey = new Map<string, number[]>();
  for (const anchorIndex of findVisibleAnchors(anchors, frame, minFacingCosine)) {
    const key = `${kind} ${anchors.keys[anchorIndex]}`;
    const variants = variantListsByKey.get(key) ?? [];
    variantListsByKey.set(key, variants);
    for (let shiftIndex = 0; shiftIndex < shiftCount; shiftIndex++) {
      variants.push(anchorIndex * BAND_SHIFTS_KM.length + shiftIndex);
    }
  }

  const maxLabelCount = variantsByKey.size + MAX_COUNT_PER_KIND;
  for (const [key, variants] of variantListsByKey) {
    yield;
    const keptVariants = variants.filter(variant => variant === previousVariants.get(key));
    const stride = Math.ceil(variants.length / MAX_ATTEMPT_COUNT);
    let text: string | undefined;
    for (const variant of [
      ...keptVariants,
      ...variants.filter((_, index) => index % stride === 0),
    ]) {
      // A plate's speed depends on the anchor. Any other text is translated once.
      if (text === undefined || (content.plateMotionVisible && !isLine(kind))) {
        text = getText(kind, Math.floor(variant / BAND_SHIFTS_KM.length), content, frame);
      }
      const label = { ...textStyle, ...getPose(kind, variant, terrain), text };
      if (variantsByKey.size >= maxLabelCount || layout.addLabelIfFree(key, variant, label)) {
        break;
      }
    }
  }
}
