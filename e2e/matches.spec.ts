import { getComposer, getMatchButton, getMatchesTab, openChat } from './support/chat';
import { createRankedMembers, expectTopCard, getTopCard } from './support/deck';
import { expect, test } from './support/fixtures';
import { createMatchedPair, insertMatches } from './support/matchData';

test('a mutual like shows the sheet, pushes to both and lists the match for both', async ({
  page,
  device,
  createDevice,
  backend,
  stack,
}) => {
  const { startup, first: investor } = await createRankedMembers(backend);
  await investor.swipeOn(startup, 'like');
  const investorDevice = await createDevice();
  await investorDevice.openApp(investor);
  await device.openApp(startup);
  await backend.waitForDeviceToken(investor);
  await backend.waitForDeviceToken(startup);

  await device.dragCard(getTopCard(page), 'right');

  await investorDevice.page.getByRole('button', { name: 'New match with Gridwise' }).click();
  await expect(getComposer(investorDevice.page)).toBeVisible();
  await expect(page.getByRole('heading', { name: "It's a match" })).toBeVisible();
  await expect
    .poll(() => stack.pushes.map(push => push.message).sort())
    .toEqual(['New match with Alpenglow Ventures', 'New match with Gridwise']);

  await page.getByRole('button', { name: 'Keep swiping' }).click();
  await getMatchesTab(page).click();
  await expect(getMatchButton(page, investor.name)).toBeVisible();
  await investorDevice.page.getByRole('button', { name: 'Back' }).click();
  await getMatchesTab(investorDevice.page).click();
  await expect(getMatchButton(investorDevice.page, startup.name)).toBeVisible();
});

test('with push denied, a match and its messages still count on the tab', async ({
  page,
  device,
  backend,
  stack,
}) => {
  const { startup, first: investor } = await createRankedMembers(backend);
  await device.denyPermission('notifications');
  await device.openApp(startup);
  await expectTopCard(page, investor);

  const match = await backend.createMatch(investor, startup);
  await expect(getMatchesTab(page)).toHaveAccessibleName('Matches, 1 new');
  await investor.sendMessage(match.id, 'Hello');
  await investor.sendMessage(match.id, 'Are you there?');
  await expect(getMatchesTab(page)).toHaveAccessibleName('Matches, 2 new');

  await openChat(page, investor.name);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getMatchesTab(page)).toHaveAccessibleName('Matches');
  expect(stack.pushes).toEqual([]);
});

test('an unmatch removes the chat and the suggestion for both', async ({
  page,
  device,
  createDevice,
  backend,
}) => {
  const { startup, investor } = await createMatchedPair(backend);
  const investorDevice = await createDevice();
  await investorDevice.openApp(investor);
  await openChat(investorDevice.page, startup.name);
  await device.openApp(startup);
  await openChat(page, investor.name);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Unmatch' }).click();
  await expect(page.getByText('Unmatch Alpenglow Ventures?')).toBeVisible();
  await page.getByRole('button', { name: 'Unmatch' }).click();

  await expect(investorDevice.page.getByText('This match has ended.')).toBeVisible();
  for (const memberDevice of [device, investorDevice]) {
    await expect(memberDevice.page.getByText('No matches yet.')).toBeVisible();
    await memberDevice.restartApp();
    await expect(memberDevice.page.getByText('No more suggestions.')).toBeVisible();
  }
});

test.describe('with 2,000 matches', () => {
  test.beforeEach(async ({ page, device, backend }) => {
    const startup = await backend.createMember('Gridwise');
    await insertMatches(backend, startup, 2_000);
    await device.openApp(startup);
    await getMatchesTab(page).click();
  });

  test('scrolling loads further pages into recycled rows', async ({ page }) => {
    const rows = page.getByRole('button', { name: /^Partner \d+,/ });
    await getMatchButton(page, 'Partner 1').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 2_000);
      const [label] = await rows.evaluateAll(elements => elements.map(row => row.ariaLabel));
      expect(Number(/\d+/.exec(label))).toBeGreaterThan(200);
    }).toPass({ intervals: [100] });

    expect(await rows.count()).toBeLessThan(50);
  });

  test('a search finds the oldest', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Search matches' }).fill('partner 2000');

    await expect(getMatchButton(page, 'Partner 2000')).toBeVisible();
  });
});
