import { Vector2 } from 'three/webgpu';

import { MAP_LABEL_COLORS } from '@/theme/dataColors';

import { createPinBox } from '../../places/pins';
import { DOT_SYMBOL } from '../../text/glyphPage';
import type { TextLabel } from '../../text/labelVertices';
import { wrapName, type LabelLayout } from './LabelLayout';
import { getVariantBox, parseVariant, RING_STEP_POINTS, VARIANTS } from './nameVariants';
import { createUprightBox, type ScreenBox } from './screenBox';
import type { Site } from './TownSites';

const MEDIUM_TOWN_POPULATION = 100_000;
const TOWN_STYLES = [
  { minPopulation: 750_000, sizePoints: 15, color: MAP_LABEL_COLORS.largeTown, dotRadius: 2.8 },
  {
    minPopulation: MEDIUM_TOWN_POPULATION,
    sizePoints: 12,
    color: MAP_LABEL_COLORS.mediumTown,
    dotRadius: 2.3,
  },
  { minPopulation: 0, sizePoints: 10.5, color: MAP_LABEL_COLORS.smallTown, dotRadius: 1.7 },
];
type TownStyle = (typeof TOWN_STYLES)[number];

const LEADER_WIDTH_POINTS = 0.9;

/** A site in view. An essential one is named even if its label must move away or cover markers. */
export interface ScreenSite {
  site: Site;
  point: Vector2;
  isEssential: boolean;
  /** Raises a small town to the medium size. */
  isEmphasized: boolean;
  /** Grey text is too faint on the colours of a ShakeMap. */
  isWhite: boolean;
}

function getStyle({ site, isEmphasized, isWhite }: ScreenSite): TownStyle {
  const population = Math.max(site.population, isEmphasized ? MEDIUM_TOWN_POPULATION : 0);
  const style = TOWN_STYLES.find(({ minPopulation }) => population >= minPopulation)!;
  return isWhite ? { ...style, color: MAP_LABEL_COLORS.largeTown } : style;
}

/** The box of the site's dot or pin. */
export function getSymbolBox(screenSite: ScreenSite): ScreenBox {
  const { site, point } = screenSite;
  return site.isPin ? createPinBox(point) : createUprightBox(point, getStyle(screenSite).dotRadius);
}

function isCovered(layout: LabelLayout, box: ScreenBox): boolean {
  return layout.overlapsSolid(box) || layout.countMarkers(box) > 0;
}

function createDot({ position }: Site, color: string, diameterPoints: number): TextLabel {
  const sizePoints = diameterPoints / DOT_SYMBOL.diameterEm;
  return { text: DOT_SYMBOL.character, position, color, sizePoints };
}

/** Adds no dot where a marker, a pin or the user's dot covers the site. */
function addSiteDot(layout: LabelLayout, screenSite: ScreenSite): void {
  const box = getSymbolBox(screenSite);
  const { color, dotRadius } = getStyle(screenSite);
  if (!isCovered(layout, box)) {
    layout.addSymbol(createDot(screenSite.site, color, 2 * dotRadius), box);
  }
}

/** From the edge of the site's symbol, along `lengthPoints` of `direction`. */
function addLeader(
  layout: LabelLayout,
  screenSite: ScreenSite,
  direction: Vector2,
  lengthPoints: number,
): void {
  const { center, halfWidth, halfHeight } = getSymbolBox(screenSite);
  const axis = direction.clone().normalize();
  const start = new Vector2(halfWidth, halfHeight).multiply(axis).add(center);
  const leader: TextLabel = {
    ...createDot(screenSite.site, getStyle(screenSite).color, LEADER_WIDTH_POINTS),
    offsetPoints: start.clone().sub(screenSite.point).toArray(),
    linePoints: axis.clone().multiplyScalar(lengthPoints),
  };
  layout.addSymbol(leader, {
    center: start.addScaledVector(axis, lengthPoints / 2),
    axis,
    halfWidth: lengthPoints / 2,
    halfHeight: LEADER_WIDTH_POINTS,
  });
}

/** The first free variant that covers no marker; for an essential site, else the one that covers fewest. */
function findVariant(
  layout: LabelLayout,
  screenSite: ScreenSite,
  halfSize: Vector2,
): number | null {
  const { site, isEssential } = screenSite;
  const symbolBox = getSymbolBox(screenSite);
  const optionalVariants = isCovered(layout, symbolBox) ? VARIANTS.covered : VARIANTS.ordinary;
  const variants = [...(isEssential ? VARIANTS.essential : optionalVariants)];
  const keptVariant = layout.previousVariants.get(site.key);
  if (keptVariant !== undefined && variants.includes(keptVariant)) {
    // At rest, a label that had to move away returns to a nearer ring when that is free.
    const minDistance = layout.frame.isCameraMoving ? 0 : parseVariant(keptVariant).distancePoints;
    const index = variants.findIndex(
      variant => parseVariant(variant).distancePoints >= minDistance,
    );
    variants.splice(index, 0, keptVariant);
  }

  let bestVariant: number | null = null;
  let bestMarkerCount = isEssential ? Infinity : 1;
  for (const variant of variants) {
    const box = getVariantBox(symbolBox, halfSize, variant);
    const markerCount = layout.isFree(box, variant === keptVariant)
      ? layout.countMarkers(box)
      : Infinity;
    if (markerCount === 0) {
      return variant;
    }
    if (markerCount < bestMarkerCount) {
      bestVariant = variant;
      bestMarkerCount = markerCount;
    }
  }
  return bestVariant;
}

/** Adds the site's name and dot, and returns whether there was space. */
export function addSite(layout: LabelLayout, screenSite: ScreenSite): boolean {
  const { site, point } = screenSite;
  const { sizePoints, color } = getStyle(screenSite);
  const text = wrapName(site.name);
  const { widthEm, heightEm } = layout.font.measureText(text);
  const halfSize = new Vector2(widthEm, heightEm).multiplyScalar(sizePoints / 2);
  const variant = layout.font.canDrawText(text) ? findVariant(layout, screenSite, halfSize) : null;
  if (variant === null) {
    return false;
  }
  const symbolBox = getSymbolBox(screenSite);
  const box = getVariantBox(symbolBox, halfSize, variant);
  const offsetPoints = box.center.clone().sub(point).toArray();
  layout.addLabel(
    site.key,
    variant,
    { text, position: site.position, sizePoints, color, offsetPoints },
    box,
  );
  addSiteDot(layout, screenSite);

  // In the second ring, the name of a covered site is right beside whatever covers it.
  const { direction, distancePoints } = parseVariant(variant);
  if (distancePoints > (isCovered(layout, symbolBox) ? RING_STEP_POINTS : 0)) {
    addLeader(layout, screenSite, direction, distancePoints);
  }
  return true;
}
