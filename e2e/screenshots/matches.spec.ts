import { getMatchButton, getMatchesTab } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { backdateMatch, createMatchedPair } from '../support/matchData';

const LONGEST_NAME = 'Norddeutsche Beteiligungsgesellschaft für Klimatechnologie I';

/** Three new matches, five conversations of different ages, and one inbound like. */
async function createMemberWithMatches(backend) {
  const startup = await backend.createMember('Gridwise');
  const createPartner = async name => {
    const partner = await backend.createMember(name, { photoCount: 0 });
    return { partner, matchId: (await backend.createMatch(startup, partner)).id };
  };
  const createConversation = async (name, age, messages) => {
    const { partner, matchId } = await createPartner(name);
    for (const [isOwn, text] of messages) {
      await (isOwn ? startup : partner).sendMessage(matchId, text);
    }
    await backdateMatch(backend, matchId, age);
    return partner;
  };

  await createConversation('Alpenglow Ventures', '2 minutes', [
    [false, 'Hi! We liked your forecasting approach.'],
    [false, 'Thursday at 10 works. Shall I send an invite?'],
  ]);
  await createConversation('Voltaris Energy', '20 minutes', [
    [false, 'We could run a pilot at two of our sites.'],
  ]);
  await createConversation('Northbound Capital', '1 day', [
    [true, 'Happy to walk you through it.'],
  ]);
  const deleted = await createConversation('Quartz Angels', '9 days', [[true, 'Sounds good.']]);
  await deleted.request('DELETE', '/account');
  const { matchId } = await createPartner('Terra Seed');
  await startup.request('POST', `/matches/${matchId}/seen`);
  await createPartner('Stahlwerk Rhein');
  await createPartner('Harbour Logistics Group');
  await (await backend.createMember('Quartz Angels', { photoCount: 0 })).swipeOn(startup, 'like');
  return startup;
}

test('list, search and offline', async ({ page, device, backend, t, capture }) => {
  await device.openApp(await createMemberWithMatches(backend));
  await getMatchesTab(page).click();
  await expect(page.getByText(t('matches.likesWaiting', { count: 1 }))).toBeVisible();
  await expect(getMatchButton(page, 'Alpenglow Ventures')).toBeVisible();
  await capture('matches');

  const searchBox = page.getByRole('textbox', { name: t('matches.search') });
  await searchBox.fill('al');
  await capture('matches-search');
  await searchBox.fill('zebra');
  await capture('matches-search-empty');

  await searchBox.clear();
  await device.goOffline();
  await capture('matches-offline');
});

test('loading, waiting, failed, offline and empty', async ({
  page,
  device,
  backend,
  t,
  capture,
}) => {
  await page.clock.install();
  const restore = await device.delayRequests('GET /matches', 60_000);
  await device.openApp(await backend.createMember('Gridwise'));
  await getMatchesTab(page).click();
  await expect(page.getByText(t('network.waitingTitle'))).toBeVisible();
  await capture('waiting-dialog');
  await page.clock.fastForward(15_000);
  await expect(page.getByText(t('network.stalledMessage'))).toBeVisible();
  await capture('waiting-dialog-stalled');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await restore();
  const restoreServer = await device.failRequests('GET /matches');
  await page.getByRole('button', { name: t('common.tryAgain') }).click();
  await capture('matches-failed');

  await device.goOffline();
  await capture('matches-offline-uncached');

  const release = await device.holdRequests('GET /matches');
  await restoreServer();
  await device.goOnline();
  await capture('matches-loading');
  await release();
  await expect(page.getByText(t('matches.emptyTitle'))).toBeVisible();
  await capture('matches-empty');
});

test('notice and longest content', async ({ page, device, backend, t, capture }) => {
  const { startup, investor, match } = await createMatchedPair(backend);
  await investor.request('PUT', '/profile', {
    ...(await investor.request('GET', '/profile')),
    name: LONGEST_NAME,
  });
  await investor.sendMessage(match.id, 'We have read the whole deck. '.repeat(60));
  await backdateMatch(backend, match.id, '400 days');
  const corporate = await backend.createMember('Voltaris Energy', { name: LONGEST_NAME });
  await device.openApp(startup);
  await getMatchesTab(page).click();
  await backend.waitForDeviceToken(startup);

  await backend.createMatch(corporate, startup);

  await expect(page.getByText(t('matches.newMatchNotice', { name: LONGEST_NAME }))).toBeVisible();
  await capture('matches-longest-with-notice');
});
