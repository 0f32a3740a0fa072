import { buildOwnProfile, buildProfile, buildSuggestion } from '../../../test/fixtures';
import { i18n } from '../../i18n';
import { explainScore } from './explainScore';

const t = i18n.getFixedT('en');
const startup = buildOwnProfile();
const investor = buildProfile();
const { scoreBreakdown } = buildSuggestion();

function explainTerm(name, suggestion) {
  return explainScore(t, startup, suggestion).find(term => term.name === name).explanation;
}

test('explains every term to a startup', () => {
  expect(explainScore(t, startup, buildSuggestion()).map(term => term.explanation)).toEqual([
    'Climate and Energy, 2 of your 3',
    'They invest at Seed',
    'Your €1.5M is within their €500K–2M',
    'No community in common',
    'Equity investment, 1 of your 2',
  ]);
});

test('explains every term to an investor', () => {
  const sharedCommunities = [{ id: 'community-1', name: 'Alpha Batch' }];
  const suggestion = buildSuggestion({ profile: startup, sharedCommunities });
  expect(explainScore(t, investor, suggestion).map(term => term.explanation)).toEqual([
    'Climate and Energy, 2 of their 3',
    'You invest at Seed',
    '€1.5M is within your €500K–2M',
    'Both in Alpha Batch',
    'Equity investment, 1 of their 2',
  ]);
});

test.each([
  [13, 'is close to'],
  [0, 'is outside'],
])('%d amount points read "%s"', (amount, expected) => {
  const suggestion = buildSuggestion({ scoreBreakdown: { ...scoreBreakdown, amount } });
  expect(explainTerm('amount', suggestion)).toContain(expected);
});

test('a ticket range of 0 to 0 is explained as no equity', () => {
  const profile = buildProfile({
    investor: { ...investor.investor, ticketMinEur: 0, ticketMaxEur: 0 },
  });
  expect(explainTerm('amount', buildSuggestion({ profile }))).toBe("They don't invest equity");
});

test("a startup's only industry is named without a count", () => {
  const profile = buildOwnProfile({ industries: ['climate'] });
  const [industryTerm] = explainScore(t, investor, buildSuggestion({ profile }));
  expect(industryTerm.explanation).toBe('Climate');
});
