import {
  getBubble,
  getComposer,
  getMatchButton,
  getMatchesTab,
  openChat,
  sendMessage,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { createMatchedPair, insertMessages } from './support/matchData';

test('a message reaches the partner within 2 s, with an unread badge', async ({
  page,
  device,
  createDevice,
  backend,
}) => {
  const { startup, investor } = await createMatchedPair(backend);
  const investorDevice = await createDevice();
  await investorDevice.openApp(investor);
  await getMatchesTab(investorDevice.page).click();
  await expect(getMatchButton(investorDevice.page, startup.name)).toBeVisible();
  await device.openApp(startup);
  await openChat(page, investor.name);

  await sendMessage(page, 'Hello');

  const row = investorDevice.page.getByRole('button', {
    name: 'Gridwise, 1 unread message, Hello',
  });
  await expect(row).toBeVisible({ timeout: 2_000 });
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await row.click();
  await expect(page.getByText('Read', { exact: true })).toBeVisible();
  await sendMessage(investorDevice.page, 'Hi there');
  await expect(getBubble(page, 'Hi there')).toBeVisible();
});

test('a message written offline survives a restart and arrives once', async ({
  page,
  device,
  backend,
}) => {
  const { startup, investor } = await createMatchedPair(backend);
  await device.openApp(startup);
  await openChat(page, investor.name);
  await device.goOffline();
  await sendMessage(page, 'From the tunnel');
  await expect(page.getByText('sending')).toBeVisible();
  await device.waitUntilStored('From the tunnel');

  await device.restartApp();
  await openChat(page, investor.name);
  await expect(page.getByText('failed – tap to retry')).toBeVisible();
  await device.goOnline();

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await expect(getBubble(page, 'From the tunnel')).toHaveCount(1);
  expect(await backend.queryDatabase('SELECT text FROM messages')).toEqual([
    { text: 'From the tunnel' },
  ]);
});

test('messages missed offline appear on reconnect', async ({ page, device, backend }) => {
  const { startup, investor, match } = await createMatchedPair(backend);
  await investor.sendMessage(match.id, 'First');
  await device.openApp(startup);
  await openChat(page, investor.name);
  await device.goOffline();
  await expect(page.getByText('Messages will be sent later.')).toBeVisible();
  await investor.sendMessage(match.id, 'Second');
  await investor.sendMessage(match.id, 'Third');

  await device.goOnline();

  for (const text of ['First', 'Second', 'Third']) {
    await expect(getBubble(page, text)).toBeInViewport();
  }
  await expect.poll(() => startup.request('GET', '/matches')).toMatchObject({ badgeCount: 0 });
});

test('a draft is kept when the chat is left', async ({ page, device, backend }) => {
  const { startup, investor } = await createMatchedPair(backend);
  await device.openApp(startup);
  await openChat(page, investor.name);
  await getComposer(page).fill('Shall we');

  await page.getByRole('button', { name: 'Back' }).click();
  await getMatchButton(page, investor.name).click();

  await expect(getComposer(page)).toHaveValue('Shall we');
});

test('the header of a paused partner opens the profile without like and pass', async ({
  page,
  device,
  backend,
}) => {
  const { startup, investor } = await createMatchedPair(backend);
  const profile = await investor.request('GET', '/profile');
  await investor.request('PUT', '/profile', { ...profile, status: 'paused' });
  await device.openApp(startup);
  await openChat(page, investor.name);

  await page.getByRole('button', { name: 'Open the profile of Alpenglow Ventures' }).click();

  await expect(page.getByText(profile.investor.portfolio)).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Like|Pass)$/ })).toHaveCount(0);
});

test("the partner's account deletion makes the chat read-only", async ({
  page,
  device,
  backend,
}) => {
  const { startup, investor, match } = await createMatchedPair(backend);
  await investor.sendMessage(match.id, 'Goodbye');
  await device.openApp(startup);
  await openChat(page, investor.name);
  await expect(getComposer(page)).toBeVisible();

  await investor.request('DELETE', '/account');

  await expect(page.getByRole('button', { name: 'Deleted account', exact: true })).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);
  await expect(getBubble(page, 'Goodbye')).toBeVisible();
});

test('a chat of 10,000 messages opens at its end and loads history on scroll', async ({
  page,
  device,
  backend,
}) => {
  const { startup, investor, match } = await createMatchedPair(backend);
  await insertMessages(backend, match.id, [startup, investor], 10_000);
  await device.openApp(startup);
  await openChat(page, investor.name);
  const bubbles = page.getByText(/^Message \d+$/).filter({ visible: true });
  await expect(getBubble(page, 'Message 10000')).toBeInViewport();
  await getBubble(page, 'Message 10000').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1_500);
    const numbers = (await bubbles.allTextContents()).map(text => Number(/\d+/.exec(text)));
    expect(Math.min(...numbers)).toBeLessThan(9_800);
  }).toPass({ intervals: [100] });
  expect(await bubbles.count()).toBeLessThan(80);

  await page.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect(getBubble(page, 'Message 10000')).toBeInViewport();
});

test('the newest message stays visible while the viewport shrinks as it does under a keyboard', async ({
  page,
  device,
  backend,
}) => {
  const { startup, investor, match } = await createMatchedPair(backend);
  await insertMessages(backend, match.id, [startup, investor], 30);
  await device.openApp(startup);
  await openChat(page, investor.name);
  await expect(getBubble(page, 'Message 30')).toBeInViewport();

  for (const height of [760, 680, 600, 540, 500]) {
    await page.setViewportSize({ width: 390, height });
    await page.evaluate(() => new Promise(resolve => requestAnimationFrame(resolve)));
  }

  await expect(getComposer(page)).toBeInViewport();
  await expect(getBubble(page, 'Message 30')).toBeInViewport();
});
