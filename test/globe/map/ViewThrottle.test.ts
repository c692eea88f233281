import { ViewThrottle } from '@/globe/map/ViewThrottle';

import { createFrame, JAPAN_POSE } from './mapFixtures';

const FIRST_FRAME = createFrame({});
const MOVED_FRAME = createFrame(JAPAN_POSE);

describe('ViewThrottle', () => {
  it.each([
    ['skips an unchanged view', { ...FIRST_FRAME, timeMs: 500 }, false],
    [
      'skips motion within the interval',
      { ...MOVED_FRAME, isCameraMoving: true, timeMs: 50 },
      false,
    ],
    [
      'accepts motion after the interval',
      { ...MOVED_FRAME, isCameraMoving: true, timeMs: 100 },
      true,
    ],
    ['accepts the view at rest within the interval', { ...MOVED_FRAME, timeMs: 50 }, true],
  ])('%s', (_name, frame, expected) => {
    const throttle = new ViewThrottle(100, jest.fn());
    throttle.acceptFrame(FIRST_FRAME);

    expect(throttle.acceptFrame(frame)).toBe(expected);
  });
});
