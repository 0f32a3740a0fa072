import { limits } from '../api/generated/limits';

export type AmountErrorCause =
  | 'empty'
  | 'not_a_number'
  | 'negative'
  | 'range'
  | 'other_currency'
  | 'misplaced_separator'
  | 'ambiguous_separator'
  | 'fractional'
  | 'too_large';

export type AmountResult =
  { status: 'parsed'; amountEur: number } | { status: 'invalid'; cause: AmountErrorCause };

type Digits = { integer: string; fraction: string };

/** The power of ten of each English and German unit. */
const UNIT_EXPONENTS: [unit: RegExp, exponent: number][] = [
  [/^$/, 0],
  [/^(k|tsd|tausend|thousand)$/, 3],
  [/^(m|mm|mn|mio|mill|millions?|millionen)$/, 6],
  [/^(b|bn|billion|mrd|milliarden?)$/, 9],
];

const EURO = '(?:€|euros?|eur)';
const AMOUNT = new RegExp(`^${EURO}? ?([\\d.,' ]*\\d)[.,]? ?([a-z]*?)\\.? ?${EURO}?$`);
const OTHER_CURRENCY = /[$£¥₹₣]|usd|gbp|chf|sek|nok|dkk|pln|czk|dollar|pound|franken/;
const RANGE = /\d.*(-|to|bis).*\d/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
const DECIMAL_NUMBER = /^(.*)([.,])(\d+)$/;

function normalizeAmountText(text: string): string {
  return (
    text
      .toLowerCase()
      // Zero-width and direction marks, which spreadsheets and web pages add to copied text.
      .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '')
      .replace(/\s+/g, ' ')
      .replace(/[‘’´`]/g, "'")
      .replace(/[–—−]/g, '-')
      .trim()
      // German accounting notation: "1.500,-" has no cents, and "500 T€" counts thousands.
      .replace(/(\d)[.,]--?(?= ?(€|$|eur))/, '$1')
      .replace(/^t(?:€|eur) ?(.*\d)$|^(.*\d) ?t(?:€|eur)$/, '$1$2k')
  );
}

function readInteger(text: string): string | null {
  return /^\d*$/.test(text) || GROUPED_INTEGER.test(text) ? text.replace(/\D/g, '') : null;
}

function readAsInteger(number: string): Digits | null {
  const integer = readInteger(number);
  return integer === null ? null : { integer, fraction: '' };
}

function readAsDecimal(number: string): Digits | null {
  const [, integerText = '', separator, fraction = ''] = DECIMAL_NUMBER.exec(number) ?? [];
  if (separator === undefined || integerText.includes(separator)) {
    return null;
  }
  const integer = readInteger(integerText);
  return integer === null ? null : { integer, fraction };
}

function rejectAmount(cause: AmountErrorCause): AmountResult {
  return { status: 'invalid', cause };
}

/** Moves the decimal point in the digit string, since 1.1 * 1e6 is inexact in floating point. */
function scaleDigits({ integer, fraction }: Digits, exponent: number): AmountResult {
  if (/[1-9]/.test(fraction.slice(exponent))) {
    return rejectAmount('fractional');
  }
  const amountEur = Number(integer + fraction.slice(0, exponent).padEnd(exponent, '0'));
  return amountEur > limits.amountMaxEur
    ? rejectAmount('too_large')
    : { status: 'parsed', amountEur };
}

function parseNumber(number: string, exponent: number): AmountResult {
  const asInteger = readAsInteger(number);
  const asDecimal = readAsDecimal(number);
  const hasUnit = exponent > 0;
  // "1,500k" is 1,500 or 1,500,000, depending on the writer's locale.
  if (hasUnit && asInteger && asDecimal) {
    return rejectAmount('ambiguous_separator');
  }
  // Euros have at most two decimals, so "1.500" is an integer and "1500.000" is a typo.
  const isDecimalValid = asDecimal !== null && (hasUnit || asDecimal.fraction.length <= 2);
  const digits = asInteger ?? (isDecimalValid ? asDecimal : null);
  return digits ? scaleDigits(digits, exponent) : rejectAmount('misplaced_separator');
}

/**
 * Parses whole euros in English, German or Swiss notation, such as "1,500,000", "€ 1 500 000",
 * "1,5 Mio" or "500k". The result does not depend on the app's language.
 */
export function parseAmount(text: string): AmountResult {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === '') {
    return rejectAmount('empty');
  }
  if (OTHER_CURRENCY.test(normalizedText)) {
    return rejectAmount('other_currency');
  }
  if (/^\D*-\D*\d/.test(normalizedText)) {
    return rejectAmount('negative');
  }
  if (RANGE.test(normalizedText)) {
    return rejectAmount('range');
  }
  const [, number, unit = ''] = AMOUNT.exec(normalizedText) ?? [];
  const exponent = UNIT_EXPONENTS.find(([pattern]) => pattern.test(unit))?.[1];
  if (number === undefined || exponent === undefined) {
    return rejectAmount('not_a_number');
  }
  return parseNumber(number, exponent);
}

/** Returns the amount in `text`, or null when `text` is empty or invalid. */
export function toAmountEur(text: string): number | null {
  const result = parseAmount(text);
  return result.status === 'parsed' ? result.amountEur : null;
}
