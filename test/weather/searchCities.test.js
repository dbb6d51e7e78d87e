import { searchCities } from '../../src/weather/searchCities';

describe('searchCities', () => {
  it.each([
    ['lisb', 'Lisbon'],
    ['  SAO PAULO ', 'São Paulo'],
    ['lodz', 'Łódź'],
    ['Zürich', 'Zürich'],
    ['st louis', 'St. Louis'],
    ['new york, ny', 'New York City'],
    ['london uk', 'London'],
    ['austin tx', 'Austin'],
  ])('for %j lists %s first', (query, name) => {
    expect(searchCities(query)[0].name).toBe(name);
  });

  it('matches later words against the region', () => {
    expect(searchCities('Paris, Texas')).toEqual([
      {
        name: 'Paris',
        region: 'Texas, United States',
        lat: 33.66,
        lon: -95.56,
      },
    ]);
  });

  it.each(['', ' , ', '38', '(*'])('finds nothing for %j', query => {
    expect(searchCities(query)).toEqual([]);
  });
});
