import fc from 'fast-check';
import { PerspectiveCamera } from 'three/webgpu';

import { orbitPose, zoomPose } from '@/globe/camera/cameraPose';
import { dragPose, pivotPose } from '@/globe/camera/gesturePoses';
import { projectCoordinates, unprojectPoint } from '@/globe/camera/projection';
import { getViewCenter, type ScreenPoint } from '@/globe/camera/viewport';
import { applyCameraPose } from '@/globe/renderer/applyCameraPose';
import { toWorldPosition } from '@/globe/worldSpace';

import { arbitraryCentralPoint, arbitraryPose, createPose, VIEWPORT } from '../globeFixtures';

const CENTER = getViewCenter(VIEWPORT);
const PROPERTY_OPTIONS = { seed: 1 };

function expectSamePoint(actual: ScreenPoint | null, expected: ScreenPoint) {
  expect(actual).toEqual({ x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) });
}

describe('projection', () => {
  it('draws the target at the centre of the unobscured area', () => {
    const pose = createPose({ tiltDegrees: 40, headingDegrees: 70 });

    expectSamePoint(projectCoordinates(pose, VIEWPORT, pose.target), { x: 195, y: 312 });
  });

  it('agrees with the camera that renders', () => {
    const property = fc.property(arbitraryPose, arbitraryCentralPoint, (pose, point) => {
      const camera = new PerspectiveCamera();
      applyCameraPose(camera, pose, VIEWPORT);

      const { x, y } = toWorldPosition(unprojectPoint(pose, VIEWPORT, point)!).project(camera);

      expectSamePoint(
        { x: ((1 + x) * VIEWPORT.width) / 2, y: ((1 - y) * VIEWPORT.height) / 2 },
        point,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('finds no coordinates in space', () => {
    expect(unprojectPoint(createPose(), VIEWPORT, { x: 0, y: 0 })).toBeNull();
  });

  it('finds no point for the far side of the Earth', () => {
    const pose = createPose({ target: { latitude: 0, longitude: 0 } });

    expect(projectCoordinates(pose, VIEWPORT, { latitude: 0, longitude: 170 })).toBeNull();
  });
});

describe('dragPose', () => {
  it('keeps the surface under the finger', () => {
    const property = fc.property(
      arbitraryPose,
      arbitraryCentralPoint,
      arbitraryCentralPoint,
      (pose, from, to) => {
        const anchor = unprojectPoint(pose, VIEWPORT, from)!;

        const draggedPose = dragPose(pose, VIEWPORT, from, to);

        expectSamePoint(projectCoordinates(draggedPose, VIEWPORT, anchor), to);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('turns the globe when the finger is in space', () => {
    const pose = createPose();

    const { target } = dragPose(pose, VIEWPORT, { x: 10, y: 800 }, { x: 40, y: 800 });

    expect(target.longitude).toBeLessThan(pose.target.longitude - 5);
  });

  it('stops at a pole', () => {
    const pose = createPose({ target: { latitude: 85, longitude: 0 } });

    const { target } = dragPose(pose, VIEWPORT, CENTER, { ...CENTER, y: CENTER.y + 100 });

    expect(target).toEqual({ latitude: 90, longitude: expect.closeTo(0) });
  });

  it('does not spin when the finger crosses a pole', () => {
    const pose = createPose({ target: { latitude: 90, longitude: 0 } });

    const { target } = dragPose(
      pose,
      VIEWPORT,
      { x: CENTER.x - 2, y: CENTER.y + 1 },
      { x: CENTER.x + 2, y: CENTER.y + 1 },
    );

    expect(Math.abs(target.longitude)).toBeLessThan(5);
  });

  it('orbits a target that is below the surface', () => {
    const pose = createPose({ targetDepthKm: 350, tiltDegrees: 70 });

    const draggedPose = dragPose(pose, VIEWPORT, CENTER, { x: CENTER.x + 50, y: CENTER.y - 50 });

    expect(draggedPose).toEqual({ ...pose, headingDegrees: 15, tiltDegrees: 85 });
  });
});

describe('pivotPose', () => {
  it('keeps the surface at the pivot through a zoom and a turn', () => {
    const property = fc.property(arbitraryPose, arbitraryCentralPoint, (pose, pivot) => {
      const anchor = unprojectPoint(pose, VIEWPORT, pivot)!;

      const nextPose = pivotPose(pose, orbitPose(zoomPose(pose, 1.8), 25, 0), VIEWPORT, pivot);

      expectSamePoint(projectCoordinates(nextPose, VIEWPORT, anchor), pivot);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
