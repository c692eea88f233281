import fc from 'fast-check';

import { SOURCES, type Report, type Source } from '@/domain/quakeEvent';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import {
  createAlertServices,
  disableTowns,
  getTray,
  runBackgroundCheck,
} from '../../support/alertDriver';
import { createRuleInput, NEAR_ME, TOKYO } from '../../support/alertFactories';
import { refreshUntilIdle } from '../../support/catalogDriver';
import type { TestServices } from '../../support/createTestServices';
import { createReport, NOW_UTC } from '../../support/factories';

const QUAKE_COUNT = 7;

/** Every edit of the rule matches the first magnitude, and none matches below the second. */
const ALWAYS_MATCHING_MAGNITUDE = 5;
const LOWEST_RULE_MAGNITUDE = 4.9;
const QUIET_ALL_DAY = { quietStart: '11:00', quietEnd: '10:59' };

const sourceArbitrary = fc.constantFrom(...SOURCES);
const stepArbitrary = fc.oneof(
  {
    weight: 7,
    arbitrary: fc.record({
      kind: fc.constant('publish'),
      quakeIndex: fc.nat(QUAKE_COUNT - 1),
      source: sourceArbitrary,
      magnitude: fc.constantFrom(4.8, 4.9, 5, 5.3, 5.6),
      hasNewId: fc.boolean(),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constantFrom(
        'refresh',
        'backgroundCheck',
        'overlappingChecks',
        'relaunch',
        'dropCache',
      ),
    }),
  },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('killedCheck'), writeCount: fc.nat(12) }) },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('editRule'),
      magMin: fc.constantFrom(LOWEST_RULE_MAGNITUDE, ALWAYS_MATCHING_MAGNITUDE),
      radiusKm: fc.constantFrom(300, 500),
      quietHours: fc.constantFrom({}, {}, QUIET_ALL_DAY),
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

/** Once `remainingWriteCount` is used up, nothing that the process stores or notifies takes effect. */
function launchProcess(services: TestServices) {
  const limits = { remainingWriteCount: Infinity };
  function limitWrites(target, methodNames: string[]) {
    return new Proxy(target, {
      get: (_, name: string) =>
        methodNames.includes(name)
          ? (...args) => (limits.remainingWriteCount-- > 0 ? target[name](...args) : undefined)
          : target[name],
    });
  }
  const stores = createStores({
    ...services,
    userStorage: limitWrites(services.userStorage, ['setString', 'removeKey']),
    cacheStorage: limitWrites(services.cacheStorage, ['setString', 'removeKey']),
    notifier: limitWrites(services.notifier, ['scheduleNotification', 'cancelNotification']),
  });
  return { ...stores, limits };
}

function createQuakeReport(quakeIndex: number, source: Source): Report {
  return createReport({
    id: `${source.toLowerCase()}:quake${quakeIndex}`,
    source,
    latitude: 37.5,
    timeUtc: NOW_UTC - quakeIndex * 5 * MINUTE_MS - (source === 'EU' ? 2 * SECOND_MS : 0),
  });
}

/** Runs `steps` on the real stores, then removes every fault and checks once more. */
async function runSteps(steps: Step[]) {
  const services = await createAlertServices({ tier: 'pro', location: TOKYO, rules: [NEAR_ME] });
  disableTowns(services);
  const publishedReports: Report[] = [];
  const currentReports = new Map<string, Report>();
  let app = launchProcess(services);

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

  function relaunchProcess() {
    app.limits.remainingWriteCount = 0;
    app = launchProcess(services);
  }

  async function runStep(step: Step) {
    switch (step.kind) {
      case 'publish':
        return publishReport(step);
      case 'refresh':
        return refreshUntilIdle(app.catalog);
      case 'backgroundCheck':
        return runBackgroundCheck(services);
      case 'overlappingChecks':
        return Promise.all([runBackgroundCheck(services), refreshUntilIdle(app.catalog)]);
      case 'killedCheck':
        app.limits.remainingWriteCount = step.writeCount;
        await runBackgroundCheck(services);
        return relaunchProcess();
      case 'dropCache':
        services.cacheStorage.getAllKeys().forEach(key => services.cacheStorage.removeKey(key));
        return relaunchProcess();
      case 'relaunch':
        return relaunchProcess();
      case 'editRule': {
        const { magMin, radiusKm, quietHours } = step;
        const input = createRuleInput({ ...NEAR_ME, ...quietHours, magMin, radiusKm });
        return app.alerts.getState().updateRule('rule0', input);
      }
      case 'setFault':
        return services.agency.setFault(step.source, step.fault);
      case 'failNotifier':
        services.notifier.pendingFailureCount = step.failureCount;
    }
  }

  const finalSteps = [
    ...SOURCES.map(source => ({ kind: 'setFault', source, fault: null })),
    { kind: 'failNotifier', failureCount: 0 },
    { kind: 'editRule', magMin: ALWAYS_MATCHING_MAGNITUDE, radiusKm: 300, quietHours: {} },
    { kind: 'backgroundCheck' },
  ] as Step[];
  for (const step of [...steps, ...finalSteps]) {
    services.clock.advanceBy(SECOND_MS);
    await runStep(step);
    await new Promise(setImmediate);
  }
  return { services, publishedReports, currentReports: [...currentReports.values()] };
}

function getQuakeName(reportId: string) {
  return /quake\d/.exec(reportId)![0];
}

function getQuakeNames(reports: Report[], minMagnitude: number) {
  return reports
    .filter(({ magnitude }) => magnitude >= minMagnitude)
    .map(({ id }) => getQuakeName(id));
}

function expectNoDuplicates(values: string[]) {
  expect(values).toEqual([...new Set(values)]);
}

it('delivers each matching earthquake exactly once, in any order of steps and faults', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const { services, publishedReports, currentReports } = await runSteps(steps);
    const { history, queue } = createStores(services).alerts.getState().log;
    const deliveredNames = history.map(({ id }) => getQuakeName(id));

    expect(queue).toEqual([]);
    expect(deliveredNames).toEqual(
      expect.arrayContaining(getQuakeNames(currentReports, ALWAYS_MATCHING_MAGNITUDE)),
    );
    expect(getQuakeNames(publishedReports, LOWEST_RULE_MAGNITUDE)).toEqual(
      expect.arrayContaining(deliveredNames),
    );
    expect(getTray(services).map(({ id }) => id)).toEqual(
      expect.arrayContaining(history.map(({ delivery }) => delivery?.notificationId)),
    );
    expectNoDuplicates(deliveredNames);
    expectNoDuplicates(
      services.notifier.notifications.flatMap(({ eventId }) =>
        eventId ? getQuakeName(eventId) : [],
      ),
    );
  });

  await fc.assert(property, { seed: 20261010, numRuns: 100 });
});
