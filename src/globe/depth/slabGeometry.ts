import type { SectionSlab } from '@/domain/depth/depthSection';
import type { SlicePoint } from '@/domain/depth/depthSlice';
import { findPointAtDepth, type SlabProfile } from '@/domain/depth/slabProfile';
import { clamp, lerp } from '@/domain/math';

import type { DepthScene } from '../globeView.types';
import { createPaint, type DiagramBuilder } from './DiagramBuilder';
import { createSliceLocator } from './slicePosition';

const SLAB_COLOR = '#2470F0';
const SLAB_LINE_COLOR = '#A8D4FF';

const TOP_PAINT = createPaint(SLAB_LINE_COLOR, { section: 0.95, volume: 0.7 });
const TOP_WIDTH_POINTS = 1.3;
const SURFACE_PAINT = createPaint(SLAB_COLOR, { map: 0.14, section: 0.12, volume: 0.22 });
const FRONT_SURFACE_PAINT = createPaint(SLAB_COLOR, { map: 0.14, volume: 0.22 });
const CONTOUR_PAINT = createPaint(SLAB_LINE_COLOR, { map: 0.75, volume: 0.5 });
const SURFACE_POINT_COUNT = 32;

/** Slab2's depth grids give only the top, so the body is a typical thickness, and fades out. */
const BODY_THICKNESS_KM = 90;
const BODY_LAYERS = [
  { ratio: 0, opacity: 0.5 },
  { ratio: 0.55, opacity: 0.26 },
  { ratio: 1, opacity: 0 },
].map(({ ratio, opacity }) => ({
  ratio,
  paint: createPaint(SLAB_COLOR, { section: opacity, volume: opacity / 2 }),
}));
/** The normal is taken over this many samples on each side, since depths are whole kilometres. */
const NORMAL_SAMPLE_RADIUS = 6;

/** `profile` moved `ratio` of the way through the slab's body, and kept inside the section. */
export function getBodyProfile(
  { slice, diagram }: DepthScene,
  profile: SlabProfile,
  ratio: number,
): SlicePoint[] {
  const distanceKm = ratio * Math.min(BODY_THICKNESS_KM, diagram.maxDepthKm / 4);
  return profile.map((point, index) => {
    const left = profile[Math.max(0, index - NORMAL_SAMPLE_RADIUS)];
    const right = profile[Math.min(profile.length - 1, index + NORMAL_SAMPLE_RADIUS)];
    const dip = Math.atan2(right.depthKm - left.depthKm, right.acrossKm - left.acrossKm);
    const acrossKm = point.acrossKm - distanceKm * Math.sin(dip);
    return {
      acrossKm: clamp(acrossKm, -slice.widthKm / 2, slice.widthKm / 2),
      alongKm: 0,
      depthKm: Math.min(point.depthKm + distanceKm * Math.cos(dip), diagram.maxDepthKm),
    };
  });
}

/** The line through the slice's thickness where the top of `slab` is at `depthKm`. */
export function getContour(slab: SectionSlab, depthKm: number): SlicePoint[] {
  return slab.surface.flatMap(profile => findPointAtDepth(profile, depthKm) ?? []);
}

/** A profile beside the middle plane can be deeper than the section, so depths stop at `maxDepthKm`. */
function resampleProfile(profile: SlabProfile, maxDepthKm: number): SlicePoint[] {
  return Array.from({ length: SURFACE_POINT_COUNT }, (_, index) => {
    const sampleIndex = (index / (SURFACE_POINT_COUNT - 1)) * (profile.length - 1);
    const left = profile[Math.floor(sampleIndex)];
    const right = profile[Math.ceil(sampleIndex)];
    return {
      acrossKm: lerp(left.acrossKm, right.acrossKm, sampleIndex % 1),
      alongKm: left.alongKm,
      depthKm: Math.min(lerp(left.depthKm, right.depthKm, sampleIndex % 1), maxDepthKm),
    };
  });
}

/** The top surface of `slab` with its contours, and its body on the middle plane. */
export function addSlab(builder: DiagramBuilder, scene: DepthScene, slab: SectionSlab): void {
  const locatePoint = createSliceLocator(scene.slice, scene.diagram.depthScale);
  const halves = [
    { profiles: slab.surface.filter(([{ alongKm }]) => alongKm >= 0), paint: SURFACE_PAINT },
    { profiles: slab.surface.filter(([{ alongKm }]) => alongKm <= 0), paint: FRONT_SURFACE_PAINT },
  ];
  for (const { profiles, paint } of halves) {
    builder.addFill(
      profiles.map(row => ({
        points: resampleProfile(row, scene.diagram.maxDepthKm).map(locatePoint),
        paint,
      })),
    );
  }
  for (const { depthKm } of scene.diagram.levels) {
    builder.addLine(getContour(slab, depthKm).map(locatePoint), CONTOUR_PAINT);
  }
  builder.addFill(
    BODY_LAYERS.map(({ ratio, paint }) => ({
      points: getBodyProfile(scene, slab.profile, ratio).map(locatePoint),
      paint,
    })),
  );
  builder.addLine(slab.profile.map(locatePoint), TOP_PAINT, TOP_WIDTH_POINTS);
}
