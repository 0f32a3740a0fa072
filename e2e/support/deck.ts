import { expect, type Locator, type Page } from '@playwright/test';
import type { SuggestionPage, SwipeDecision } from '../../src/api/generated/schema';
import type { Backend } from './Backend';
import type { Member } from './Member';

export function getTopCard(page: Page): Locator {
  return page.getByTestId('top-card');
}

export async function expectTopCard(page: Page, member: Member): Promise<void> {
  await expect(getTopCard(page).getByRole('heading')).toHaveText(member.name);
}

/** Returns the stored swipes of `member` by the name of their target. */
export async function listSwipes(
  backend: Backend,
  member: Member,
): Promise<Record<string, SwipeDecision>> {
  const rows = await backend.queryDatabase<{ name: string; decision: SwipeDecision }>(
    'SELECT name, decision FROM swipes JOIN profiles ON profiles.id = to_id WHERE from_id = $1',
    [member.id],
  );
  return Object.fromEntries(rows.map(row => [row.name, row.decision]));
}

/** Creates a startup and two investors, of which `first` ranks above `second`. */
export async function createRankedMembers(backend: Backend) {
  const startup = await backend.createMember('Gridwise');
  const first = await backend.createMember('Alpenglow Ventures');
  const second = await backend.createMember('Quartz Angels', { industries: ['fintech'] });
  return { startup, first, second };
}

export async function listSuggestedNames(member: Member): Promise<string[]> {
  const { suggestions } = await member.request<SuggestionPage>('GET', '/discover');
  return suggestions.map(({ profile }) => profile.name);
}
