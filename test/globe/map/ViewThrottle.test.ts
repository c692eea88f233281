import type { GlobeFrame } from '@/globe/globeLayer';
import { ViewThrottle } from '@/globe/map/ViewThrottle';

import { createFrame, JAPAN_POSE } from './mapFixtures';

const FIRST_FRAME = createFrame({});
const MOVED_FRAME = createFrame(JAPAN_POSE);

function getAcceptedTimes(frames: GlobeFrame[]) {
  const throttle = new ViewThrottle(200, jest.fn());
  return [FIRST_FRAME, ...frames]
    .filter(frame => throttle.acceptFrame(frame))
    .map(frame => frame.timeMs);
}

function createDragFrames(frameDurationMs: number) {
  return Array.from({ length: 25 }, (_, index) => ({
    ...createFrame({ headingDegrees: index }),
    isCameraMoving: true,
    timeMs: (index + 1) * frameDurationMs,
  }));
}

describe('ViewThrottle', () => {
  it('skips an unchanged view', () => {
    expect(getAcceptedTimes([{ ...FIRST_FRAME, timeMs: 500 }])).toEqual([0]);
  });

  it('accepts a view at rest at once', () => {
    expect(getAcceptedTimes([{ ...MOVED_FRAME, timeMs: 10 }])).toEqual([0, 10]);
  });

  it('accepts the same view again when a resting finger lifts', () => {
    const frames = createDragFrames(300).slice(0, 10);
    const releaseFrame = { ...frames[9], isCameraMoving: false, timeMs: 4000 };

    expect(getAcceptedTimes([...frames, releaseFrame])).toEqual([0, 3000, 4000]);
  });

  it('accepts fast frames once per interval', () => {
    expect(getAcceptedTimes(createDragFrames(10))).toEqual([0, 200]);
  });

  it('accepts one slow frame in ten', () => {
    expect(getAcceptedTimes(createDragFrames(300))).toEqual([0, 3000, 6000]);
  });
});
