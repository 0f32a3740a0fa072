import { searchCities } from './cities';
import { getCityName, TRANSLATED_CITIES } from './cityNames';

test.each([
  ['Munich', 'DE', 'de', 'München'],
  ['Köln', 'DE', 'en', 'Cologne'],
  ['Genève', 'CH', 'de', 'Genf'],
  ['Augsburg', 'DE', 'de', 'Augsburg'],
  ['Athens', 'US', 'de', 'Athens'],
  ['Munich', null, 'de', 'Munich'],
])('%s in %s has the %s name %s', (name, countryCode, language, expected) => {
  expect(getCityName(name, countryCode, language)).toBe(expected);
});

test.each([
  ['en', 0],
  ['de', 1],
])('a search finds every translated city by its %s name', (language, nameIndex) => {
  const missingNames = Object.values(TRANSLATED_CITIES)
    .flat()
    .map(names => names[nameIndex])
    .filter(name =>
      searchCities(name).every(
        ({ city }) => getCityName(city.name, city.countryCode, language) !== name,
      ),
    );
  expect(missingNames).toEqual([]);
});
