import fc from 'fast-check';

import { SOURCES, type Report, type Source } from '@/domain/quakeEvent';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import { createAlertServices, runBackgroundCheck } from '../../support/alertDriver';
import { refreshUntilIdle } from '../../support/catalogDriver';
import { createReport, NOW_UTC } from '../../support/factories';

const QUAKE_COUNT = 6;
const RULE_MAGNITUDE = 5;

const quakeIndexArbitrary = fc.nat(QUAKE_COUNT - 1);
const sourceArbitrary = fc.constantFrom(...SOURCES);
const stepArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      kind: fc.constant('publish'),
      quakeIndex: quakeIndexArbitrary,
      source: sourceArbitrary,
      magnitude: fc.constantFrom(4.9, 5, 5.3),
      hasNewId: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constantFrom('refresh', 'backgroundCheck', 'overlappingChecks', 'relaunch'),
    }),
  },
  fc.record({
    kind: fc.constant('setFault'),
    source: sourceArbitrary,
    fault: fc.constantFrom(null, null, 'http500', 'offline', 'halfBody'),
  }),
  fc.record({ kind: fc.constant('failNotifier'), failureCount: fc.nat(6) }),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createQuakeReport(quakeIndex: number, source: Source): Report {
  return createReport({
    id: `${source.toLowerCase()}:quake${quakeIndex}`,
    source,
    timeUtc: NOW_UTC - quakeIndex * 5 * MINUTE_MS - (source === 'EU' ? 2 * SECOND_MS : 0),
  });
}

function getQuakeName(reportId: string) {
  return /quake\d/.exec(reportId)![0];
}

/** Runs `steps` on the real stores, then removes every fault and checks once more. */
async function runSteps(steps: Step[]) {
  const services = await createAlertServices({ rules: [{ magMin: RULE_MAGNITUDE }] });
  const publishedReports: Report[] = [];
  const currentReports = new Map<string, Report>();
  let stores = createStores(services);

  function publishReport({ quakeIndex, source, magnitude, hasNewId }: Step & { kind: 'publish' }) {
    const key = `${source}${quakeIndex}`;
    let report = {
      ...(currentReports.get(key) ?? createQuakeReport(quakeIndex, source)),
      magnitude,
    };
    if (hasNewId && source === 'US') {
      report = { ...report, id: `${report.id}x`, aliasIds: [...report.aliasIds, report.id] };
    }
    currentReports.set(key, report);
    publishedReports.push(report);
    services.agency.publishReports([report]);
  }

  function runStep(step: Step) {
    switch (step.kind) {
      case 'publish':
        return publishReport(step);
      case 'refresh':
        return refreshUntilIdle(stores.catalog);
      case 'backgroundCheck':
        return runBackgroundCheck(services);
      case 'overlappingChecks':
        return Promise.all([runBackgroundCheck(services), refreshUntilIdle(stores.catalog)]);
      case 'setFault':
        return services.agency.setFault(step.source, step.fault);
      case 'relaunch':
        stores = createStores(services);
        return;
      case 'failNotifier':
        services.notifier.pendingFailureCount = step.failureCount;
    }
  }

  for (const step of steps) {
    services.clock.advanceBy(SECOND_MS);
    await runStep(step);
    await new Promise(setImmediate);
  }
  SOURCES.forEach(source => services.agency.setFault(source, null));
  services.notifier.pendingFailureCount = 0;
  await runBackgroundCheck(services);

  return {
    publishedReports,
    currentReports: [...currentReports.values()],
    notifications: services.notifier.notifications,
    notifiedEvents: stores.alerts.getState().log.notifiedEvents,
  };
}

function getMatchingQuakeNames(reports: Report[]) {
  return reports
    .filter(({ magnitude }) => magnitude >= RULE_MAGNITUDE)
    .map(({ id }) => getQuakeName(id));
}

it('alerts exactly once for each matching earthquake, in any order of steps and faults', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const { publishedReports, currentReports, notifications, notifiedEvents } =
      await runSteps(steps);

    const alertedNames = [...new Set(notifiedEvents.map(({ eventId }) => getQuakeName(eventId)))];
    // A summary's title starts with the number of earthquakes that it covers.
    const deliveredCount = notifications.reduce(
      (count, { eventId, title }) => count + (eventId ? 1 : parseInt(title, 10)),
      0,
    );
    expect(deliveredCount).toBe(alertedNames.length);
    expect(alertedNames).toEqual(expect.arrayContaining(getMatchingQuakeNames(currentReports)));
    expect(getMatchingQuakeNames(publishedReports)).toEqual(expect.arrayContaining(alertedNames));
  });

  await fc.assert(property, { seed: 20261010, numRuns: 100 });
});
