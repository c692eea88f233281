import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { useEventDetails } from '@/hooks/event/useEventDetails';
import { AppContext } from '@/hooks/useAppContext';
import { createStores } from '@/store/createStores';

import { createDetailsRoute } from '../../dev/agency/details/detailsRoute';
import { createShakeMapProduct, formatGridFile } from '../../dev/agency/details/productFiles';
import { createTestServices } from '../support/createTestServices';
import { createReport, NOW_UTC } from '../support/factories';

const TIMER_STEP_MS = 10 * SECOND_MS;
const REPORT = createReport({ productTypes: ['shakemap'], updatedUtc: NOW_UTC });
const UPDATED_REPORT = { ...REPORT, updatedUtc: NOW_UTC + SECOND_MS };
const BOUNDS = { west: 139, east: 141, south: 35, north: 37, columnCount: 2, rowCount: 2 };

function createServices() {
  const services = createTestServices({ reports: [REPORT] });
  const shakemap = createShakeMapProduct(formatGridFile(BOUNDS, () => 6));
  services.agency.addRoute(createDetailsRoute(() => ({ shakemap })));
  return { ...services, stores: createStores(services) };
}

/** Returns the details after `durationMs`, starting with nothing in memory. */
async function loadDetails(services, report, durationMs = 5 * MINUTE_MS) {
  const { stores } = services;
  stores.queryClient.clear();
  const { result, unmount } = await renderHook(() => useEventDetails(report), {
    wrapper: ({ children }) => (
      <AppContext value={{ services, stores }}>
        <QueryClientProvider client={stores.queryClient}>{children}</QueryClientProvider>
      </AppContext>
    ),
  });
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
  await unmount();
  return result.current;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('requests a response that is older than the summary once more', async () => {
  const services = createServices();

  await loadDetails(services, UPDATED_REPORT);

  expect(services.agency.requestUrls.filter(url => url.includes('eventid'))).toHaveLength(2);
});

it('requests a stored response that is older than the summary at the next opening', async () => {
  const services = createServices();
  await loadDetails(services, UPDATED_REPORT, 30 * SECOND_MS);

  await loadDetails(services, UPDATED_REPORT, 30 * SECOND_MS);

  expect(services.agency.requestUrls.filter(url => url.includes('eventid'))).toHaveLength(2);
});

it('drops the stored grid of an event that USGS no longer has', async () => {
  const services = createServices();
  await loadDetails(services, REPORT);
  services.agency.withdrawReport(REPORT.id);

  const details = await loadDetails(services, UPDATED_REPORT);

  expect(details).toMatchObject({ index: { retry: null }, grid: { data: null } });
});
