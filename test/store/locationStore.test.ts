import { DAY_MS } from '@/domain/time';
import { isPositionOutdated } from '@/domain/userLocation';
import { createStores } from '@/store/createStores';

import { createTestServices } from '../support/createTestServices';

it('treats a new position as current when the device clock is two days behind', async () => {
  const services = createTestServices({ location: { latitude: 41.01, longitude: 28.98 } });
  const { clock, location } = createStores(services);
  clock.updateOffset(2 * DAY_MS);

  await location.getState().refreshPosition();

  expect(isPositionOutdated(location.getState().position, clock.getNowUtc())).toBe(false);
});
