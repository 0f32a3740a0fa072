import type { SuggestionPage } from '../../src/api/generated/schema';
import { queryDatabase } from '../stack/database';
import { COMMUNITIES } from './communities';
import { CONVERSATIONS, DELETED_MEMBER_NAME } from './conversations';
import { MEMBERS } from './members';
import { seedAccount, type SeedAccount } from './seedAccount';
import { likeAccount, seedConversation } from './seedConversation';
import { TEST_LOGINS } from './testLogins';

type GetAccount = (name: string) => SeedAccount;

const CONCURRENT_ACCOUNT_COUNT = 6;

/** The cards in a test login's deck that have already liked it. */
const INBOUND_LIKE_INDEXES = [0, 2, 3, 6, 9];

const CLOSED_CODES = COMMUNITIES.filter(({ isClosed }) => isClosed).map(({ code }) => code);

/** Closing the communities is the last step of seeding, so it marks a complete run. */
async function checkIsSeeded(databaseUrl: string): Promise<boolean> {
  const rows = await queryDatabase(
    databaseUrl,
    'SELECT FROM communities WHERE code = ANY($1) AND NOT active',
    [CLOSED_CODES],
  );
  return rows.length > 0;
}

async function seedAccounts(apiUrl: string): Promise<GetAccount> {
  const accountsByName = new Map<string, SeedAccount>();
  const remainingMembers = MEMBERS.values();
  await Promise.all(
    Array.from({ length: CONCURRENT_ACCOUNT_COUNT }, async () => {
      for (const member of remainingMembers) {
        accountsByName.set(member.profile.name, await seedAccount(apiUrl, member));
      }
    }),
  );
  return name => {
    const account = accountsByName.get(name);
    if (!account) {
      throw new Error(`No seeded account has the name "${name}".`);
    }
    return account;
  };
}

async function seedInboundLikes(login: SeedAccount, getAccount: GetAccount): Promise<void> {
  const { suggestions } = await login.api.request<SuggestionPage>('GET', '/discover');
  const likerNames = suggestions
    .map(({ profile }) => profile.name)
    .filter(name => !TEST_LOGINS.some(testLogin => testLogin.name === name))
    .filter((_, index) => INBOUND_LIKE_INDEXES.includes(index));
  await Promise.all(likerNames.map(name => likeAccount(getAccount(name), login)));
}

/** Fills an empty database, completes an interrupted run, and leaves a seeded database alone. */
export async function seedDatabase({
  apiUrl,
  databaseUrl,
}: {
  apiUrl: string;
  databaseUrl: string;
}): Promise<void> {
  if (await checkIsSeeded(databaseUrl)) {
    return;
  }
  await queryDatabase(
    databaseUrl,
    'INSERT INTO communities (name, code) SELECT * FROM unnest($1::text[], $2::text[]) ON CONFLICT DO NOTHING',
    [COMMUNITIES.map(({ name }) => name), COMMUNITIES.map(({ code }) => code)],
  );
  const getAccount = await seedAccounts(apiUrl);

  for (const [loginName, conversations] of Object.entries(CONVERSATIONS)) {
    for (const conversation of conversations) {
      const accounts = {
        login: getAccount(loginName),
        partner: getAccount(conversation.partnerName),
      };
      await seedConversation(databaseUrl, accounts, conversation);
    }
  }

  for (const { name } of TEST_LOGINS) {
    await seedInboundLikes(getAccount(name), getAccount);
  }
  // With this like, one swipe by the test startup shows a live match between two test logins.
  await likeAccount(getAccount('Voltaris Energy'), getAccount('Gridwise'));

  await getAccount(DELETED_MEMBER_NAME).api.request('DELETE', '/account');
  await queryDatabase(databaseUrl, 'UPDATE communities SET active = false WHERE code = ANY($1)', [
    CLOSED_CODES,
  ]);
}
