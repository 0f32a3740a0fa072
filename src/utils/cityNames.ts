import type { Language } from '../api/generated/schema';

type CityNames = [english: string, german: string, local?: string];

/**
 * Large cities whose English or German name differs from the one in the city list, by country.
 * The GeoNames export has one name for a city, and gives no language for its alternate names.
 */
export const TRANSLATED_CITIES: Record<string, CityNames[]> = {
  AT: [['Vienna', 'Wien']],
  BE: [
    ['Antwerp', 'Antwerpen'],
    ['Bruges', 'Brügge', 'Brugge'],
    ['Brussels', 'Brüssel'],
    ['Ghent', 'Gent'],
    ['Liège', 'Lüttich'],
  ],
  CH: [
    ['Geneva', 'Genf', 'Genève'],
    ['Lucerne', 'Luzern'],
  ],
  CN: [['Beijing', 'Peking']],
  CY: [['Nicosia', 'Nikosia']],
  CZ: [['Prague', 'Prag']],
  DE: [
    ['Cologne', 'Köln'],
    ['Hanover', 'Hannover'],
    ['Munich', 'München'],
    ['Nuremberg', 'Nürnberg'],
  ],
  DK: [['Copenhagen', 'Kopenhagen']],
  EG: [['Cairo', 'Kairo']],
  ES: [['Seville', 'Sevilla']],
  FR: [
    ['Nice', 'Nizza'],
    ['Strasbourg', 'Straßburg'],
  ],
  GR: [['Athens', 'Athen']],
  IT: [
    ['Bolzano', 'Bozen'],
    ['Florence', 'Florenz'],
    ['Genoa', 'Genua'],
    ['Milan', 'Mailand'],
    ['Naples', 'Neapel'],
    ['Rome', 'Rom'],
  ],
  JP: [['Tokyo', 'Tokio']],
  LU: [['Luxembourg', 'Luxemburg']],
  MX: [['Mexico City', 'Mexiko-Stadt']],
  NL: [['The Hague', 'Den Haag']],
  PL: [
    ['Kraków', 'Krakau'],
    ['Warsaw', 'Warschau'],
  ],
  PT: [['Lisbon', 'Lissabon']],
  RO: [['Bucharest', 'Bukarest']],
  RS: [['Belgrade', 'Belgrad']],
  RU: [['Moscow', 'Moskau']],
  SE: [['Gothenburg', 'Göteborg']],
  SG: [['Singapore', 'Singapur']],
  ZA: [['Cape Town', 'Kapstadt']],
};

/** Returns the name in `language` of the city that is stored as `name`. */
export function getCityName(name: string, countryCode: string | null, language: Language): string {
  const cities = TRANSLATED_CITIES[countryCode ?? ''];
  const [en, de] = cities?.find(names => names.includes(name)) ?? [name, name];
  return { en, de }[language];
}
