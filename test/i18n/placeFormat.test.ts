import { findRegion } from '@/data/regions';
import { formats } from '@/i18n/en/formats';
import { i18n } from '@/i18n/i18n';
import { createPlaceFormatters } from '@/i18n/placeFormat';
import { createStores } from '@/store/createStores';

import { loadGazetteer } from '../../dev/gazetteerFiles';
import { createTestFormatters } from '../support/createTestFormatters';
import { createTestServices } from '../support/createTestServices';
import { createReport } from '../support/factories';

const { formatPlace, formatPlaceParts, formatDistance } = createTestFormatters();
const MARMARA = createReport({
  source: 'EU',
  place: 'Western Turkey',
  latitude: 40.83,
  longitude: 28.23,
});
const RIDGE = createReport({
  source: 'EU',
  place: 'Northern Mid-Atlantic Ridge',
  latitude: 15,
  longitude: -45,
});

describe('a USGS report', () => {
  it.each(['45 km SE of Honshu, Japan', '45km SE of Honshu, Japan'])('has %j in miles', place => {
    const imperial = createTestFormatters({ units: 'mi' });

    expect(imperial.formatPlace(createReport({ place }))).toBe('28 mi SE of Honshu, Japan');
  });

  it('starts with a capital', () => {
    const report = createReport({ place: 'south of the Fiji Islands' });

    expect(formatPlace(report)).toBe('South of the Fiji Islands');
  });

  it('keeps markup and placeholders as text', () => {
    const place = '5 km N of <b>{{unit}}</b> $t(common.back)';

    expect(formatPlace(createReport({ place }))).toBe(place);
  });

  it.each(['20 km E of ?funato, Japan', null])('is named from the towns in place of %j', place => {
    const report = createReport({ place, latitude: 39.07, longitude: 141.95 });

    expect(formatPlace(report)).toBe('20 km E of Ōfunato, Japan');
  });
});

describe('an EMSC report', () => {
  it('is named from the towns', () => {
    expect(formatPlace(MARMARA)).toBe('27 km S of Silivri, Türkiye');
  });

  it('has the state in the United States', () => {
    const report = createReport({ source: 'EU', latitude: 54.72, longitude: -160.5 });

    expect(formatPlace(report)).toBe('68 km S of Sand Point, Alaska');
  });

  it('has no offset at the town itself', () => {
    const report = createReport({ source: 'EU', latitude: 42.63, longitude: 13.29 });

    expect(formatPlace(report)).toBe('Amatrice, Italy');
  });

  it("keeps the agency's text far from any town", () => {
    expect(formatPlace(RIDGE)).toBe('Northern Mid-Atlantic Ridge');
  });
});

describe('in another language', () => {
  const spanish = createPlaceFormatters('es', { gazetteer: loadGazetteer('es') }, formatDistance);

  it('names a USGS report from the towns too', () => {
    expect(spanish.formatPlaceParts({ ...MARMARA, source: 'US' }).name).toBe('Silivri, Turquía');
  });

  it('gives the sea far from any town', () => {
    expect(spanish.formatPlace(RIDGE)).toBe('Océano Atlántico');
  });

  it.each([
    ['country:TWN', 'Taiwán'],
    ['province:GR-M', 'Creta'],
    ['zone:aegean', 'Mar Egeo'],
  ])('names %s as %s', (regionId, expected) => {
    expect(spanish.formatRegionName(findRegion(regionId)!)).toBe(expected);
  });

  it('can put the town before the offset', () => {
    const englishPattern = formats.placeWithOffset;
    const key = 'formats.placeWithOffset';
    i18n.addResource('en', 'translation', key, '{{name}}の{{direction}} {{distance}}');

    const parts = formatPlaceParts(MARMARA);
    i18n.addResource('en', 'translation', key, englishPattern);

    expect(parts).toMatchObject({ prefix: '', name: 'Silivri, Türkiye', suffix: 'のS 27 km' });
  });
});

describe('loading the towns', () => {
  function launchLocaleStore() {
    const services = createTestServices();
    const readBytes = jest.fn(services.assetReader.readBytes);
    const { locale } = createStores({ ...services, assetReader: { readBytes } });
    return { locale, readBytes, getName: () => locale.getState().formatters.formatPlace(MARMARA) };
  }

  it('does not start at launch', () => {
    expect(launchLocaleStore().readBytes).not.toHaveBeenCalled();
  });

  it("gives a placeholder and then the final name, never the agency's", async () => {
    const { locale, getName } = launchLocaleStore();

    const firstName = getName();
    await new Promise(resolve => locale.subscribe(resolve));

    expect([firstName, getName()]).toEqual(['…', '27 km S of Silivri, Türkiye']);
  });

  it("falls back to the agency's name until a load succeeds", async () => {
    const { locale, readBytes, getName } = launchLocaleStore();
    readBytes.mockRejectedValueOnce(new Error('Out of memory'));

    await locale.getState().loadGazetteer();
    const firstName = getName();
    await locale.getState().loadGazetteer();

    expect([firstName, getName()]).toEqual(['Western Turkey', '27 km S of Silivri, Türkiye']);
  });
});
