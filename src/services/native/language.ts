import { languageValues, type Language } from '../../api/generated/schema';

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function findSupportedLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.flatMap(tag =>
    languageValues.filter(language => language === tag.split('-')[0]),
  );
  return supportedLanguages[0] ?? 'en';
}
