import { getBubble, getMatchButton, getMatchesTab, openChat } from './support/chat';
import { createRankedMembers, expectTopCard, getTopCard, listSwipes } from './support/deck';
import { expect, test } from './support/fixtures';
import { createMatchedPair } from './support/matchData';

const WAITING_TITLE = 'Poor connection – waiting…';

test('three passes made offline are stored on reconnect and do not return', async ({
  page,
  device,
  backend,
}) => {
  const { startup } = await createRankedMembers(backend);
  await backend.createMember('Terra Seed');
  await device.openApp(startup);
  await expect(getTopCard(page)).toBeVisible();
  await device.goOffline();

  for (const count of ['1 swipe', '2 swipes', '3 swipes']) {
    await device.dragCard(getTopCard(page), 'left');
    await expect(page.getByText(`You're offline. ${count} will be sent later.`)).toBeVisible();
  }
  await expect(page.getByText('No more suggestions.')).toBeHidden();
  await device.goOnline();

  await expect
    .poll(() => listSwipes(backend, startup))
    .toEqual({ 'Alpenglow Ventures': 'pass', 'Quartz Angels': 'pass', 'Terra Seed': 'pass' });
  await expect(page.getByText('No more suggestions.')).toBeVisible();
  await device.restartApp();
  await expect(page.getByText('No more suggestions.')).toBeVisible();
});

test('a match made by a queued like is announced on reconnect', async ({
  page,
  device,
  backend,
}) => {
  const { startup, first } = await createRankedMembers(backend);
  await first.swipeOn(startup, 'like');
  await device.openApp(startup);
  await expectTopCard(page, first);
  await device.goOffline();
  await device.dragCard(getTopCard(page), 'right');
  await device.waitUntilStored('profileId');
  await device.restartApp();
  await expect(page.getByText('1 swipe will be sent later.')).toBeVisible();

  await device.goOnline();

  await expect(page.getByText('You and Alpenglow Ventures are both interested.')).toBeVisible();
});

test('cards, matches and recent messages open after an offline cold start', async ({
  page,
  device,
  backend,
}) => {
  const { startup, investor, match } = await createMatchedPair(backend);
  const candidate = await backend.createMember('Quartz Angels');
  await investor.sendMessage(match.id, 'Earlier message');
  await investor.sendMessage(match.id, 'Latest message');
  await device.openApp(startup);
  await device.waitUntilStored(candidate.name);
  await device.waitUntilStored('Earlier message');

  await device.goOffline();
  await device.restartApp();

  await expectTopCard(page, candidate);
  await openChat(page, investor.name);
  await expect(getBubble(page, 'Earlier message')).toBeVisible();
  await expect(page.getByText(WAITING_TITLE)).toBeHidden();
});

test('with 5 s of delay, Matches shows the waiting dialog from 2 s until it loads', async ({
  page,
  device,
  backend,
}) => {
  const { startup, investor } = await createMatchedPair(backend);
  await device.openApp(startup);
  await expect(page.getByText('No more suggestions.')).toBeVisible();
  await device.delayRequests('*', 5_000);
  const openedAt = Date.now();

  await getMatchesTab(page).click();

  await page.getByText(WAITING_TITLE).waitFor();
  expect(Date.now() - openedAt).toBeGreaterThanOrEqual(2_000);
  await page.getByText(WAITING_TITLE).waitFor({ state: 'hidden' });
  expect(Date.now() - openedAt).toBeGreaterThanOrEqual(5_000);
  await expect(getMatchButton(page, investor.name)).toBeVisible();
});

test('after 15 s the waiting dialog offers Retry, above a sheet', async ({
  page,
  device,
  backend,
}) => {
  const { startup } = await createRankedMembers(backend);
  await device.openApp(startup);
  await page.getByRole('button', { name: 'Filters', exact: true }).click();
  const restore = await device.delayRequests('PUT /filters', 60_000);
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText(WAITING_TITLE)).toBeVisible();
  await restore();

  await page.getByRole('button', { name: 'Retry' }).click({ timeout: 30_000 });

  await expect(page.getByText(WAITING_TITLE)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Apply' })).toBeHidden();
});
