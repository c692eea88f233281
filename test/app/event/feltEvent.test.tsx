import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

import { renderEventSheet, withinSheet } from '../../support/eventSheet';
import { createReport, NOW_UTC } from '../../support/factories';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';

const ISTANBUL = { latitude: 41.01, longitude: 28.98 };
const MARMARA_MAINSHOCK = {
  magnitude: 6.2,
  latitude: 40.85,
  longitude: 28.2,
  depthKm: 12,
  timeUtc: NOW_UTC - 15 * MINUTE_MS,
};

function renderAppInIstanbul() {
  return renderApp({
    location: ISTANBUL,
    reports: [
      createReport(MARMARA_MAINSHOCK),
      createReport({ ...MARMARA_MAINSHOCK, magnitude: 5, timeUtc: NOW_UTC - 2 * MINUTE_MS }),
      createReport({ magnitude: 7.5, latitude: -33, longitude: -72 }),
    ],
  });
}

describe('the card on the Globe', () => {
  it('leads with the felt event, ahead of its aftershock and a stronger distant event', async () => {
    await renderAppInIstanbul();

    expect(screen.getByTestId('felt-event')).toHaveAccessibleName(
      'Magnitude 6.2 · Moderate shaking here · Estimated · 15 min ago · 68 km away',
    );
  });

  it('ignores the display filter', async () => {
    const { stores } = await renderAppInIstanbul();

    await act(() => stores.filter.getState().updateFilter({ magMin: 7 }));

    expect(screen.getByTestId('felt-event')).toHaveAccessibleName(/^Magnitude 6.2/);
  });

  it('has the safety steps one tap away', async () => {
    await renderAppInIstanbul();

    await pressButton('Safety steps');

    expect(screen.getByText('Hold on')).toBeVisible();
  });
});

describe('the Event sheet', () => {
  it('shows the estimate at the position of the user', async () => {
    await renderEventSheet(MARMARA_MAINSHOCK, { location: ISTANBUL });

    expect(screen.getByTestId('event-sheet')).toHaveTextContent(
      /Moderate shaking where you are\s*Estimated/,
    );
  });

  it('gives no estimate for an unknown depth', async () => {
    await renderEventSheet({ ...MARMARA_MAINSHOCK, depthKm: null }, { location: ISTANBUL });

    expect(withinSheet().queryByText(/shaking/i)).toBeNull();
  });

  it.each([
    ['After', 'Expect aftershocks'],
    ['On the coast', 'Go to high ground'],
  ])('leads to the safety steps for "%s"', async (topic, expectedStep) => {
    await renderEventSheet();
    await pressButton('Safety steps');

    await pressControl('radio', topic);

    expect(screen.getByText(expectedStep)).toBeVisible();
  });
});
