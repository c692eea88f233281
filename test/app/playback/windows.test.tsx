import { act, screen } from '@testing-library/react-native';

import type { FilterCriteria } from '@/domain/filters/filter';
import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';

import { createTestServices } from '../../support/createTestServices';
import { createEvent, createReport, NOW_UTC } from '../../support/factories';
import { mountApp, pressButton } from '../../support/renderApp';
import {
  advanceSeconds,
  createReportAtAge,
  dragScrubberTo,
  getMarkerIds,
  launchProApp,
  openPlayback,
  playForSeconds,
  selectWindow,
  settlePlayback,
} from './playbackActions';

jest.useFakeTimers();

const REPORTS = [
  createReport({ id: 'us:valdivia', magnitude: 9.5, timeUtc: Date.parse('1960-05-22T19:11:20Z') }),
  createReportAtAge(300, { id: 'us:lastYearWeak', magnitude: 4.4 }),
  createReportAtAge(200, { id: 'us:lastYear', magnitude: 4.5 }),
  createReportAtAge(20, { id: 'us:month', magnitude: 3 }),
  createReportAtAge(6.5, { id: 'us:week', magnitude: 3 }),
  createReportAtAge(0.5, { id: 'us:day', magnitude: 4 }),
];

describe('windows', () => {
  it.each([
    ['Day', ['us:day']],
    ['Week', ['us:week', 'us:day']],
    ['Month', ['us:month', 'us:week', 'us:day']],
    ['Year', ['us:lastYear']],
    ['Since 1900', ['us:valdivia']],
  ])('%s plays %j', async (windowName, expectedIds) => {
    await openPlayback(REPORTS);

    await selectWindow(windowName);
    await dragScrubberTo('end');

    expect(getMarkerIds()).toEqual(expectedIds);
  });

  it('rewinds when the window changes', async () => {
    await openPlayback(REPORTS);
    await playForSeconds(3);

    await selectWindow('Month');

    expect(screen.getByText('10 Sept, 12:00 UTC')).toBeVisible();
  });

  it('says when a window has no events', async () => {
    await openPlayback([]);

    expect(screen.getByText('No earthquakes to play')).toBeVisible();
  });

  it('offers a retry when the agencies cannot be reached and nothing is cached', async () => {
    const services = createTestServices({ tier: 'pro', reports: REPORTS });
    SOURCES.forEach(source => services.agency.setFault(source, 'offline'));
    await mountApp(services);
    await pressButton('Playback');
    await screen.findByText('Couldn’t load this period');
    SOURCES.forEach(source => services.agency.setFault(source, null));

    await pressButton('Retry');

    expect(await screen.findByText('0 of 2 earthquakes')).toBeVisible();
  });

  it('notes that only M4+ are shown of more than 5,000 events', async () => {
    const weakReports = Array.from({ length: 5000 }, (_, index) =>
      createReportAtAge(index / 1000, { magnitude: 3 }),
    );

    await openPlayback([...weakReports, createReportAtAge(6, { magnitude: 4 })]);

    expect(screen.getByText('Over 5,000 earthquakes, so only M4+ are shown')).toBeVisible();
    expect(screen.getByText('0 of 1 earthquake')).toBeVisible();
  });

  it('offers a shorter window when more than 5,000 events are all below M4', async () => {
    await openPlayback(
      Array.from({ length: 5001 }, (_, index) => createReportAtAge(index / 1000, { magnitude: 3 })),
    );
    expect(screen.getByText('Too many to play: 5,001')).toBeVisible();

    await pressButton('Day');

    expect(screen.getByText('0 of 1,000 earthquakes')).toBeVisible();
  });
});

describe('the active filter', () => {
  async function openPlaybackWithFilter(criteria: Partial<FilterCriteria>) {
    const { stores } = await launchProApp(REPORTS);
    await act(() => stores.filter.getState().updateFilter(criteria));
    await pressButton('Playback');
    await settlePlayback();
  }

  it('narrows the window', async () => {
    await openPlaybackWithFilter({ magMin: 4 });

    await dragScrubberTo('end');

    expect(getMarkerIds()).toEqual(['us:day']);
  });

  it('can be reset when it leaves nothing to play', async () => {
    await openPlaybackWithFilter({ magMin: 8 });

    await pressButton('Reset');

    expect(screen.getByText('0 of 2 earthquakes')).toBeVisible();
  });

  it('keeps its dates when it is reset in an empty Dates window', async () => {
    await openPlaybackWithFilter({
      magMin: 8,
      period: 'custom',
      fromUtc: NOW_UTC - 310 * DAY_MS,
      toUtc: NOW_UTC - 290 * DAY_MS,
    });

    await pressButton('Reset');

    expect(screen.getByText('0 of 1 earthquake')).toBeVisible();
  });

  it('offers its custom date range as the first window', async () => {
    await openPlaybackWithFilter({
      period: 'custom',
      fromUtc: NOW_UTC - 310 * DAY_MS,
      toUtc: NOW_UTC - 290 * DAY_MS,
    });

    await dragScrubberTo('end');

    expect(getMarkerIds()).toEqual(['us:lastYearWeak']);
  });
});

describe('loading a long window', () => {
  async function selectYearWithFault(fault: 'hang' | 'http500') {
    const app = await openPlayback(REPORTS);
    await dragScrubberTo('end');
    app.services.agency.setFault('US', fault);
    await selectWindow('Year');
    return app;
  }

  it('shows progress', async () => {
    await selectYearWithFault('hang');

    expect(screen.getByRole('progressbar', { name: 'Loading the past year…' })).toBeVisible();
  });

  it('can be cancelled without an error', async () => {
    await selectYearWithFault('hang');

    await pressButton('Cancel');
    await advanceSeconds(11);

    expect(screen.queryByText(/the past year/)).toBeNull();
  });

  it('leaves the view as it was when it fails', async () => {
    await selectYearWithFault('http500');

    expect(screen.getByText('Couldn’t load the past year from USGS.')).toBeVisible();
    expect(getMarkerIds()).toEqual(['us:week', 'us:day']);
  });

  it('can be retried', async () => {
    const { services } = await selectYearWithFault('http500');
    services.agency.setFault('US', null);

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Time window, Year' })).toBeVisible();
  });

  it('leaves the cache untouched', async () => {
    const { stores } = await openPlayback(REPORTS);
    const cachedEvents = stores.catalog.getState().events;

    await selectWindow('Year');

    expect(stores.catalog.getState().events).toBe(cachedEvents);
  });

  it.each([
    ['Year', ['us:lastYear']],
    ['Since 1900', ['us:valdivia']],
  ])('opens %s offline on a later launch', async (windowName, expectedIds) => {
    const { services } = await openPlayback(REPORTS);
    await selectWindow(windowName);
    await screen.unmount();
    services.clock.advanceBy(10 * DAY_MS);
    SOURCES.forEach(source => services.agency.setFault(source, 'offline'));
    await mountApp(services);
    await pressButton('Playback');

    await selectWindow(windowName);
    await dragScrubberTo('end');

    expect(getMarkerIds()).toEqual(expectedIds);
  });

  it('does not download a window twice', async () => {
    const { services } = await openPlayback(REPORTS);
    await selectWindow('Year');
    await selectWindow('Week');
    const requestCount = services.agency.requestUrls.length;

    await selectWindow('Year');

    expect(services.agency.requestUrls).toHaveLength(requestCount);
  });
});

describe('a sequence', () => {
  const mainshock = createEvent({ id: 'us:mainshock', magnitude: 7, timeUtc: NOW_UTC - DAY_MS });
  const aftershock = createEvent({ id: 'us:aftershock', timeUtc: NOW_UTC });

  async function replaySequence() {
    const { globe } = (await openPlayback(REPORTS)).stores;
    const sequence = { mainshock, events: [mainshock, aftershock] };
    await act(() => globe.getState().setMode({ kind: 'playback', sequence }));
    return globe;
  }

  it('starts playing at once, with only its own events', async () => {
    await replaySequence();

    await advanceSeconds(20);

    expect(getMarkerIds()).toEqual(['us:mainshock']);
  });

  it('is named as on the Event sheet', async () => {
    await replaySequence();

    expect(screen.getByRole('button', { name: 'Time window, Sequence' })).toBeVisible();
  });

  it('restarts when it is replayed again', async () => {
    const globe = await replaySequence();
    await dragScrubberTo('end');

    await act(() => globe.getState().setMode({ ...globe.getState().mode }));
    await settlePlayback();

    expect(getMarkerIds()).toEqual([]);
  });

  it('is framed with a tilted camera', async () => {
    const globe = await replaySequence();

    expect(globe.getState().idlePose).toMatchObject({
      target: { latitude: mainshock.latitude },
      tiltDegrees: 44,
    });
  });

  it('levels the camera when closed', async () => {
    const globe = await replaySequence();

    await pressButton('Close Playback');

    expect(globe.getState().idlePose?.tiltDegrees).toBe(0);
  });
});
