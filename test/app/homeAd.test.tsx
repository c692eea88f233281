import { screen } from '@testing-library/react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { HouseAd } from '@/components/ads/HouseAd';
import { MINUTE_MS } from '@/domain/time';

import { createTestServices } from '../support/createTestServices';
import { launchApp } from '../support/renderApp';
import { createNearbyReport, ISTANBUL } from './places/placeFixtures';

const FELT_REPORT = createNearbyReport(6.2, 72, 9 * MINUTE_MS);

function renderWithScreenHeight(height, reports) {
  jest.mocked(useSafeAreaFrame).mockReturnValue({ x: 0, y: 0, width: 320, height });
  const services = createTestServices({ location: ISTANBUL, reports });
  return launchApp(services, { AdSlot: HouseAd });
}

it('shows the ad below the felt card on a tall screen', async () => {
  await renderWithScreenHeight(844, [FELT_REPORT]);

  expect(screen.getByTestId('felt-event')).toBeOnTheScreen();
  expect(screen.getByTestId('house-ad')).toBeOnTheScreen();
});

it('hides the ad on a short screen while the felt card is shown', async () => {
  await renderWithScreenHeight(568, [FELT_REPORT]);

  expect(screen.getByTestId('felt-event')).toBeOnTheScreen();
  expect(screen.queryByTestId('house-ad')).not.toBeOnTheScreen();
});

it('shows the ad on a short screen without a felt earthquake', async () => {
  await renderWithScreenHeight(568, []);

  expect(screen.getByTestId('house-ad')).toBeOnTheScreen();
});
