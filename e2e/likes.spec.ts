import { createRankedMembers, listSwipes } from './support/deck';
import { expect, test } from './support/fixtures';

async function openLikes({ page, device, backend }) {
  const members = await createRankedMembers(backend);
  await members.second.swipeOn(members.startup, 'like');
  await members.first.swipeOn(members.startup, 'like');
  await device.openApp(members.startup);
  await page.getByRole('tab', { name: 'Matches' }).click();
  await page.getByRole('button', { name: 'Likes you' }).click();
  return members;
}

test('inbound likes are listed best score first', async ({ page, device, backend }) => {
  const { first, second } = await openLikes({ page, device, backend });

  await expect(page.getByRole('button', { name: /% fit$/ }).getByRole('heading')).toHaveText([
    first.name,
    second.name,
  ]);
});

test('liking back makes the match', async ({ page, device, backend }) => {
  const { second } = await openLikes({ page, device, backend });

  await page.getByRole('button', { name: `Like ${second.name}` }).click();

  await expect(page.getByText(`You and ${second.name} are both interested.`)).toBeVisible();
});

test('a pass removes the like from the list', async ({ page, device, backend }) => {
  const { startup, second } = await openLikes({ page, device, backend });

  await page.getByRole('button', { name: `Pass on ${second.name}` }).click();

  await expect(page.getByRole('heading', { name: second.name })).toBeHidden();
  await expect.poll(() => listSwipes(backend, startup)).toEqual({ [second.name]: 'pass' });
});

test('a member is told before the first like that likes are visible', async ({
  page,
  device,
  backend,
}) => {
  const { startup } = await createRankedMembers(backend);

  await device.openApp(startup);

  await expect(page.getByText('Likes are visible')).toBeVisible();
});
