import type { Language } from '../api/generated/schema';
import countries from '../assets/geo/countries.json';
import { foldText } from './foldText';

export type Country = { code: string; name: string };

/** Common names that differ from the standard name of a country. */
const ALTERNATE_NAMES: Record<string, string> = {
  AE: 'UAE VAE',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain Großbritannien England Scotland Schottland Wales',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA America Amerika',
};

/** Returns the name for the ISO 3166-1 alpha-2 `code`, or `code` itself when it is unknown. */
export function getCountryName(code: string, language: Language): string {
  return countries.find(country => country.code === code)?.[language] ?? code;
}

function compareKeys(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/**
 * Finds countries by their code or by the start of a word of their name in any language. Names
 * that start with `query` come first, and an empty `query` lists every country alphabetically.
 */
export function searchCountries(query: string, language: Language): Country[] {
  const key = foldText(query);
  return countries
    .filter(({ code, en, de }) =>
      ` ${foldText(`${code} ${en} ${de} ${ALTERNATE_NAMES[code] ?? ''}`)}`.includes(` ${key}`),
    )
    .map(country => {
      const nameKey = foldText(country[language]);
      const sortKey = `${nameKey.startsWith(key) ? 0 : 1}${nameKey}`;
      return { code: country.code, name: country[language], sortKey };
    })
    .sort((a, b) => compareKeys(a.sortKey, b.sortKey))
    .map(({ code, name }) => ({ code, name }));
}
