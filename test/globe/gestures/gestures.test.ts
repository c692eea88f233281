import { getViewCenter } from '@/globe/camera/viewport';
import { getTwoFingerMode } from '@/globe/gestures/twoFingerMode';

import { createCameraDriver, VIEWPORT } from '../globeFixtures';

const CENTER = getViewCenter(VIEWPORT);
const ORIGIN = { latitude: 0, longitude: 0 };

describe('a fling', () => {
  it('keeps turning the globe, more slowly in each frame', () => {
    const { actions, runFrames } = createCameraDriver({ target: ORIGIN });

    actions.applyFling(CENTER, { x: -600, y: 0 });

    const longitudes = runFrames().map(pose => pose.target.longitude);
    const steps = longitudes.map((longitude, index) => longitude - (longitudes[index - 1] ?? 0));
    expect(longitudes.at(-1)).toBeGreaterThan(30);
    expect(steps).toEqual([...steps].sort((a, b) => b - a));
  });

  it('is ignored when slow', () => {
    const { camera, actions } = createCameraDriver();

    actions.applyFling(CENTER, { x: 30, y: 0 });

    expect(camera.isAnimating).toBe(false);
  });

  it('is ignored with Reduce Motion', () => {
    const { camera, actions } = createCameraDriver({ target: ORIGIN });
    camera.isMotionReduced = true;

    actions.applyFling(CENTER, { x: -600, y: 0 });

    expect(camera.finalPose.target).toEqual(ORIGIN);
  });
});

describe('getTwoFingerMode', () => {
  const toPoints = ([x1, y1, x2, y2]: number[]) => [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ];

  it.each([
    ['fingers that have barely moved', [0, 0, 100, 0], [0, -3, 100, -3], 'undecided'],
    ['one finger that starts early', [0, 0, 100, 0], [0, -20, 100, 0], 'undecided'],
    ['fingers side by side that move up', [0, 0, 100, 0], [1, -12, 99, -10], 'tilt'],
    ['fingers one above the other that move up', [0, 0, 0, 100], [0, -12, 0, 88], 'transform'],
    ['fingers that move apart', [0, 0, 100, 0], [-12, 0, 112, 0], 'transform'],
    ['fingers that turn', [0, 0, 100, 0], [0, -12, 100, 12], 'transform'],
    ['one finger that circles a resting one', [0, 0, 100, 0], [0, -40, 100, -1], 'transform'],
  ])('classifies %s', (_, start, current, expectedMode) => {
    expect(getTwoFingerMode(toPoints(start), toPoints(current))).toBe(expectedMode);
  });
});
