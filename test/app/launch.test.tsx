import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';

import { createReport, NOW_UTC } from '../support/factories';
import { renderApp } from '../support/renderApp';

it('acceptance check 1: a fresh install shows the last 24 hours of M2.5+ from both agencies', async () => {
  await renderApp({
    reports: [
      createReport({ id: 'us:recent', timeUtc: NOW_UTC - HOUR_MS }),
      createReport({ id: 'eu:recent', source: 'EU', timeUtc: NOW_UTC - 23 * HOUR_MS }),
      createReport({ id: 'us:old', timeUtc: NOW_UTC - 25 * HOUR_MS }),
      createReport({ id: 'us:weak', magnitude: 2.4, timeUtc: NOW_UTC - 2 * HOUR_MS }),
    ],
  });

  const markers = screen.getAllByTestId('marker');
  expect(markers).toHaveLength(2);
  expect(markers[0]).toHaveTextContent(/us:recent/);
  expect(markers[1]).toHaveTextContent(/eu:recent/);
  expect(screen.getByText('Updated just now')).toBeVisible();
});
