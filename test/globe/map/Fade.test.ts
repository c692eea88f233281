import { Fade } from '@/globe/map/Fade';

function startFadeIn(isMotionReduced = false) {
  const requestFrame = jest.fn();
  const fade = new Fade({ isMotionReduced, requestFrame });
  fade.target = 1;
  return { fade, requestFrame };
}

describe('Fade', () => {
  it('starts at its first frame, however late that is', () => {
    const { fade } = startFadeIn();

    expect([9000, 9110, 9220].map(timeMs => fade.advanceTo(timeMs))).toEqual([0, 0.5, 1]);
  });

  it('requests no frame once settled', () => {
    const { fade, requestFrame } = startFadeIn();

    [0, 500, 1000].forEach(timeMs => fade.advanceTo(timeMs));

    expect(requestFrame).toHaveBeenCalledTimes(1);
  });

  it('jumps to its target under Reduce Motion', () => {
    expect(startFadeIn(true).fade.advanceTo(0)).toBe(1);
  });
});
