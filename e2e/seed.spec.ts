import { MEMBERS } from '../dev/seed/members';
import { seedDatabase } from '../dev/seed/seedDatabase';
import { TEST_LOGINS } from '../dev/seed/testLogins';
import { ApiClient } from '../dev/stack/apiClient';
import { expect, test } from './support/fixtures';

const SEED_TIMEOUT_MS = 600_000;

test('seeding gives each test login suggestions, likes and conversations', async ({
  stack,
  backend,
}) => {
  test.setTimeout(SEED_TIMEOUT_MS);

  await seedDatabase(stack);

  expect(await backend.queryDatabase('SELECT FROM profiles')).toHaveLength(MEMBERS.length);
  for (const { email, password } of TEST_LOGINS) {
    const session = await new ApiClient(stack.apiUrl).request('POST', '/auth/login', {
      email,
      password,
    });
    const api = new ApiClient(stack.apiUrl, session.accessToken);
    const { suggestions } = await api.request('GET', '/discover');
    const { suggestions: likes } = await api.request('GET', '/likes');
    const { matches } = await api.request('GET', '/matches');

    expect(suggestions[0].score).toBeGreaterThanOrEqual(80);
    expect(likes).toContainEqual(suggestions[0]);
    expect(matches.filter(match => !match.isSeen)).not.toEqual([]);
    expect(matches.filter(match => match.unreadCount > 0)).not.toEqual([]);
  }
});
