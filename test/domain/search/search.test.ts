import fc from 'fast-check';

import { loadRegionIndex, loadRegions } from '@/data/regions';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { createPlaceLookup } from '@/domain/search/placeIndex';
import { findMostActiveRegions } from '@/domain/search/regionActivity';
import { searchRegions } from '@/domain/search/regionIndex';
import { buildSearchIndex, searchCatalog } from '@/domain/search/searchCatalog';
import { normalizeSearchText } from '@/domain/search/searchText';
import { runToCompletion } from '@/scheduling/steps';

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
  baja: createEventAt('Baja California, Mexico', 32.4, -115.2),
  newMexico: createEventAt('55 km S of Whites City, New Mexico', 31.7, -104.4),
  northIsland: createEventAt('Off E. Coast of N. Island, N.Z.', -37.5, 179.5),
  fiji: createEventAt('Fiji region', -18, -179.5),
  nepal: createEventAt('40 km N of Lobuche, Nepal', 28.3, 86.8),
  unnamed: createEventAt(null, -36.1, -72.9),
};

const regionIndex = loadRegionIndex();
const getPlace = createPlaceLookup(regionIndex);

function runSearch(query: string, events: QuakeEvent[] = Object.values(EVENTS)) {
  return searchCatalog(runToCompletion(buildSearchIndex(events, regionIndex, getPlace)), query);
}

describe('normalizeSearchText', () => {
  it.each([
    ['  SAN   francisco ', 'san francisco'],
    ['İzmir, Türkiye', 'izmir turkiye'],
    ['Sındırgı', 'sindirgi'],
    ['‘Ohonua', 'ohonua'],
    ['Bío-Bío', 'bio bio'],
    ['N.Z.', 'nz'],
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
  ])('"%s" finds %s first', (query, expectedName) => {
    expect(runSearch(query).regionMatches[0].region.name).toBe(expectedName);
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
    const [match] = runSearch('tokyo').regionMatches;

    expect(match).toMatchObject({ region: { name: 'Japan' }, cityName: 'Tokyo' });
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
    expect(runSearch(query)).toMatchObject({ regionMatches: [], events: [] });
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
  it('lists every region for an empty query', () => {
    expect(searchRegions(regionIndex, '').map(match => match.region)).toEqual(loadRegions());
  });

  it('finds each region first by its own name', () => {
    const missedNames = loadRegions()
      .map(region => region.name)
      .filter(name => searchRegions(regionIndex, name)[0].region.name !== name);

    expect(missedNames).toEqual([]);
  });
});

describe('findMostActiveRegions', () => {
  function getActiveRegionIds(events: QuakeEvent[]) {
    return runToCompletion(findMostActiveRegions(events, getPlace)).map(({ region }) => region.id);
  }

  it('ranks the regions that the agencies name, not the boxes that overlap them', () => {
    const events = [EVENTS.turkey, EVENTS.honshu, EVENTS.bonin];

    expect(getActiveRegionIds(events)).toEqual(['country:JPN', 'country:TUR']);
  });

  it('tells namesakes apart by position', () => {
    const event = createEventAt('8 km E of Metter, Georgia', 32.4, -82);

    expect(getActiveRegionIds([event])).toEqual(['province:US-GA']);
  });
});
