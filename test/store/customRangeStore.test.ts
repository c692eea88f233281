import { waitFor } from '@testing-library/react-native';

import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import { createTestServices } from '../support/createTestServices';
import { createReport, NOW_UTC } from '../support/factories';

const RANGE = { fromUtc: NOW_UTC - 90 * DAY_MS, toUtc: NOW_UTC - 80 * DAY_MS };

describe('a range that loaded while EMSC was down', () => {
  async function loadPartialRange() {
    const reports = SOURCES.map(source => createReport({ source, timeUtc: RANGE.toUtc }));
    const services = createTestServices({ reports, tier: 'pro' });
    const { customRange, entitlement, filter } = createStores(services);
    await entitlement.getState().verifyEntitlement();
    filter.getState().updateFilter({ period: 'custom', ...RANGE });
    services.agency.setFault('EU', 'http500');
    customRange.getState().startLoading();
    await waitFor(() => expect(customRange.getState().status).toBe('loaded'));
    return { agency: services.agency, customRange, filter };
  }

  it('has the USGS events and names EMSC', async () => {
    const { customRange } = await loadPartialRange();

    expect(customRange.getState()).toMatchObject({
      failedSource: 'EU',
      events: [{ source: 'US' }],
    });
  });

  it('is completed by a retry', async () => {
    const { agency, customRange } = await loadPartialRange();
    agency.setFault('EU', null);

    await customRange.getState().retryLoad();

    expect(customRange.getState()).toMatchObject({
      failedSource: null,
      events: [{ mergedReport: { source: 'EU' } }],
    });
  });

  it('does not serve a filter for EMSC', async () => {
    const { customRange, filter } = await loadPartialRange();

    filter.getState().updateFilter({ sources: ['EU'] });

    await waitFor(() => expect(customRange.getState().status).toBe('failed'));
  });
});
