import fc from 'fast-check';
import { limits } from '../api/generated/limits';
import { parseAmount, toAmountEur } from './parseAmount';

describe('parseAmount', () => {
  test.each([
    ['1500000', 1_500_000],
    ['1,500,000', 1_500_000],
    ['1.500.000', 1_500_000],
    ['€ 1 500 000', 1_500_000],
    ['1\u202f500\u202f000\u00a0€', 1_500_000],
    ['1’500’000', 1_500_000],
    ['1,500,000.00', 1_500_000],
    ['1.500.000,00 EUR', 1_500_000],
    ['1.500.000,- €', 1_500_000],
    ['\u200e1500000\t\r\n', 1_500_000],
    ['1.5M', 1_500_000],
    ['€1.5m', 1_500_000],
    ['1,5 Mio', 1_500_000],
    ['1,5 Mio. Euro', 1_500_000],
    ['1.5 million euros', 1_500_000],
    ['1.5 MEUR', 1_500_000],
    ['1.1M', 1_100_000],
    ['.5M', 500_000],
    ['0.500M', 500_000],
    ['500k', 500_000],
    ['500 K€', 500_000],
    ['500 Tsd.', 500_000],
    ['500 T€', 500_000],
    ['TEUR 500', 500_000],
    ['1 500k', 1_500_000],
    ['500.000', 500_000],
    ['500,000', 500_000],
    ['0', 0],
    ['1 Mrd', 1_000_000_000],
    ['1000000000', 1_000_000_000],
  ])('reads %j as %d', (text, amountEur) => {
    expect(parseAmount(text)).toEqual({ status: 'parsed', amountEur });
  });

  test.each([
    [' ', 'empty'],
    ['a lot', 'not_a_number'],
    ['€', 'not_a_number'],
    ['1.5E+06', 'not_a_number'],
    ['10²', 'not_a_number'],
    ['500 mil', 'not_a_number'],
    ['1m500', 'not_a_number'],
    ['(500)', 'not_a_number'],
    ['-500', 'negative'],
    ['€ −500', 'negative'],
    ['500k–2M', 'range'],
    ['1 bis 2 Mio', 'range'],
    ['$1.5M', 'other_currency'],
    ['500000 CHF', 'other_currency'],
    ['1,50,000', 'misplaced_separator'],
    ['1.500,000', 'misplaced_separator'],
    ['1500.000', 'misplaced_separator'],
    ['500,0000', 'misplaced_separator'],
    ['1 5', 'misplaced_separator'],
    ['1,500k', 'ambiguous_separator'],
    ['1.250 Mio', 'ambiguous_separator'],
    ['1.5', 'fractional'],
    ['1,500,000.50', 'fractional'],
    ['1.2345k', 'fractional'],
    ['1000000001', 'too_large'],
    ['9'.repeat(400), 'too_large'],
  ])('rejects %j as %s', (text, cause) => {
    expect(parseAmount(text)).toEqual({ status: 'invalid', cause });
  });
});

describe('parseAmount on generated input', () => {
  const parameters = { seed: 20270111, numRuns: 5000 };
  const amounts = fc.integer({ min: 0, max: limits.amountMaxEur });
  const locales = fc.constantFrom('en-GB', 'de-DE', 'de-CH', 'de-AT', 'fr-FR', 'nl-NL', 'sv-SE');

  test('reads a currency amount of any European locale exactly', () => {
    const property = fc.property(amounts, locales, fc.constantFrom(0, 2), (amount, locale, n) => {
      const options = { style: 'currency', currency: 'EUR', minimumFractionDigits: n };
      expect(toAmountEur(amount.toLocaleString(locale, options))).toBe(amount);
    });
    fc.assert(property, parameters);
  });

  test('reads an amount with a unit exactly or rejects it as ambiguous', () => {
    const roundAmounts = fc
      .tuple(fc.integer({ min: 0, max: 9999 }), fc.integer({ min: 0, max: 5 }))
      .map(([mantissa, exponent]) => mantissa * 10 ** exponent);
    const units = fc.constantFrom(['k', 1e3], [' Tsd.', 1e3], ['M', 1e6], [' Mio. €', 1e6]);
    const property = fc.property(
      roundAmounts,
      locales,
      units,
      (amountEur, locale, [unit, factor]) => {
        const number = (amountEur / factor).toLocaleString(locale, { maximumFractionDigits: 6 });
        expect([
          { status: 'parsed', amountEur },
          { status: 'invalid', cause: 'ambiguous_separator' },
        ]).toContainEqual(parseAmount(number + unit));
      },
    );
    fc.assert(property, parameters);
  });

  test('keeps the significant digits and the limits for any accepted text', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."0001159.,' -€kmt"), maxLength: 10 });
    const getSignificantDigits = text => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    const property = fc.property(texts, text => {
      const amountEur = toAmountEur(text);
      fc.pre(amountEur !== null);
      expect(Number.isInteger(amountEur) && amountEur <= limits.amountMaxEur).toBe(true);
      expect(getSignificantDigits(String(amountEur))).toBe(getSignificantDigits(text));
    });
    fc.assert(property, parameters);
  });
});
