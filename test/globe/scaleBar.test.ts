import { getDistanceKm } from '@/domain/geodesy';
import { convertFromKm } from '@/domain/units';
import { unprojectPoint } from '@/globe/camera/projection';
import { getViewCenter, getViewDistanceKm } from '@/globe/camera/viewport';
import { getScaleBar } from '@/globe/scaleBar';

import { createCameraDriver, createPose, VIEWPORT } from './globeFixtures';

it.each([
  [600, 100, 'km'],
  [250, 50, 'km'],
  [80, 20, 'km'],
  [60, 10, 'km'],
  [60, 5, 'mi'],
] as const)('gives a view %d km wide a bar of %d %s', (viewWidthKm, expected, unit) => {
  const { lengthKm } = getScaleBar(getViewDistanceKm(viewWidthKm), VIEWPORT, unit)!;

  expect(convertFromKm(lengthKm, unit)).toBeCloseTo(expected);
});

it('is as wide as its length on the ground', () => {
  const pose = createPose({ distanceKm: getViewDistanceKm(250) });
  const { lengthKm, widthPoints } = getScaleBar(pose.distanceKm, VIEWPORT, 'mi')!;
  const center = getViewCenter(VIEWPORT);

  const end = unprojectPoint(pose, VIEWPORT, { ...center, x: center.x + widthPoints })!;

  expect(getDistanceKm(pose.target, end)).toBeCloseTo(lengthKm, 1);
});

it('is absent before the vector map shows', () => {
  expect(getScaleBar(getViewDistanceKm(901), VIEWPORT, 'km')).toBeNull();
});

it('receives the camera’s distance in each frame of a zoom', () => {
  const { controller, runFrames } = createCameraDriver({ distanceKm: 2000 });
  const distancesKm: number[] = [];
  controller.subscribeToDistance(distanceKm => distancesKm.push(distanceKm));

  controller.zoomBy(2);
  const poses = runFrames();

  expect(distancesKm).toEqual([2000, ...poses.map(pose => pose.distanceKm)]);
});
