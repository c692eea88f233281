import { DAY_MS, HOUR_MS, YEAR_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import { createTestServices } from '../../support/createTestServices';
import { createReport, NOW_UTC } from '../../support/factories';

function createAgedReport(ageDays, overrides = {}) {
  return createReport({ magnitude: 6.5, timeUtc: NOW_UTC - ageDays * DAY_MS, ...overrides });
}

/** Three pages of M6.5 reports. */
function createManyReports() {
  return Array.from({ length: 1200 }, (_, index) =>
    createReport({ magnitude: 6.5, timeUtc: NOW_UTC - (index + 1) * 12 * HOUR_MS }),
  );
}

/** Each call is a new launch on the same storage. */
function openArchive(services) {
  const { archive } = createStores(services);
  const getEvents = () =>
    Object.values(archive.getState().content).flatMap(band => band?.events ?? []);
  return { ...archive.getState(), getEvents, getIds: () => getEvents().map(event => event.id) };
}

async function downloadPart(part, reports) {
  const services = createTestServices({ reports });
  const archive = openArchive(services);
  await archive.loadPart(part);
  return { services, archive };
}

async function reloadPart(services, part) {
  services.agency.requestUrls.length = 0;
  const archive = openArchive(services);
  await archive.loadPart(part);
  return archive;
}

describe('parts', () => {
  const reports = [
    createAgedReport(1000, { id: 'us:recentM6', magnitude: 6 }),
    createReport({ id: 'us:1906', magnitude: 7.9, timeUtc: Date.UTC(1906, 3, 18) }),
    createAgedReport(700, { id: 'us:m5', magnitude: 5 }),
    createAgedReport(300, { id: 'us:m4', magnitude: 4.9 }),
    createAgedReport(300, { id: 'us:m3', magnitude: 3 }),
    createAgedReport(400, { id: 'us:oldM4', magnitude: 4.9 }),
  ];

  it.each([
    ['mainshocks', ['us:recentM6']],
    ['century', ['us:recentM6', 'us:1906']],
    ['twoYears', ['us:m5']],
    ['year', ['us:m4']],
    ['fullYear', ['us:m4', 'us:m3']],
  ])('%s holds %j', async (part, expectedIds) => {
    const { archive } = await downloadPart(part, reports);

    expect(archive.getIds()).toEqual(expectedIds);
  });

  it('downloads only the magnitudes that an earlier part lacks', async () => {
    const { services } = await downloadPart('year', reports);

    await reloadPart(services, 'fullYear');

    expect(services.agency.requestUrls).toEqual([
      expect.stringMatching(/minmagnitude=2.5&.*maxmagnitude=4$/),
    ]);
  });
});

describe('a second launch', () => {
  it('reads nothing until a part is needed', async () => {
    const { services } = await downloadPart('century', [createAgedReport(100)]);
    const readText = jest.spyOn(services.archiveStorage, 'readText');

    openArchive(services);

    expect(readText).not.toHaveBeenCalled();
  });

  it('has the same events with no request', async () => {
    const { services, archive } = await downloadPart('mainshocks', createManyReports());

    const reopenedArchive = await reloadPart(services, 'mainshocks');

    expect(reopenedArchive.getEvents()).toEqual(archive.getEvents());
    expect(services.agency.requestUrls).toEqual([]);
  });

  it('downloads a corrupt band again', async () => {
    const { services } = await downloadPart('mainshocks', [createAgedReport(100, { id: 'us:a' })]);
    const { values } = services.archiveStorage;
    values.setString(values.getAllKeys()[0], '[[1');

    expect((await reloadPart(services, 'mainshocks')).getIds()).toEqual(['us:a']);
  });
});

describe('an interrupted download', () => {
  async function failAfterFirstPage() {
    const services = createTestServices({ reports: createManyReports() });
    services.agency.setFault('US', 'http500', () => services.agency.requestUrls.length > 1);
    const archive = openArchive(services);
    await expect(archive.loadPart('mainshocks')).rejects.toThrow();
    services.agency.setFault('US', null);
    return { services, archive };
  }

  it('keeps the newest page', async () => {
    const { archive } = await failAfterFirstPage();

    expect(archive.getEvents()).toHaveLength(499);
  });

  it('resumes after that page on the next launch', async () => {
    const { services } = await failAfterFirstPage();

    const archive = await reloadPart(services, 'mainshocks');

    expect(new Set(archive.getIds()).size).toBe(1200);
    expect(services.agency.requestUrls).toHaveLength(2);
  });
});

describe('a top-up', () => {
  it('adds new events and applies revisions and withdrawals', async () => {
    const revised = createAgedReport(40, { id: 'us:revised' });
    const withdrawn = createAgedReport(50, { id: 'us:withdrawn' });
    const { services } = await downloadPart('twoYears', [revised, withdrawn]);
    services.clock.advanceBy(200 * DAY_MS);
    services.agency.publishReports([
      createAgedReport(-150, { id: 'us:new' }),
      { ...revised, magnitude: 5.9 },
    ]);
    services.agency.withdrawReport(withdrawn.id);

    await reloadPart(services, 'twoYears');

    expect((await reloadPart(services, 'twoYears')).getEvents()).toMatchObject([
      { id: 'us:new' },
      { id: 'us:revised', magnitude: 5.9 },
    ]);
  });

  it('removes nothing when USGS answers with no records', async () => {
    const reports = createManyReports().slice(0, 20);
    const { services, archive } = await downloadPart('mainshocks', reports);
    services.clock.advanceBy(8 * DAY_MS);
    reports.forEach(report => services.agency.withdrawReport(report.id));

    await expect(archive.loadPart('mainshocks')).rejects.toThrow('no records');

    expect(archive.getEvents()).toHaveLength(20);
  });

  it.each([
    ['100 days', 100 * DAY_MS],
    ['two years', 2 * YEAR_MS],
  ])('deletes the events that have left their part after %s', async (_name, elapsedMs) => {
    const report = createAgedReport(300, { id: 'us:expired', magnitude: 4 });
    const { services } = await downloadPart('year', [report]);
    services.clock.advanceBy(elapsedMs);

    await reloadPart(services, 'year');

    const { values } = services.archiveStorage;
    expect(
      values
        .getAllKeys()
        .map(key => values.getString(key))
        .join(),
    ).not.toContain(report.id);
  });
});

it('serves a part from memory when the disk is full', async () => {
  const services = createTestServices({ reports: [createAgedReport(100, { id: 'us:a' })] });
  services.archiveStorage.values.isFull = true;

  expect((await reloadPart(services, 'mainshocks')).getIds()).toEqual(['us:a']);
});

it('empties memory and storage when cleared', async () => {
  const { services, archive } = await downloadPart('mainshocks', [createAgedReport(100)]);

  await archive.clearArchive();

  expect(archive.getEvents()).toEqual([]);
  expect(await services.archiveStorage.getByteCount()).toBe(0);
});
