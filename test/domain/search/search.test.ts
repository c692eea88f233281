import fc from 'fast-check';

import { loadRegionIndex, loadRegions } from '@/data/regions';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { buildEventIndex } from '@/domain/search/eventIndex';
import { createPlaceLookup } from '@/domain/search/placeIndex';
import { findMostActiveRegions } from '@/domain/search/regionActivity';
import { searchRegions } from '@/domain/search/regionIndex';
import { searchCatalog } from '@/domain/search/searchCatalog';
import { normalizeSearchText } from '@/domain/search/searchText';
import { runToCompletion } from '@/scheduling/steps';

import { loadGazetteer, loadTownIndex } from '../../../dev/gazetteerFiles';
import { createEvent, createReport } from '../../support/factories';

function createEventAt(place: string | null, latitude: number, longitude: number) {
  return createEvent({ place, latitude, longitude });
}

const EVENTS = {
  honshu: createEventAt('45 km SE of Honshu, Japan', 36, 140),
  bonin: createEventAt('Bonin Islands, Japan region', 27.5, 140),
  turkey: createEventAt('Western Turkey', 39.2, 28.1),
  pahala: createEventAt('5 km SSW of Pāhala, Hawaii', 19.2, -155.5),
  ridgecrest: createEventAt('10km NE of Ridgecrest, CA', 35.7, -117.6),
  berkeley: createEventAt('2 km ESE of Berkeley, CA', 37.86, -122.25),
  baja: createEventAt('Baja California, Mexico', 32.2, -115.2),
  newMexico: createEventAt('55 km S of Whites City, New Mexico', 31.7, -104.4),
  northIsland: createEventAt('Off E. Coast of N. Island, N.Z.', -37.5, 179.5),
  fiji: createEventAt('Fiji region', -18, -179.5),
  nepal: createEventAt('40 km N of Lobuche, Nepal', 28.3, 86.8),
  unnamed: createEventAt(null, -36.1, -72.9),
};

const regionIndex = loadRegionIndex('en');
const townIndex = loadTownIndex();
const getPlace = createPlaceLookup(regionIndex);

function runSearch(
  query: string,
  filteredEvents: QuakeEvent[] = Object.values(EVENTS),
  loadedEvents = filteredEvents,
) {
  const eventIndex = runToCompletion(buildEventIndex({ filteredEvents, loadedEvents }, getPlace));
  const gazetteer = loadGazetteer();
  return searchCatalog({ language: 'en', eventIndex, regionIndex, townIndex, gazetteer }, query);
}

describe('normalizeSearchText', () => {
  it.each([
    ['  SAN   francisco ', 'san francisco'],
    ['İzmir, Türkiye', 'izmir turkiye'],
    ['Sındırgı', 'sindirgi'],
    ['‘Ohonua', 'ohonua'],
    ['Bío-Bío', 'bio bio'],
    ['N.Z.', 'nz'],
    ['ΒΌΛΟΣ', 'βολοσ'],
    ['とるこ', 'トルコ'],
  ])('"%s" becomes "%s"', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('searchCatalog', () => {
  it.each([
    ['japan', 'Japan'],
    ['Japn', 'Japan'],
    ['jpaan', 'Japan'],
    ['earthquakes in Japan', 'Japan'],
    ['turkiye', 'Türkiye'],
    ['Turkey', 'Türkiye'],
    ['turky', 'Türkiye'],
    ['california', 'California'],
    ['calif', 'California'],
    ['usa', 'United States'],
    ['U.S.', 'United States'],
    ['nz', 'New Zealand'],
    ['new zeland', 'New Zealand'],
    ['phillipines', 'Philippines'],
    [' SAN francisco ', 'San Francisco Bay Area'],
    ['méxico', 'Mexico'],
    ['himalayas', 'Himalaya'],
    ['Japonya', 'Japan'],
    ['Giappone', 'Japan'],
    ['Ελλαδα', 'Greece'],
    ['sismos en México', 'Mexico'],
    ['Japonya depremi', 'Japan'],
    ['日本　地震', 'Japan'],
    ['gempa di Jepang', 'Japan'],
    ['σεισμός στην Ελλάδα', 'Greece'],
  ])('"%s" finds %s first', (query, expectedName) => {
    expect(runSearch(query).regions[0].region.name).toBe(expectedName);
  });

  it.each<[string, (keyof typeof EVENTS)[]]>([
    ['Japn', ['honshu', 'bonin']],
    ['turkiye', ['turkey']],
    ['pahala', ['pahala']],
    ['california', ['ridgecrest', 'berkeley']],
    ['ridgecrest california', ['ridgecrest']],
    ['ridgcrest', ['ridgecrest']],
    ['usa', ['pahala', 'ridgecrest', 'berkeley', 'newMexico']],
    ['méxico', ['baja']],
    ['new zealand', ['northIsland']],
    ['fiji', ['fiji']],
    [' SAN francisco ', ['berkeley']],
    ['himalaya', ['nepal']],
    ['chile', ['unnamed']],
  ])('"%s" finds the events %j', (query, expectedKeys) => {
    expect(runSearch(query).events).toEqual(expectedKeys.map(key => EVENTS[key]));
  });

  it('finds the region that includes a major city', () => {
    const [match] = runSearch('tokyo').regions;

    expect(match).toMatchObject({ region: { name: 'Japan' }, townName: 'Tokyo' });
  });

  it.each(['Brazil', 'Braz'])('counts for "%s" the events that it lists', query => {
    const acre = createEventAt('Peru-Brazil border region', -8, -71.5);
    const calama = createEventAt('Antofagasta, Chile', -22, -69);

    const { regions, events } = runSearch(query, [acre, calama]);

    expect(events).toEqual([acre]);
    expect(regions[0]).toMatchObject({ region: { name: 'Brazil' }, eventCount: 1 });
  });

  it('lists the events that the filter hides apart from those that it counts', () => {
    const results = runSearch('japan', [EVENTS.honshu], [EVENTS.honshu, EVENTS.bonin]);

    expect(results).toMatchObject({ events: [EVENTS.honshu], hiddenEvents: [EVENTS.bonin] });
  });

  it('lists for Santorini only the events near the island', () => {
    const amorgos = createEventAt('Dodecanese Islands, Greece', 36.6, 25.7);

    expect(runSearch('Santorini', [EVENTS.turkey, amorgos]).events).toEqual([amorgos]);
  });

  it.each(['Santorini', 'Kyoto', 'Granada', 'Cali'])('leads with the place %s', name => {
    const { towns, isTownQuery } = runSearch(name);

    expect([towns[0].name, isTownQuery]).toEqual([name, true]);
  });

  it('finds a distant event by the town that its row is named after', () => {
    const event = createEvent({
      source: 'EU',
      place: 'Nicobar Islands',
      latitude: 6.6,
      longitude: 94,
    });

    expect(runSearch('Banda Aceh', [event]).events).toEqual([event]);
  });

  it.each([
    ['Ofunato', createEventAt('20 km E of ?funato, Japan', 39.07, 141.95)],
    ['Nurdagi', createEventAt('5 km E of Nurda??, Turkey', 37.17, 36.8)],
    ['South of the Fiji Islands', createEventAt('south of the Fiji Islands', -25, 179)],
  ])('finds "%s" as the row spells it', (query, event) => {
    expect(runSearch(query, [event]).events).toEqual([event]);
  });

  it('finds coordinates and the events near them', () => {
    expect(runSearch('36.2 N 140.1 E')).toMatchObject({
      coordinates: { latitude: 36.2, longitude: 140.1 },
      events: [EVENTS.honshu],
    });
  });

  it("finds a merged event by the other agency's place", () => {
    const event = createEvent({
      mergedReport: createReport({ source: 'EU', place: 'Izu Islands' }),
    });

    expect(runSearch('izu', [event]).events).toEqual([event]);
  });

  it.each([
    ['Japn', 'japan'],
    [' JAPAN ', null],
  ])('reports the correction of "%s" as %s', (query, expected) => {
    expect(runSearch(query).correction).toBe(expected);
  });

  it('does not correct a word that is spelled right', () => {
    expect(runSearch('iraq', [createEventAt('Southern Iran', 27, 56)]).events).toEqual([]);
  });

  it.each(['xqzzyx', 'Xanadu', '45 km', '(.*[', '...'])('"%s" finds nothing', query => {
    expect(runSearch(query)).toMatchObject({ regions: [], towns: [], events: [] });
  });

  it('accepts any text as a query or a place', () => {
    const texts = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(texts, texts, (query, place) => {
        expect(() => runSearch(query, [createEvent({ place })])).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});

describe('searchRegions', () => {
  it.each([
    ['tr', 'Japony'],
    ['it', 'giapp'],
    ['ja', '日'],
  ])('in %s, finds Japan by "%s"', (language, query) => {
    const { matches } = searchRegions(loadRegionIndex(language), townIndex, query);

    expect(matches?.[0].region.id).toBe('country:JPN');
  });

  it("finds a country by the start of a town's name", () => {
    expect(searchRegions(regionIndex, townIndex, 'kyot').matches).toContainEqual({
      region: expect.objectContaining({ name: 'Japan' }),
      townName: 'Kyoto',
    });
  });

  it('finds the state and country of a town on a border', () => {
    const { matches } = searchRegions(regionIndex, townIndex, 'El Paso');

    expect(matches?.map(({ region }) => region.name)).toEqual(['Texas', 'United States']);
  });

  it('finds each region first by its own name', () => {
    const missedNames = loadRegions()
      .map(region => region.name)
      .filter(
        name => searchRegions(regionIndex, townIndex, name).matches?.[0].region.name !== name,
      );

    expect(missedNames).toEqual([]);
  });
});

describe('findMostActiveRegions', () => {
  function getActiveRegionIds(events: QuakeEvent[]) {
    return runToCompletion(findMostActiveRegions(events, loadRegions())).map(
      ({ region }) => region.id,
    );
  }

  it('ranks countries by their event count', () => {
    const events = [EVENTS.turkey, EVENTS.honshu, EVENTS.bonin];

    expect(getActiveRegionIds(events)).toEqual(['country:JPN', 'country:TUR']);
  });

  it('lists one region for an event that is in two', () => {
    expect(getActiveRegionIds([createEventAt(null, 43.95, 12.5)])).toEqual(['country:ITA']);
  });

  it('lists the United States by state', () => {
    const event = createEventAt('8 km E of Metter, Georgia', 32.4, -82);

    expect(getActiveRegionIds([event])).toEqual(['province:US-GA']);
  });
});
