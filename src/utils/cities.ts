// Metro's inline requires evaluate this module, and with it the list, on first use.
import rows from '../assets/geo/cities.json';
import { foldText } from './foldText';

export type City = { name: string; countryCode: string; lat: number; lng: number };

export type CitySearchResult = {
  city: City;
  /** A large city nearby, which tells apart cities of the same name and country. */
  landmarkName: string | null;
};

export const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 20;
const EARTH_RADIUS_KM = 6371;
/** A shorter query starts some foreign name of nearly every large city. */
const ALTERNATE_NAME_MIN_QUERY_LENGTH = 4;

/** Multipliers of a city's population rank. The lowest product is the best result. */
const RANK_FACTORS = { wholeName: 0.05, wholeAlternateName: 0.2, namePrefix: 1, otherPrefix: 10 };

/**
 * A row is `key|key|…;name;countryCode;lat;lng;radiusKm;landmarkName`. The keys are folded names,
 * the city's own first, and the rows are sorted by descending population.
 */
function parseRow(row: string): CitySearchResult & { radiusKm: number } {
  const [, name = '', countryCode = '', lat, lng, radiusKm, landmarkName] = row.split(';');
  return {
    city: { name, countryCode, lat: Number(lat), lng: Number(lng) },
    radiusKm: Number(radiusKm),
    landmarkName: landmarkName || null,
  };
}

function getRankFactor(row: string, key: string): number | null {
  const [nameKey = '', ...otherKeys] = row.slice(0, row.indexOf(';')).split('|');
  const alternateKeys = key.length >= ALTERNATE_NAME_MIN_QUERY_LENGTH ? otherKeys : [];
  if (nameKey === key) {
    return RANK_FACTORS.wholeName;
  }
  if (alternateKeys.includes(key)) {
    return RANK_FACTORS.wholeAlternateName;
  }
  if (nameKey.startsWith(key)) {
    return RANK_FACTORS.namePrefix;
  }
  const hasOtherPrefix =
    nameKey.includes(` ${key}`) || alternateKeys.some(other => other.startsWith(key));
  return hasOtherPrefix ? RANK_FACTORS.otherPrefix : null;
}

/** Finds cities by the start of a name or of a word in it. Text after a comma is ignored. */
export function searchCities(query: string): CitySearchResult[] {
  const key = foldText(query.replace(/,.*/, ''));
  if (key.length < MIN_QUERY_LENGTH) {
    return [];
  }
  const matches: { row: string; rank: number }[] = [];
  rows.forEach((row, index) => {
    const factor = row.includes(key) ? getRankFactor(row, key) : null;
    if (factor !== null) {
      matches.push({ row, rank: (index + 1) * factor });
    }
  });
  return matches
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ row }) => parseRow(row));
}

type Position = Pick<City, 'lat' | 'lng'>;

function getDistanceKm(from: Position, to: Position): number {
  const radiansPerDegree = Math.PI / 180;
  const haversine =
    Math.sin(((to.lat - from.lat) * radiansPerDegree) / 2) ** 2 +
    Math.cos(from.lat * radiansPerDegree) *
      Math.cos(to.lat * radiansPerDegree) *
      Math.sin(((to.lng - from.lng) * radiansPerDegree) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Measures to the edge of each city, so that a large city wins over its own boroughs. */
export function findNearestCity(position: Position): City {
  return rows
    .map(row => {
      const { city, radiusKm } = parseRow(row);
      return { city, distanceKm: getDistanceKm(position, city) - radiusKm };
    })
    .reduce((nearest, other) => (other.distanceKm < nearest.distanceKm ? other : nearest)).city;
}
