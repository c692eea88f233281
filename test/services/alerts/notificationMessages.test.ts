import { DAY_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import { createAlertServices, getTray, runHeadlessCheck } from '../../support/alertDriver';
import { createReportNearTokyo, TOKYO } from '../../support/alertFactories';
import { createReport } from '../../support/factories';

const USER_POSITION = { latitude: 35, longitude: 139 };
const NEAR_ME_RULE = { name: 'Home', areaType: 'nearMe', radiusKm: 300 } as const;
const HONSHU_REPORT = createReport({ magnitude: 5.4 });
const CHILE_REPORT = createReport({ magnitude: 6, latitude: -36.1, longitude: -72.9 });

it('gives the magnitude, place, shaking, distance, device time and agency', async () => {
  const services = await createAlertServices({
    rules: [NEAR_ME_RULE],
    location: USER_POSITION,
    timeZone: 'Asia/Tokyo',
  });

  await runHeadlessCheck(services, [HONSHU_REPORT]);

  expect(services.notifier.notifications).toMatchObject([
    {
      title: 'M5.4 · 45 km SE of Honshu, Japan',
      body: 'Estimated shaking where you are: Weak · 143 km NE of you · 10 Oct, 20:00 · USGS',
      ruleName: 'Home',
    },
  ]);
});

it('uses miles when the user does', async () => {
  const services = await createAlertServices({ location: USER_POSITION });
  createStores(services).settings.getState().updateSettings({ units: 'mi' });

  await runHeadlessCheck(services, [HONSHU_REPORT]);

  expect(services.notifier.notifications).toMatchObject([
    { title: 'M5.4 · 28 mi SE of Honshu, Japan', body: expect.stringMatching(/89 mi NE of you/) },
  ]);
});

it('gives the agency and magnitude of the report that matched', async () => {
  const services = await createAlertServices();

  await runHeadlessCheck(services, [createReport({ magnitude: 4.9 })]);
  await runHeadlessCheck(services, [createReport({ source: 'EU', magnitude: 5.1 })]);

  expect(services.notifier.notifications).toMatchObject([
    { title: expect.stringMatching(/^M5\.1/), body: '10 Oct, 11:00 · EMSC' },
  ]);
});

it('measures a near-me rule across 180°', async () => {
  const services = await createAlertServices({
    rules: [NEAR_ME_RULE],
    location: { latitude: -18.14, longitude: 178.44 },
  });

  await runHeadlessCheck(services, [
    createReport({ magnitude: 5, latitude: -18, longitude: -179.5 }),
  ]);

  expect(services.notifier.notifications).toMatchObject([
    { body: expect.stringMatching(/218 km E of you/) },
  ]);
});

it('measures from the saved location that the rule watches', async () => {
  const services = await createAlertServices({
    rules: [{ areaType: 'savedLocation', savedLocationId: 'city:tokyo', radiusKm: 500 }],
  });
  createStores(services).savedLocations.getState().addLocation({
    id: 'city:tokyo',
    name: 'Tokyo',
    provinceName: null,
    countryName: 'Japan',
    latitude: 35.68,
    longitude: 139.69,
  });

  await runHeadlessCheck(services, [
    createReport({ magnitude: 9.1, latitude: 38.297, longitude: 142.373 }),
    CHILE_REPORT,
  ]);

  expect(services.notifier.notifications).toMatchObject([
    {
      body: expect.stringMatching(/^Estimated shaking in Tokyo: Very strong · 376 km NE of Tokyo/),
      channel: 'nearby',
    },
  ]);
});

it('alerts only inside the region of a region rule', async () => {
  const services = await createAlertServices({
    rules: [{ areaType: 'region', regionId: 'country:JPN' }],
  });

  await runHeadlessCheck(services, [HONSHU_REPORT, CHILE_REPORT]);

  expect(services.notifier.notifications).toMatchObject([{ id: HONSHU_REPORT.id }]);
});

it('chooses the channel of an anywhere rule by the distance from the user', async () => {
  const services = await createAlertServices({ location: USER_POSITION });

  await runHeadlessCheck(services, [HONSHU_REPORT, CHILE_REPORT]);

  expect(services.notifier.notifications).toMatchObject([
    { id: CHILE_REPORT.id, channel: 'distant' },
    { id: HONSHU_REPORT.id, channel: 'nearby' },
  ]);
});

it('names the town in place of "you" when the position is over a day old', async () => {
  const services = await createAlertServices({ rules: [NEAR_ME_RULE], location: TOKYO });
  services.clock.advanceBy(DAY_MS);

  await runHeadlessCheck(services, [
    createReportNearTokyo(6, 100, { timeUtc: services.clock.nowUtc }),
  ]);

  expect(getTray(services)[0].body).toMatch(
    /^Estimated shaking in Tokyo: Light · 100 km NE of Tokyo/,
  );
});

it('names a rule that the user has not named by its criteria', async () => {
  const services = await createAlertServices({ rules: [{ name: null, magMin: 5.5 }] });

  await runHeadlessCheck(services, [CHILE_REPORT]);

  expect(getTray(services)).toMatchObject([{ ruleName: 'M5.5+ anywhere' }]);
});

it('names an EMSC event from the bundled towns in a headless launch', async () => {
  const services = await createAlertServices();

  await runHeadlessCheck(services, [
    createReport({ source: 'EU', magnitude: 6, place: 'EASTERN HONSHU' }),
  ]);

  expect(getTray(services)[0].title).toMatch(/^M6\.0 · \d+ km [NESW]+ of .+, Japan$/);
});
