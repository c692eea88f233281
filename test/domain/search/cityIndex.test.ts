import { loadCities } from '@/data/cities';
import { buildCityIndex, searchCities } from '@/domain/search/cityIndex';
import { runToCompletion } from '@/scheduling/steps';

const cityIndex = runToCompletion(buildCityIndex(loadCities()));

describe('searchCities', () => {
  it.each([
    ['toky', 'Tokyo'],
    ['tok', 'Tok'],
    ['  TOKYO ', 'Tokyo'],
    ['Tokyo, Japan', 'Tokyo'],
    ['sao paulo', 'São Paulo'],
    ['İstanbul', 'Istanbul'],
    ['izmir', 'İzmir'],
    ['st. petersburg russia', 'Saint Petersburg'],
    ['new york', 'New York City'],
    ['Tokio', 'Tokyo'],
    ['san fransisco', 'San Francisco'],
  ])('ranks first for "%s" the city %s', (query, name) => {
    expect(searchCities(cityIndex, query)[0].name).toBe(name);
  });

  it.each([
    ['portland', 'Oregon'],
    ['portland maine', 'Maine'],
  ])('resolves the namesakes of "%s" to %s', (query, provinceName) => {
    expect(searchCities(cityIndex, query)[0]).toMatchObject({ name: 'Portland', provinceName });
  });

  it.each(['', ' , ', 'qqqqzzzz', '[*\\'])('finds nothing for "%s"', query => {
    expect(searchCities(cityIndex, query)).toEqual([]);
  });
});
