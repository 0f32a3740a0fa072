import { getCountryName, searchCountries } from './countries';

test.each([
  ['DE', 'en', 'Germany'],
  ['DE', 'de', 'Deutschland'],
  ['ZZ', 'en', 'ZZ'],
])('getCountryName(%s, %s) is %s', (code, language, name) => {
  expect(getCountryName(code, language)).toBe(name);
});

test.each([
  ['germ', 'DE'],
  ['Deutsch', 'DE'],
  ['osterreich', 'AT'],
  ['kingdom', 'GB'],
  ['USA', 'US'],
])('searchCountries(%j) ranks %s first', (query, code) => {
  expect(searchCountries(query, 'en')[0].code).toBe(code);
});

test('an empty query lists the countries alphabetically, ignoring accents', () => {
  const names = searchCountries('', 'de').map(country => country.name);
  expect(names.slice(0, 2)).toEqual(['Afghanistan', 'Ägypten']);
});
