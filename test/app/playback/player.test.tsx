import { fireEvent, screen } from '@testing-library/react-native';

import { leaveAndReturnToApp } from '../../support/appState';
import { pressButton } from '../../support/renderApp';
import {
  advanceSeconds,
  createReportAtAge,
  dragScrubberTo,
  getMarkerIds,
  openPlayback,
  playForSeconds,
  selectSpeed,
  settlePlayback,
} from './playbackActions';

jest.useFakeTimers();

// They play 2, 4 and 24 seconds into the week.
const REPORTS = [
  createReportAtAge(6.5, { id: 'us:first', magnitude: 3.1, place: 'Central Italy' }),
  createReportAtAge(6, { id: 'us:second', magnitude: 7.2, place: 'Tonga', latitude: -20 }),
  createReportAtAge(1, { id: 'us:third', magnitude: 4.4 }),
];

describe('acceptance check 10: Playback with a 7-day window', () => {
  it('shows markers in time order after play is pressed', async () => {
    await openPlayback(REPORTS);

    await playForSeconds(1);
    expect(getMarkerIds()).toEqual([]);
    await advanceSeconds(2);
    expect(getMarkerIds()).toEqual(['us:first']);
    await advanceSeconds(2);
    expect(getMarkerIds()).toEqual(['us:first', 'us:second']);
  });

  it('clears all markers when the scrubber is dragged to the start', async () => {
    await openPlayback(REPORTS);
    await playForSeconds(5);

    await dragScrubberTo('start');
    await advanceSeconds(5);

    expect(getMarkerIds()).toEqual([]);
  });
});

describe('playing', () => {
  it('reads out the time and count at the playhead', async () => {
    await openPlayback(REPORTS);

    await playForSeconds(3);

    expect(screen.getByRole('heading')).toHaveTextContent(
      /^4 Oct, 0\d:\d\d UTC1 of 3 earthquakes$/,
    );
  });

  it('lists the three speeds with the play time of each', async () => {
    await openPlayback(REPORTS);

    await pressButton('Speed, 6 hours per second');

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      '1 hour, per second, 3 min in total',
      '6 hours, per second, 28 s in total',
      '1 day, per second, 7 s in total',
    ]);
  });

  it('plays at the selected speed', async () => {
    await openPlayback(REPORTS);

    await selectSpeed('1 day');
    await playForSeconds(1.2);

    expect(getMarkerIds()).toEqual(['us:first', 'us:second']);
  });

  it.each([
    ['Pause is pressed', () => pressButton('Pause')],
    ['the app goes to the background', leaveAndReturnToApp],
    ['an Event sheet opens', () => fireEvent.press(screen.getByTestId('marker'))],
  ])('stops when %s', async (_, interruptPlayback) => {
    await openPlayback(REPORTS);
    await playForSeconds(3);

    await interruptPlayback();
    await advanceSeconds(3);

    expect(getMarkerIds()).toEqual(['us:first']);
  });

  it('schedules no timer or frame while paused', async () => {
    await openPlayback(REPORTS);
    await advanceSeconds(2);
    const idleTimerCount = jest.getTimerCount();
    await playForSeconds(1);

    await pressButton('Pause');
    await advanceSeconds(2);

    expect(jest.getTimerCount()).toBe(idleTimerCount);
  });
});

describe('a large event', () => {
  it('is captioned as it passes', async () => {
    await openPlayback(REPORTS);

    await playForSeconds(4.2);

    expect(
      screen.getByRole('button', { name: /^Magnitude 7.2 · Tonga · 4 Oct 2026, 12:00 UTC/ }),
    ).toBeVisible();
  });

  it('loses its caption a few seconds later', async () => {
    await openPlayback(REPORTS);

    await playForSeconds(7);

    expect(screen.queryByText('Tonga')).toBeNull();
  });

  it('gives one haptic, and a small event none', async () => {
    const { services } = await openPlayback(REPORTS);

    await playForSeconds(3);
    await advanceSeconds(2);

    expect(services.device.hapticEffects).toEqual(['impact']);
  });

  it('has a pin that moves the playhead to it', async () => {
    await openPlayback(REPORTS);

    await pressButton('Go to magnitude 7.2, Tonga');
    await settlePlayback();

    expect(screen.getByText('4 Oct, 12:00 UTC')).toBeVisible();
  });

  it('has a pin that turns the globe to it', async () => {
    const { stores } = await openPlayback(REPORTS);

    await pressButton('Go to magnitude 7.2, Tonga');

    expect(stores.globe.getState().idlePose?.target.latitude).toBe(-20);
  });
});

describe('stepping', () => {
  it('names the next event, however small', async () => {
    await openPlayback(REPORTS);

    await pressButton('Next earthquake');
    await settlePlayback();

    expect(screen.getByText('Central Italy')).toBeVisible();
  });

  it('goes back one event for each quick press', async () => {
    await openPlayback(REPORTS);
    await dragScrubberTo('end');

    await pressButton('Previous earthquake');
    await pressButton('Previous earthquake');
    await settlePlayback();

    expect(getMarkerIds()).toEqual(['us:first', 'us:second']);
  });

  it('has no previous event at the start', async () => {
    await openPlayback(REPORTS);

    expect(screen.getByRole('button', { name: 'Previous earthquake' })).toBeDisabled();
  });

  it('lets a screen reader adjust the scrubber', async () => {
    await openPlayback(REPORTS);
    const scrubber = screen.getByRole('adjustable', { name: 'Timeline' });

    await fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await settlePlayback();

    expect(scrubber).toHaveAccessibilityValue({ text: '3 Oct, 18:00 UTC, 0 of 3 earthquakes' });
  });
});

describe('at the end', () => {
  it('stops and names the strongest event', async () => {
    await openPlayback(REPORTS);

    await selectSpeed('1 day');
    await playForSeconds(8);

    expect(
      screen.getByRole('button', { name: /^Magnitude 7.2 · Tonga · Strongest/ }),
    ).toBeVisible();
  });

  it('plays again from the start', async () => {
    await openPlayback(REPORTS);
    await dragScrubberTo('end');

    await pressButton('Play again');
    await advanceSeconds(3);

    expect(getMarkerIds()).toEqual(['us:first']);
  });
});

it('returns to the live globe when closed', async () => {
  await openPlayback(REPORTS);

  await pressButton('Close Playback');

  expect(getMarkerIds()).toEqual(['us:third']);
});
