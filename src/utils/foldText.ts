/** Letters that Unicode decomposition does not reduce to ASCII. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ə: 'e',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
};

/**
 * Returns the form of `text` that searches compare: lower case, without diacritics and
 * apostrophes, and with single spaces in place of punctuation.
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'`‘’ʻʼ]/g, '')
    .replace(/[ßæœþðđəħıłø]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[\s.,/()|–-]+/g, ' ')
    .trim();
}
