import { getBubble, getComposer, openChat, sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { backdateMatch, createMatchedPair, insertMessages } from '../support/matchData';

test('conversation, offline and deleted', async ({ page, device, backend, t, capture }) => {
  const { startup, investor, match } = await createMatchedPair(backend);
  await investor.sendMessage(
    match.id,
    'Hi! We liked your forecasting approach. How many sites are live?',
  );
  await backdateMatch(backend, match.id, '1 day');
  await startup.sendMessage(match.id, 'Eleven, with three more signed for spring.');
  await startup.sendMessage(match.id, 'Do you have 30 minutes this week?');
  await investor.sendMessage(match.id, 'Thursday at 10 works: https://example.com/call');
  await backend.queryDatabase(
    'UPDATE match_members SET read_sequence_number = 3, unread_count = 0 WHERE profile_id = $1',
    [investor.id],
  );
  await device.openApp(startup);
  await openChat(page, investor.name);
  await sendMessage(page, 'Yes please!', t);
  await expect(page.getByText(t('chat.sent'), { exact: true })).toBeVisible();
  await capture('chat');

  await device.goOffline();
  await sendMessage(page, 'See you then.', t);
  await expect(page.getByText(t('chat.failed'))).toBeVisible();
  await sendMessage(page, 'I will bring the numbers.', t);
  await capture('chat-offline');

  await device.goOnline();
  await expect(page.getByText(t('chat.failed'))).toBeHidden();
  await investor.request('DELETE', '/account');
  await expect(page.getByText(t('chat.readOnly'))).toBeVisible();
  await capture('chat-deleted-account');
});

test('empty and menu', async ({ page, device, backend, t, capture }) => {
  const { startup, investor } = await createMatchedPair(backend);
  await device.openApp(startup);
  await openChat(page, investor.name);
  await expect(page.getByText(t('chat.inCommon'))).toBeVisible();
  await capture('chat-empty');

  await page.getByRole('button', { name: t('chat.menu') }).click();
  await capture('chat-menu');
});

test('failed, offline and loading', async ({ page, device, backend, t, capture }) => {
  const { startup, investor, match } = await createMatchedPair(backend);
  await investor.sendMessage(match.id, 'Hello');
  const restore = await device.failRequests('/matches/*/messages');
  await device.openApp(startup);
  await openChat(page, investor.name);
  await expect(page.getByRole('button', { name: t('common.tryAgain') })).toBeVisible();
  await capture('chat-failed');

  await device.goOffline();
  await capture('chat-offline-uncached');

  await restore();
  await device.holdRequests('/matches/*/messages');
  await device.goOnline();
  await capture('chat-loading');
});

test('longest content and history', async ({ page, device, backend, t, capture }) => {
  const investor = await backend.createMember('Alpenglow Ventures');
  const name = 'Norddeutsche Gesellschaft für Windprognosen und Netzhandel I';
  const startup = await backend.createMember('Gridwise', { name });
  const match = await backend.createMatch(startup, investor);
  await insertMessages(backend, match.id, [startup, investor], 200);
  await startup.sendMessage(match.id, `https://example.com/${'deck'.repeat(30)}`);
  await device.openApp(investor);
  await openChat(page, name);
  await getComposer(page, t).fill('We have read the whole deck. '.repeat(70));
  await capture('chat-longest');

  await getComposer(page, t).clear();
  await getBubble(page, 'Message 200').hover();
  await page.mouse.wheel(0, -700);
  await expect(page.getByRole('button', { name: t('chat.scrollToLatest') })).toBeVisible();
  await startup.sendMessage(match.id, 'One more thing.');
  await capture('chat-scrolled');
});
