import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import type { Report } from '@/domain/quakeEvent';
import { DAY_MS, SECOND_MS } from '@/domain/time';

import { isCatalogIdle } from '../../support/catalogDriver';
import { createTestServices } from '../../support/createTestServices';
import { createReport, NOW_UTC } from '../../support/factories';
import { mountApp, pressButton, pressControl } from '../../support/renderApp';

/** Longer than the interval at which the playhead is sampled. */
const SETTLE_SECONDS = 0.3;

export function createReportAtAge(ageDays: number, overrides: Partial<Report> = {}) {
  return createReport({ timeUtc: NOW_UTC - ageDays * DAY_MS, ...overrides });
}

export function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * SECOND_MS));
}

export function settlePlayback() {
  return advanceSeconds(SETTLE_SECONDS);
}

/** Unlike `renderApp`, it runs on fake timers, which every function here needs. */
export async function launchProApp(reports: Report[]) {
  const app = await mountApp(createTestServices({ tier: 'pro', reports }));
  await waitFor(() => expect(isCatalogIdle(app.stores.catalog)).toBe(true));
  return app;
}

/** Opens the week window, which plays a day in four seconds. */
export async function openPlayback(reports: Report[]) {
  const app = await launchProApp(reports);
  await pressButton('Playback');
  await settlePlayback();
  return app;
}

export async function playForSeconds(seconds: number) {
  await pressButton('Play');
  await advanceSeconds(seconds);
}

export async function selectWindow(name: string) {
  await pressButton(/^Time window/);
  await pressControl('radio', new RegExp(`^${name},`));
  await settlePlayback();
}

export async function selectSpeed(name: string) {
  await pressButton(/^Speed/);
  await pressControl('radio', new RegExp(`^${name},`));
}

/** Drags from the middle of the scrubber past one of its ends. */
export async function dragScrubberTo(end: 'start' | 'end') {
  await fireEvent(screen.getByRole('adjustable', { name: 'Timeline' }).parent!, 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  await act(() => {
    const drag = createGestureController('scrubber');
    drag.begin({ x: 170 });
    drag.activate({ x: 170 });
    drag.update({ x: end === 'start' ? 0 : 340 });
    drag.end();
  });
  await settlePlayback();
}

export function getMarkerIds() {
  return screen
    .queryAllByText(/^Marker /, { includeHiddenElements: true })
    .map(marker => marker.props.children.split(' ').at(-1));
}
