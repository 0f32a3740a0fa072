import { findNearestCity, searchCities } from './cities';

describe('searchCities', () => {
  test.each([
    ['zurich', 'Zürich'],
    ['ZÜR', 'Zürich'],
    ['Zu\u0308rich', 'Zürich'],
    ['lodz', 'Łódź'],
    ['Łódź', 'Łódź'],
    ['Gießen', 'Gießen'],
    ['giessen', 'Gießen'],
    ['münchen', 'Munich'],
    ['muenchen', 'Munich'],
    ['munich', 'Munich'],
    [' Munich, Germany ', 'Munich'],
    ['tromso', 'Tromsø'],
    ['İstanbul', 'Istanbul'],
    ['cologne', 'Köln'],
    ['wien', 'Vienna'],
    ['St. Gallen', 'Sankt Gallen'],
    ['aix en provence', 'Aix-en-Provence'],
    ['ber', 'Berlin'],
    ['york', 'York'],
  ])('ranks for %j %s first', (query, name) => {
    expect(searchCities(query)[0].city.name).toBe(name);
  });

  test('returns the country and the coordinates', () => {
    expect(searchCities('munich')[0].city).toEqual({
      name: 'Munich',
      countryCode: 'DE',
      lat: 48.14,
      lng: 11.58,
    });
  });

  test('tells apart cities of the same name and country', () => {
    const landmarkNames = searchCities('springfield').map(result => result.landmarkName);
    expect(landmarkNames).toEqual(expect.arrayContaining(['Kansas City', 'St. Louis']));
  });

  test.each(['', ' ', '|', ';DE;', '48.14', 'qqqq'])('finds nothing for %j', query => {
    expect(searchCities(query)).toEqual([]);
  });
});

describe('findNearestCity', () => {
  test.each([
    ['Munich', { lat: 48.1603, lng: 11.5211 }],
    ['Augsburg', { lat: 48.35, lng: 10.92 }],
    ['Starnberg', { lat: 48.0, lng: 11.33 }],
  ])('resolves a position to %s', (name, position) => {
    expect(findNearestCity(position).name).toBe(name);
  });

  test('prefers a large city to its boroughs', () => {
    expect(findNearestCity({ lat: 51.54, lng: -0.14 }).name).toBe('London');
  });

  test('measures across the antimeridian', () => {
    expect(findNearestCity({ lat: -18, lng: -179.9 }).countryCode).toBe('FJ');
  });
});
