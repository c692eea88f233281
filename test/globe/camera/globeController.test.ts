import type { BoundingBox } from '@/domain/boundingBox';
import { wrapLongitude } from '@/domain/geodesy';
import { MAX_DISTANCE_KM, MIN_DISTANCE_KM } from '@/globe/camera/cameraPose';
import { projectCoordinates } from '@/globe/camera/projection';
import { revealPoint } from '@/globe/camera/revealPoint';
import { getUnobscuredSize, getViewCenter } from '@/globe/camera/viewport';

import { createCameraDriver, VIEWPORT } from '../globeFixtures';

const SUVA = { latitude: -18.14, longitude: 178.44 };
const TOKYO = { latitude: 36, longitude: 140 };
const SANTIAGO = { latitude: -33, longitude: -71 };
const SHEET_INSETS = { ...VIEWPORT.insets, bottom: 480 };

describe('flyTo', () => {
  it('turns about 2° from Suva to an event across the 180° meridian', () => {
    const { controller, runFrames } = createCameraDriver({ target: SUVA });

    controller.flyTo({ target: { latitude: -18, longitude: -179.5 } });

    const turns = runFrames().map(pose =>
      Math.abs(wrapLongitude(pose.target.longitude - SUVA.longitude)),
    );
    expect(Math.max(...turns)).toBeCloseTo(2.06);
  });

  it('ends at the pose requested and keeps the other fields', () => {
    const { camera, controller, runFrames } = createCameraDriver({ tiltDegrees: 30 });

    controller.flyTo({ target: SANTIAGO, distanceKm: 4000 });
    runFrames();

    expect(camera.pose).toMatchObject({ target: SANTIAGO, distanceKm: 4000, tiltDegrees: 30 });
  });

  it('climbs on the way to a distant target', () => {
    const { controller, runFrames } = createCameraDriver({ target: TOKYO, distanceKm: 2000 });

    controller.flyTo({ target: SANTIAGO });

    expect(Math.max(...runFrames().map(pose => pose.distanceKm))).toBeGreaterThan(20_000);
  });

  it('stops where it is when a finger lands', () => {
    const { camera, controller, actions, runFrames } = createCameraDriver({ distanceKm: 2000 });
    controller.fitEarth(SANTIAGO);
    const interruptedPose = runFrames(20).at(-1);

    actions.beginGesture();
    actions.endGesture();
    runFrames();

    expect(camera.pose).toEqual(interruptedPose);
  });

  it('arrives at once with Reduce Motion', () => {
    const { camera, controller } = createCameraDriver();
    camera.isMotionReduced = true;

    controller.flyTo({ target: SANTIAGO });

    expect(camera.pose.target).toEqual(SANTIAGO);
  });

  it('reports the pose once, at rest', () => {
    const { camera, controller, runFrames } = createCameraDriver();
    const onIdle = jest.fn();
    camera.onIdle = onIdle;

    controller.flyTo({ target: SANTIAGO });
    runFrames();
    runFrames();

    expect(onIdle.mock.calls).toEqual([[expect.objectContaining({ target: SANTIAGO })]]);
  });
});

describe('fitBox', () => {
  it.each<[string, BoundingBox]>([
    ['Japan', [122, 24, 149, 46]],
    ['Fiji, across 180°', [176, -21, -177, -12]],
    ['Alaska, across 180°', [172, 50, -130, 72]],
    ['Chile', [-78, -56, -66, -17]],
  ])('fills the unobscured area with %s', (_, box) => {
    const { camera, controller, runFrames } = createCameraDriver({ tiltDegrees: 40 });
    const [west, south, east, north] = box;
    const center = getViewCenter(VIEWPORT);
    const { width, height } = getUnobscuredSize(VIEWPORT);

    controller.fitBox(box);
    runFrames();

    const fillRatios = [south, north]
      .flatMap(latitude => [west, east].map(longitude => ({ latitude, longitude })))
      .map(corner => projectCoordinates(camera.pose, VIEWPORT, corner)!)
      .flatMap(({ x, y }) => [
        Math.abs(x - center.x) / (width / 2),
        Math.abs(y - center.y) / (height / 2),
      ]);
    expect(Math.max(...fillRatios)).toBeGreaterThan(0.8);
    expect(Math.max(...fillRatios)).toBeLessThan(1);
  });
});

describe('zoomBy', () => {
  it('adds up quick presses', () => {
    const { camera, controller, runFrames } = createCameraDriver({ distanceKm: 16_000 });

    controller.zoomBy(2);
    runFrames(3);
    controller.zoomBy(2);
    runFrames();

    expect(camera.pose.distanceKm).toBe(4000);
  });

  it.each([
    [1000, MIN_DISTANCE_KM],
    [0.001, MAX_DISTANCE_KM],
  ])('stops a factor of %d at %d km', (factor, expectedDistanceKm) => {
    const { camera, controller, runFrames } = createCameraDriver();

    controller.zoomBy(factor);
    runFrames();

    expect(camera.pose.distanceKm).toBe(expectedDistanceKm);
  });
});

describe('insets', () => {
  it('move over several frames', () => {
    const { camera, runFrames } = createCameraDriver();

    camera.setInsets(SHEET_INSETS);
    runFrames(4);

    expect(camera.viewport.insets.bottom).toBeGreaterThan(VIEWPORT.insets.bottom);
    expect(camera.viewport.insets.bottom).toBeLessThan(SHEET_INSETS.bottom);
  });

  it('keep the whole Earth fitted', () => {
    const { camera, runFrames } = createCameraDriver();
    const { distanceKm } = camera.pose;

    camera.setInsets(SHEET_INSETS);
    runFrames();

    expect(camera.pose.distanceKm).toBeGreaterThan(distanceKm);
  });

  it('leave a zoom that the user chose', () => {
    const { camera, actions, runFrames } = createCameraDriver();
    actions.applyPinch(getViewCenter(VIEWPORT), 2);
    const { distanceKm } = camera.pose;

    camera.setInsets(SHEET_INSETS);
    runFrames();

    expect(camera.pose.distanceKm).toBe(distanceKm);
  });
});

describe('revealPoint', () => {
  it('leaves the camera when the point is in view', () => {
    const { camera, controller } = createCameraDriver({ target: TOKYO, distanceKm: 4000 });

    revealPoint(camera, controller, { latitude: 32.5, longitude: 140 });

    expect(camera.finalPose.target).toEqual(TOKYO);
  });

  it('flies to a point that an opening sheet will cover', () => {
    const { camera, controller } = createCameraDriver({ target: TOKYO, distanceKm: 4000 });
    camera.setInsets(SHEET_INSETS);

    revealPoint(camera, controller, { latitude: 32.5, longitude: 140 });

    expect(camera.finalPose.target).toEqual({ latitude: 32.5, longitude: 140 });
  });

  it('flies to a point on the far side', () => {
    const { camera, controller } = createCameraDriver({ target: TOKYO });

    revealPoint(camera, controller, SANTIAGO);

    expect(camera.finalPose.target).toEqual(SANTIAGO);
  });
});
