import { loadRegionIndex } from '@/data/regions';
import { compareWithHistory } from '@/domain/archive/localHistory';
import { parsePastQuery, searchPastEvents } from '@/domain/archive/pastSearch';
import { runToCompletion } from '@/scheduling/steps';

import { loadGazetteer, loadTownIndex } from '../../../dev/gazetteerFiles';
import { createEvent, NOW_UTC } from '../../support/factories';

function createPastEvent(magnitude, year, overrides = {}) {
  return createEvent({ magnitude, timeUtc: Date.UTC(year, 5), ...overrides });
}

describe('compareWithHistory', () => {
  const event = createPastEvent(7, 2000);

  it.each([
    ['only a weaker one', [6.9, 1950], { kind: 'largest' }],
    ['an earlier equal one', [7, 1950], { kind: 'largestSince' }],
    ['a later equal one', [7, 2010], { kind: 'jointLargest' }],
    ['a later larger one', [8, 2010], { kind: 'exceeded', largerCount: 1 }],
    ['a larger one in the same year', [8, 2000], { kind: 'exceeded', largerCount: 1 }],
  ])('ranks an event with %s', (_name, [magnitude, year], expectedRank) => {
    const localEvents = [createPastEvent(magnitude, year), event];

    expect(compareWithHistory(event, localEvents).rank).toMatchObject(expectedRank);
  });

  it('does not list the event’s own aftershocks', () => {
    expect(compareWithHistory(event, [event, createPastEvent(6.5, 2000)]).listedEvents).toEqual([]);
  });

  it('lists the event that the rank names', () => {
    const previousEvent = createPastEvent(7.1, 1990);
    const localEvents = [1910, 1920, 1930]
      .map(year => createPastEvent(8, year))
      .concat(previousEvent);

    expect(compareWithHistory(event, localEvents).listedEvents).toContain(previousEvent);
  });
});

describe('a search for past earthquakes', () => {
  const events = [
    createPastEvent(6.1, 2011, {
      id: 'christchurch',
      place: 'South Island of New Zealand',
      latitude: -43.58,
      longitude: 172.68,
    }),
    createPastEvent(9.1, 2011, {
      id: 'tohoku',
      place: '2011 Great Tohoku Earthquake, Japan',
      latitude: 38.3,
      longitude: 142.37,
    }),
    createPastEvent(6.9, 1995, {
      id: 'kobe',
      place: '8 km S of Akashi, Japan',
      latitude: 34.58,
      longitude: 135.02,
    }),
    createPastEvent(9, 1952, {
      id: 'kamchatka',
      place: 'Kamchatka, Russia',
      latitude: 52.62,
      longitude: 159.78,
    }),
  ];
  const sources = {
    language: 'en',
    regionIndex: loadRegionIndex('en'),
    townIndex: loadTownIndex(),
    gazetteer: loadGazetteer(),
  };

  it.each([
    ['Tohoku 2011', ['tohoku']],
    ['2011 tōhoku earthquake', ['tohoku']],
    ['Japan 1995', ['kobe']],
    ['Japna, 1995', ['kobe']],
    ['１９９５年日本', ['kobe']],
    ['Kobe 1995', ['kobe']],
    ['Christchurch 2011', ['christchurch']],
    ['1952', ['kamchatka']],
    ['earthquakes in 2011', ['tohoku', 'christchurch']],
    ['Chile 1995', []],
  ])('finds %s', (query, expectedIds) => {
    const matches = runToCompletion(
      searchPastEvents(events, parsePastQuery(query, NOW_UTC), sources),
    );

    expect(matches.events.map(event => event.id)).toEqual(expectedIds);
  });

  it.each(['Japan', '1899', '2090', '19952', '35.1995, 139.2011'])('finds no year in %s', query => {
    expect(parsePastQuery(query, NOW_UTC)).toBeNull();
  });
});
