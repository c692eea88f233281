import { act, screen } from '@testing-library/react-native';

import type { Coordinates } from '@/domain/geodesy';
import { HOUR_MS } from '@/domain/time';

import { createRuleInput } from '../support/alertFactories';
import { createReport } from '../support/factories';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

/** Uses each feature that involves the user's position, and returns the requests that it made. */
async function recordRequests(position: Coordinates, placeName: string) {
  const { services, stores, refreshCatalog } = await renderApp({
    tier: 'pro',
    location: position,
    reports: [createReport()],
  });
  await act(async () => {
    stores.savedLocations.getState().addLocation({
      ...position,
      id: placeName,
      name: placeName,
      provinceName: null,
      countryName: '',
    });
    stores.alerts
      .getState()
      .addRule(createRuleInput({ name: placeName, areaType: 'nearMe', radiusKm: 300 }));
  });
  await pressButton('My location');
  await pressButton('List');
  await pressControl('radio', 'Nearest');
  await pressButton(/Honshu/);
  await refreshCatalog();
  services.clock.advanceBy(HOUR_MS);
  await act(() => services.backgroundScheduler.runScheduledCheck());
  await screen.unmount();
  return [...services.agency.requestUrls].sort();
}

it('sends the same requests whatever the user’s position, places and rules', async () => {
  const tokyoRequests = await recordRequests({ latitude: 35.68, longitude: 139.69 }, 'Tokyo');
  const limaRequests = await recordRequests({ latitude: -12.05, longitude: -77.04 }, 'Lima');

  expect(tokyoRequests).not.toHaveLength(0);
  expect(limaRequests).toEqual(tokyoRequests);
});
