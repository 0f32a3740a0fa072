import { i18n } from '../i18n';
import { formatAmount, formatStages, formatTicketRange } from './formatProfile';

const english = i18n.getFixedT('en');
const german = i18n.getFixedT('de');

test.each([
  [0, '€0'],
  [950, '€950'],
  [500_000, '€500K'],
  [999_999, '€1M'],
  [1_250_000, '€1.25M'],
  [1_000_000_000, '€1B'],
])('formats the amount %d as %s', (amountEur, expected) => {
  expect(formatAmount(english, amountEur)).toBe(expected);
});

test('formats an amount with German separators and units', () => {
  expect(formatAmount(german, 1_500_000)).toBe('1,5\u00a0Mio.\u00a0€');
});

test.each([
  [500_000, 2_000_000, '€500K–2M'],
  [250_000, 250_000, '€250K'],
  [0, 0, 'No equity investment'],
])('formats the ticket range from %d to %d as %s', (ticketMinEur, ticketMaxEur, expected) => {
  expect(formatTicketRange(english, { ticketMinEur, ticketMaxEur })).toBe(expected);
});

test.each([
  [['seed', 'pre_seed'], 'Pre-seed, Seed'],
  [['pre_seed', 'seed', 'series_a'], 'Pre-seed to Series A'],
  [['idea', 'seed', 'series_a'], 'Idea, Seed, Series A'],
  [['idea', 'pre_seed', 'seed', 'series_a', 'series_b_plus'], 'All stages'],
])('formats the stages %j as %s', (stages, expected) => {
  expect(formatStages(english, stages)).toBe(expected);
});
