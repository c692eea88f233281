import { createStores } from '@/store/createStores';

import { refreshUntilIdle } from '../support/catalogDriver';
import { createTestServices } from '../support/createTestServices';
import { createReport, NOW_UTC } from '../support/factories';

async function launchProStores(reports = []) {
  const stores = createStores(createTestServices({ tier: 'pro', reports }));
  await stores.entitlement.getState().verifyEntitlement();
  await refreshUntilIdle(stores.catalog);
  return stores;
}

it('restores a Pro filter on renewal after the selected free period was tapped', async () => {
  const { entitlement, filter } = await launchProStores();
  filter.getState().updateFilter({ period: '30d' });
  entitlement.setState({ tier: 'free' });

  filter.getState().updateFilter({ period: '24h', fromUtc: null, toUtc: null });
  entitlement.setState({ tier: 'pro' });

  expect(filter.getState().criteria.period).toBe('30d');
});

it('tells the names "M4.5" and "M45" apart', async () => {
  const { savePreset } = (await launchProStores()).filter.getState();
  savePreset('M4.5');

  expect(savePreset('M45')).toBeNull();
});

it('leaves Japan out of a filter for China', async () => {
  const sichuanReport = createReport({ latitude: 31, longitude: 103.3 });
  const kyushuReport = createReport({ latitude: 32.8, longitude: 130.8 });
  const { filter, filteredEvents } = await launchProStores([sichuanReport, kyushuReport]);

  filter.getState().updateFilter({ regionId: 'country:CHN' });

  expect(filteredEvents.getState().events).toMatchObject([{ id: sichuanReport.id }]);
});

it("orders a filter for EMSC by EMSC's own times", async () => {
  const { filter, filteredEvents } = await launchProStores([
    createReport({ timeUtc: NOW_UTC }),
    createReport({ id: 'eu:earlier', source: 'EU', timeUtc: NOW_UTC - 9000 }),
    createReport({ id: 'eu:later', source: 'EU', timeUtc: NOW_UTC - 5000, latitude: 0 }),
  ]);

  filter.getState().updateFilter({ sources: ['EU'] });

  expect(filteredEvents.getState().events).toMatchObject([
    { id: 'eu:later' },
    { id: 'eu:earlier' },
  ]);
});
