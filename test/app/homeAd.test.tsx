import { screen } from '@testing-library/react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { HouseAd } from '@/components/ads/HouseAd';
import { MINUTE_MS } from '@/domain/time';

import { createTestServices } from '../support/createTestServices';
import { launchApp } from '../support/renderApp';
import { createNearbyReport, ISTANBUL } from './places/placeFixtures';

const FELT_REPORT = createNearbyReport(6.2, 72, 9 * MINUTE_MS);

it.each([568, 844])('shows the ad below the felt card on a screen %d points high', async height => {
  jest.mocked(useSafeAreaFrame).mockReturnValue({ x: 0, y: 0, width: 320, height });
  const services = createTestServices({ location: ISTANBUL, reports: [FELT_REPORT] });

  await launchApp(services, { AdSlot: HouseAd });

  expect(screen.getByTestId('felt-event')).toBeOnTheScreen();
  expect(screen.getByTestId('house-ad')).toBeOnTheScreen();
});
