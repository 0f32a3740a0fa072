import { createRankedMembers, expectTopCard, getTopCard, listSwipes } from './support/deck';
import { expect, test } from './support/fixtures';

test('a right swipe records a like and creates no match', async ({ page, device, backend }) => {
  const { startup, first, second } = await createRankedMembers(backend);
  await device.openApp(startup);

  await device.dragCard(getTopCard(page), 'right');

  await expectTopCard(page, second);
  await expect.poll(() => listSwipes(backend, startup)).toEqual({ [first.name]: 'like' });
  expect(await startup.request('GET', '/matches')).toMatchObject({ matches: [] });
});

test('a short drag springs back without a swipe', async ({ page, device, backend }) => {
  const { startup, first } = await createRankedMembers(backend);
  await device.openApp(startup);
  const restingBox = await getTopCard(page).boundingBox();

  await device.startDrag(getTopCard(page), { x: 30 });
  await page.mouse.up();

  await expect.poll(() => getTopCard(page).boundingBox()).toEqual(restingBox);
  await expectTopCard(page, first);
  expect(await listSwipes(backend, startup)).toEqual({});
});

test('an investor swipes startups', async ({ page, device, backend }) => {
  const { startup, first: investor } = await createRankedMembers(backend);
  await device.openApp(investor);
  await expectTopCard(page, startup);

  await device.dragCard(getTopCard(page), 'left');

  await expect.poll(() => listSwipes(backend, investor)).toEqual({ [startup.name]: 'pass' });
});

test('the deck continues with the next card after a match', async ({ page, device, backend }) => {
  const { startup, first, second } = await createRankedMembers(backend);
  await first.swipeOn(startup, 'like');
  await device.openApp(startup);

  await device.dragCard(getTopCard(page), 'right');
  await page.getByRole('button', { name: 'Keep swiping' }).click();
  await expectTopCard(page, second);
  await device.dragCard(getTopCard(page), 'left');

  await expect(page.getByText('No more suggestions.')).toBeVisible();
  await expect
    .poll(() => listSwipes(backend, startup))
    .toEqual({ [first.name]: 'like', [second.name]: 'pass' });
});

test('"Chat now" on the match sheet opens the chat', async ({ page, device, backend }) => {
  const { startup, first } = await createRankedMembers(backend);
  await first.swipeOn(startup, 'like');
  await device.openApp(startup);

  await device.dragCard(getTopCard(page), 'right');
  await page.getByRole('button', { name: 'Chat now' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('a double tap on the like button swipes one card', async ({ page, device, backend }) => {
  const { startup, first, second } = await createRankedMembers(backend);
  await device.openApp(startup);
  await expectTopCard(page, first);

  await page.getByRole('button', { name: 'Like', exact: true }).dblclick();

  await expect.poll(() => listSwipes(backend, startup)).toEqual({ [first.name]: 'like' });
  await expectTopCard(page, second);
});

test('the empty deck has a button that opens Filters', async ({ page, device, backend }) => {
  const { startup, first, second } = await createRankedMembers(backend);
  await startup.swipeOn(first, 'pass');
  await startup.swipeOn(second, 'like');
  await device.openApp(startup);

  await expect(page.getByText('No more suggestions.')).toBeVisible();
  await expect(page.getByText('Widen your filters.')).toBeVisible();
  await page.getByRole('button', { name: 'Open filters' }).click();

  await expect(page.getByRole('dialog', { name: 'Filters' })).toBeVisible();
});

test('a failed load offers "Try again" instead of the empty state', async ({
  page,
  device,
  backend,
}) => {
  const { startup, first } = await createRankedMembers(backend);
  const restore = await device.failRequests('GET /discover');
  await device.openApp(startup);
  await expect(page.getByText("That didn't load.")).toBeVisible();

  await restore();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expectTopCard(page, first);
});

test('undo brings the passed card back and deletes the pass', async ({ page, device, backend }) => {
  const { startup, first } = await createRankedMembers(backend);
  await device.openApp(startup);
  await device.dragCard(getTopCard(page), 'left');
  await expect.poll(() => listSwipes(backend, startup)).toEqual({ [first.name]: 'pass' });

  await page.getByRole('button', { name: 'Undo last pass' }).click();

  await expectTopCard(page, first);
  await expect.poll(() => listSwipes(backend, startup)).toEqual({});
});

test('a pass that is undone offline can become a like', async ({ page, device, backend }) => {
  const { startup, first, second } = await createRankedMembers(backend);
  await device.openApp(startup);
  await expectTopCard(page, first);
  await device.goOffline();

  await device.dragCard(getTopCard(page), 'left');
  await page.getByRole('button', { name: 'Undo last pass' }).click();
  await expectTopCard(page, first);
  await device.dragCard(getTopCard(page), 'right');
  await expectTopCard(page, second);
  await device.goOnline();

  await expect.poll(() => listSwipes(backend, startup)).toEqual({ [first.name]: 'like' });
});

test('a tap on a card opens the profile with its score breakdown', async ({
  page,
  device,
  backend,
}) => {
  const startup = await backend.createMember('Gridwise', {
    industries: ['climate', 'energy', 'ai_data'],
  });
  await backend.createMember('Alpenglow Ventures', { industries: ['climate', 'energy'] });
  await device.openApp(startup);

  await getTopCard(page).click();

  await expect(page.getByText('Climate and Energy, 2 of your 3')).toBeVisible();
  await expect(page.getByText('20 / 30')).toBeVisible();
});

test('a like from Profile detail returns to the next card', async ({ page, device, backend }) => {
  const { startup, first, second } = await createRankedMembers(backend);
  await device.openApp(startup);
  await getTopCard(page).click();
  await expect(page.getByText('Why you fit')).toBeVisible();

  await page.getByRole('button', { name: 'Like', exact: true }).click();

  await expectTopCard(page, second);
  await expect.poll(() => listSwipes(backend, startup)).toEqual({ [first.name]: 'like' });
});

test('a photo of the carousel opens at full size', async ({ page, device, backend }) => {
  const startup = await backend.createMember('Gridwise');
  const investor = await backend.createMember('Alpenglow Ventures', { photoCount: 2 });
  await device.openApp(startup);
  await getTopCard(page).click();

  await page.getByRole('button', { name: 'Open photo 2 of 2' }).click();

  await expect(page.getByRole('dialog', { name: investor.name }).getByText('2 of 2')).toBeVisible();
});
