import type { FilterCriteria } from '@/domain/filters/filter';
import { SOURCES, type Source } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';

import type { AgencyFault } from '../../../dev/agency/agencyFaults';
import { createSampleReports } from '../../../dev/agency/sample/sampleCatalog';
import { openApp } from '../../e2e/support/openApp';
import { createReport } from '../../support/factories';
import { defineScene, type SceneFixtures } from '../defineScene';

async function openWithFilter(
  { page, agencyUrl }: SceneFixtures,
  criteria: Partial<FilterCriteria>,
): Promise<void> {
  await openApp(page, { agencyUrl, tier: 'pro', globe: 'list' });
  await page.evaluate(
    changes => window.preview.stores.filter.getState().updateFilter(changes),
    criteria,
  );
}

function setUpFault(
  { agency }: SceneFixtures,
  sources: readonly Source[],
  fault: AgencyFault,
): void {
  agency.publishReports(
    createSampleReports({ fromUtc: Date.now() - 2 * DAY_MS, toUtc: Date.now() }),
  );
  sources.forEach(source => agency.setFault(source, fault));
}

for (const screenName of ['Home', 'List', 'Playback']) {
  defineScene(`coverage-gap-${screenName.toLowerCase()}`, async fixtures => {
    setUpFault(fixtures, SOURCES, 'olderDays503');
    await openWithFilter(fixtures, { period: '30d' });
    if (screenName !== 'Home') {
      await fixtures.page.getByRole('button', { name: screenName, exact: true }).click();
    }
  });
}

defineScene('coverage-source-down', async fixtures => {
  setUpFault(fixtures, ['EU'], 'http503');
  await openWithFilter(fixtures, { sources: ['EU'] });
  await fixtures.page.getByTestId('open-list').click();
});

defineScene('coverage-region-offer', fixtures => {
  const timeUtc = Date.now() - 3 * DAY_MS;
  fixtures.agency.publishReports([createReport({ timeUtc, latitude: 36, longitude: -120 })]);
  return openWithFilter(fixtures, { regionId: 'province:US-CA' });
});
