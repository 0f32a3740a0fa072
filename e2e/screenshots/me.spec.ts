import { pressButton } from '../support/controls';
import { getTopCard } from '../support/deck';
import { expect, test } from '../support/fixtures';
import { exhaustJoinAttempts, openMe, submitJoinCode } from '../support/me';

test('Me', async ({ page, device, backend, t, capture }) => {
  await backend.createCommunity('Alpha Batch', 'ALPHA1');
  const startup = await backend.createMember('Gridwise', { email: 'lena@gridwise.example' });
  await startup.joinCommunity('ALPHA1');
  await openMe(device, startup, t);
  await capture('me');

  await pressButton(page, t('me.communities.leaveLabel', { name: 'Alpha Batch' }));
  await capture('me-leave-community');
  await pressButton(page, t('common.cancel'));

  await exhaustJoinAttempts(startup);
  await submitJoinCode(page, 'ZZZ999', t);
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('me-join-blocked');

  await page.getByText(/^Roundmate \d/).scrollIntoViewIfNeeded();
  await capture('me-end');

  await pressButton(page, t('me.language.title'));
  await capture('me-language');
});

test('Me with the longest content, paused and without push permission', async ({
  page,
  device,
  backend,
  t,
  capture,
}) => {
  await backend.createCommunity('European Industrial Decarbonisation Accelerator 2027', 'LONGEST');
  const investor = await backend.createMember('Mainufer Capital', {
    name: 'Süddeutsche Beteiligungsgesellschaft für Zukunftstechnologie',
    email: 'beteiligungsmanagement.wachstum@zukunftstechnologie.example',
    status: 'paused',
    investor: { isOpenToAllIndustries: true },
    photoCount: 0,
  });
  await investor.joinCommunity('LONGEST');
  await device.denyPermission('notifications');
  await openMe(device, investor, t);
  await capture('me-longest');

  await page.getByText(t('me.settings.notificationsDenied')).scrollIntoViewIfNeeded();
  await capture('me-notifications-denied');
});

test('Me while communities load', async ({ device, backend, t, capture }) => {
  await device.holdRequests('GET /communities');
  await openMe(device, await backend.createMember('Voltaris Energy'), t);
  await capture('me-loading');
});

test('Me after communities failed to load', async ({ page, device, backend, t, capture }) => {
  await device.failRequests('GET /communities');
  await openMe(device, await backend.createMember('Terra Seed'), t);
  await page.getByText(t('me.communities.loadFailed')).scrollIntoViewIfNeeded();
  await capture('me-error');
});

test('Me offline with a queued swipe', async ({ page, device, backend, t, capture }) => {
  await backend.createMember('Gridwise');
  await openMe(device, await backend.createMember('Alpenglow Ventures'), t);
  await expect(page.getByText(t('me.communities.empty'))).toBeVisible();
  await page.getByRole('tab', { name: t('tabs.Discover') }).click();
  await getTopCard(page).waitFor();
  await device.goOffline();
  await device.dragCard(getTopCard(page), 'left');
  await getTopCard(page).waitFor({ state: 'hidden' });
  await page.getByRole('tab', { name: t('tabs.Me'), exact: true }).click();
  await capture('me-offline');

  await pressButton(page, t('common.logOut'));
  await capture('me-log-out');
});

test('recovery from a rendering error', async ({ page, device, backend, t, capture }) => {
  await device.interceptRequests('GET /communities', route =>
    route.fulfill({ json: { communities: [{ id: 'unrenderable', name: {} }] } }),
  );
  await openMe(device, await backend.createMember('Gridwise'), t);
  await expect(page.getByText(t('recovery.title'))).toBeVisible();
  await capture('recovery');
  device.pageErrors.length = 0;
});
