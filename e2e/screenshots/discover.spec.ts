import { openChat } from '../support/chat';
import { createRankedMembers, expectTopCard, getTopCard } from '../support/deck';
import { expect, test } from '../support/fixtures';
import { createMatchedPair } from '../support/matchData';

const LONGEST_PROFILE = {
  name: 'Mitteldeutsche Beteiligungsgesellschaft für Zukunftstechnik',
  tagline:
    'Patient capital and hands-on support for industrial founders across all of Central Europe',
  city: 'Garmisch-Partenkirchen',
  industries: ['enterprise_software', 'space_defence', 'food_agriculture'],
  investor: {
    stages: ['idea', 'pre_seed', 'series_a', 'series_b_plus'],
    ticketMinEur: 125_000,
    ticketMaxEur: 12_500_000,
    isOpenToAllIndustries: true,
  },
  photoCount: 0,
};

async function openDeck({ page, device, t }, member) {
  await device.openApp(member);
  await page.getByRole('button', { name: t('discover.gotIt') }).click();
  await expect(getTopCard(page)).toBeVisible();
}

async function createCommunityPeers(backend) {
  const startup = await backend.createMember('Gridwise', { photoCount: 3 });
  const investor = await backend.createMember('Alpenglow Ventures', { photoCount: 3 });
  await backend.createCommunity('Alpha Batch', 'ALPHA1');
  await startup.joinCommunity('ALPHA1');
  await investor.joinCommunity('ALPHA1');
  return { startup, investor };
}

test('deck and profile of a startup', async ({ page, device, backend, t, capture }) => {
  const { investor } = await createCommunityPeers(backend);
  await backend.createMember('Gridwise', { name: 'Second startup', industries: ['web3'] });
  await openDeck({ page, device, t }, investor);
  await capture('discover-investor');

  await getTopCard(page).click();
  await expect(page.getByText(t('detail.fit.terms.amount'))).toBeAttached();
  await capture('profile-startup');

  await page
    .getByRole('button', { name: t('detail.openPhoto', { position: 1, total: 3 }) })
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('profile-photo');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('heading', { name: t('detail.cooperationSought') }).scrollIntoViewIfNeeded();
  await capture('profile-startup-scrolled');
});

test('drag and match', async ({ page, device, backend, t, capture }) => {
  const { startup, investor } = await createCommunityPeers(backend);
  await backend.createMember('Quartz Angels');
  await investor.swipeOn(startup, 'like');
  await openDeck({ page, device, t }, startup);

  await device.startDrag(getTopCard(page), { x: 150, y: -10 });
  await capture('discover-dragging');

  await page.mouse.up();
  await expect(page.getByRole('button', { name: t('discover.match.chatNow') })).toBeVisible();
  await capture('discover-match');
});

test('longest content', async ({ page, device, backend, t, capture }) => {
  const startup = await backend.createMember('Gridwise');
  await backend.createMember('Alpenglow Ventures', LONGEST_PROFILE);
  await openDeck({ page, device, t }, startup);
  await capture('discover-longest');

  await getTopCard(page).click();
  await expect(page.getByText(t('detail.fit.terms.amount'))).toBeAttached();
  await capture('profile-longest');
});

test('first visit, paused and offline', async ({ page, device, backend, t, capture }) => {
  const startup = await backend.createMember('Gridwise', { status: 'paused' });
  const investor = await backend.createMember('Voltaris Energy');
  await device.openApp(startup);
  await expectTopCard(page, investor);
  await capture('discover-banners');

  await page.getByRole('button', { name: t('discover.gotIt') }).click();
  await device.goOffline();
  await device.dragCard(getTopCard(page), 'left');
  await expect(getTopCard(page)).toBeHidden();
  await capture('discover-offline');
});

test('loading and empty', async ({ page, device, backend, t, capture }) => {
  const release = await device.holdRequests('GET /discover');
  await device.openApp(await backend.createMember('Gridwise'));
  await page.getByRole('button', { name: t('discover.gotIt') }).click();
  await capture('discover-loading');

  await release();
  await expect(page.getByText(t('discover.emptyTitle'))).toBeVisible();
  await capture('discover-empty');
});

test('failed load', async ({ page, device, backend, t, capture }) => {
  await device.failRequests('GET /discover');
  await device.openApp(await backend.createMember('Gridwise'));
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('discover-error');
});

test('failed load of the own profile', async ({ page, device, backend, t, capture }) => {
  await device.failRequests('GET /profile');
  await device.openApp(await backend.createMember('Gridwise'));
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('session-error');
});

test('unavailable profile', async ({ page, device, backend, t, capture }) => {
  const { startup, first } = await createRankedMembers(backend);
  await openDeck({ page, device, t }, startup);
  await first.request('DELETE', '/account');
  await getTopCard(page).click();
  await expect(page.getByText(t('detail.unavailableTitle'))).toBeVisible();
  await capture('profile-unavailable');
});

test('filters', async ({ page, device, backend, t, capture }) => {
  const { investor } = await createCommunityPeers(backend);
  await investor.request('PUT', '/filters', { industries: ['climate'], radiusKm: 100 });
  await openDeck({ page, device, t }, investor);
  await page.getByRole('button', { name: t('discover.filtersWithCount', { count: 2 }) }).click();
  await capture('filters');

  await page.getByRole('checkbox', { name: 'Alpha Batch' }).click();
  await capture('filters-scrolled');

  await page.getByRole('button', { name: t('common.close') }).click();
  await expect(page.getByText(t('form.discardTitle'))).toBeVisible();
  await capture('filters-discard');
});

async function openLikes({ page, device, t }, member) {
  await device.openApp(member);
  await page.getByRole('tab', { name: t('tabs.Matches') }).click();
  await page.getByRole('button', { name: t('likes.title') }).click();
}

test('inbound likes', async ({ page, device, backend, t, capture }) => {
  const { startup, first, second } = await createRankedMembers(backend);
  await first.swipeOn(startup, 'like');
  await second.swipeOn(startup, 'like');
  await openLikes({ page, device, t }, startup);
  await expect(page.getByText(t('likes.intro'))).toBeVisible();
  await capture('likes');
});

test('no inbound likes', async ({ page, device, backend, t, capture }) => {
  const { startup, first } = await createRankedMembers(backend);
  await first.swipeOn(startup, 'like');
  await openLikes({ page, device, t }, startup);
  await page.getByRole('button', { name: t('likes.pass', { name: first.name }) }).click();
  await expect(page.getByText(t('likes.emptyTitle'))).toBeVisible();
  await capture('likes-empty');
});

test('inbound likes that do not load', async ({ page, device, backend, t, capture }) => {
  const startup = await backend.createMember('Gridwise');
  await device.failRequests('GET /likes');
  const release = await device.holdRequests('GET /likes');
  await openLikes({ page, device, t }, startup);
  await capture('likes-loading');

  await release();
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('likes-error');

  await device.goOffline();
  await expect(page.getByText(t('common.offlineMessage')).filter({ visible: true })).toBeVisible();
  await capture('likes-offline');
});

test('profile that does not load', async ({ page, device, backend, t, capture }) => {
  const { startup, investor } = await createMatchedPair(backend);
  await device.failRequests('GET /profiles/*');
  const release = await device.holdRequests('GET /profiles/*');
  await device.openApp(startup);
  await openChat(page, investor.name);
  await page.getByRole('button', { name: t('chat.openProfile', { name: investor.name }) }).click();
  await capture('profile-loading');

  await release();
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('profile-error');

  await device.goOffline();
  await expect(page.getByText(t('common.offlineMessage')).filter({ visible: true })).toBeVisible();
  await capture('profile-offline');
});
