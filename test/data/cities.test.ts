import { loadCities } from '@/data/cities';

const cities = loadCities();

describe('bundled cities', () => {
  it('lists the largest first', () => {
    const misordered = cities
      .slice(1)
      .filter((city, index) => city.population > cities[index].population);

    expect(misordered).toEqual([]);
  });

  it('gives each city its own id', () => {
    expect(new Set(cities.map(city => city.id)).size).toBe(cities.length);
  });

  it('decodes the coordinates of a city', () => {
    expect(cities.find(city => city.name === 'Tokyo')).toMatchObject({
      latitude: 35.69,
      longitude: 139.692,
    });
  });

  it.each([
    ['Los Angeles', 'California', 'United States'],
    ['Istanbul', 'Istanbul', 'Türkiye'],
    ['London', 'England', 'United Kingdom'],
  ])('puts %s in %s, %s', (name, provinceName, countryName) => {
    expect(cities.find(city => city.name === name)).toMatchObject({ provinceName, countryName });
  });

  it.each(['Sand Point', 'Severo-Kuril’sk', 'Neiafu'])(
    'includes the small, remote town of %s',
    name => {
      expect(cities.some(city => city.name === name)).toBe(true);
    },
  );
});
