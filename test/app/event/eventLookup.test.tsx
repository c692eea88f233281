import { act, screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { createTestServices } from '../../support/createTestServices';
import { getEventSheet, pressMarker, renderEventSheet } from '../../support/eventSheet';
import { createReport, NOW_UTC } from '../../support/factories';
import { launchApp, mountApp, pressButton, renderApp } from '../../support/renderApp';

function setBothFaults({ agency }, fault) {
  agency.setFault('US', fault);
  agency.setFault('EU', fault);
}

function launchFromNotification(services, eventId) {
  services.notifier.tapNotification({ eventId });
  return launchApp(services);
}

async function expectHeading(name) {
  expect(await screen.findByRole('heading', { name })).toBeVisible();
}

describe('an open sheet', () => {
  it('stays open when USGS renames the event', async () => {
    const { services, refreshCatalog } = await renderEventSheet({ id: 'us:us2000k9lf' });
    services.clock.advanceBy(MINUTE_MS);

    services.agency.publishReports([
      createReport({ id: 'us:ci37603458', aliasIds: ['us:us2000k9lf'], magnitude: 4.9 }),
    ]);
    await refreshCatalog();

    await expectHeading(/^Magnitude 4.9/);
  });

  it('follows the partner of a withdrawn report', async () => {
    const { services, report, refreshCatalog } = await renderEventSheet({ source: 'EU' });
    services.agency.publishReports([createReport({ source: 'US' })]);
    await refreshCatalog();

    services.agency.withdrawReport(report.id);
    services.clock.advanceBy(15 * MINUTE_MS);
    await refreshCatalog();

    await expectHeading(/USGS$/);
    expect(getEventSheet().queryByText('EMSC')).toBeNull();
  });

  it('says when its only report is withdrawn', async () => {
    const { services, report, refreshCatalog } = await renderEventSheet();

    services.agency.withdrawReport(report.id);
    await refreshCatalog();

    await expectHeading('No longer listed');
  });
});

describe('an event older than the cache', () => {
  const report = createReport({
    magnitude: 7.7,
    latitude: -23,
    longitude: -71,
    timeUtc: NOW_UTC - 200 * DAY_MS,
  });

  it('opens from a custom range', async () => {
    const { stores } = await renderApp({ reports: [report], tier: 'pro' });
    const range = { fromUtc: report.timeUtc - DAY_MS, toUtc: report.timeUtc + DAY_MS };
    await act(() => stores.filter.getState().updateFilter({ period: 'custom', ...range }));

    await pressMarker(report.id);

    await expectHeading(/^Magnitude 7.7/);
  });

  it('opens from the depth view', async () => {
    const { stores } = await renderApp({ reports: [report], tier: 'pro' });
    await act(() => stores.globe.getState().controller.flyTo({ target: report }));
    await act(() => stores.globe.getState().setMode({ kind: 'depth' }));

    await pressMarker(report.id);

    await expectHeading(/^Magnitude 7.7/);
  });
});

describe('on a cold start', () => {
  it('finds an older cached event while offline', async () => {
    const report = createReport({ magnitude: 5.1, timeUtc: NOW_UTC - 9 * DAY_MS });
    const { services } = await renderApp({ reports: [report] });
    await screen.unmount();
    setBothFaults(services, 'offline');

    await launchFromNotification(services, report.id);

    await expectHeading(/^Magnitude 5.1/);
  });

  it('shows the loading state until the agencies answer', async () => {
    const services = createTestServices();
    setBothFaults(services, 'hang');
    services.notifier.tapNotification({ eventId: 'us:pending' });

    await mountApp(services);

    expect(await screen.findByLabelText('Loading the earthquake')).toBeVisible();
  });

  it('says when no agency has the event', async () => {
    await launchFromNotification(createTestServices(), 'us:unknown');

    await expectHeading('Earthquake not found');
  });

  it('loads an uncached event on Retry once the network is back', async () => {
    const report = createReport({ magnitude: 5.1 });
    const services = createTestServices({ reports: [report] });
    setBothFaults(services, 'offline');
    const { waitForCatalog } = await launchFromNotification(services, report.id);
    setBothFaults(services, null);

    await pressButton('Retry');
    await waitForCatalog();

    await expectHeading(/^Magnitude 5.1/);
  });
});
