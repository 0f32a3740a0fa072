import { pressButton } from './support/controls';
import { getTopCard } from './support/deck';
import { expect, test } from './support/fixtures';
import { exhaustJoinAttempts, openMe, submitJoinCode } from './support/me';

test.beforeEach(({ backend }) => backend.createCommunity('Alpha Batch', 'ALPHA1'));

test('a code in lower case with a trailing space joins and shows the tag', async ({
  page,
  device,
  backend,
  t,
}) => {
  const startup = await backend.createMember('Gridwise');
  await openMe(device, startup, t);

  await submitJoinCode(page, 'alpha1 ', t);

  await expect(page.getByText('Alpha Batch', { exact: true })).toBeVisible();
  expect(await startup.request('GET', '/communities')).toMatchObject({
    communities: [{ name: 'Alpha Batch' }],
  });
});

for (const [code, message] of [
  ['ZZZ999', 'Code not found'],
  ['ALPHA1', 'Already joined'],
  ['WINTER24', 'This community is closed'],
]) {
  test(`the code ${code} shows "${message}"`, async ({ page, device, backend, t }) => {
    await backend.createCommunity('Winter Cohort', 'WINTER24', { isActive: false });
    const startup = await backend.createMember('Gridwise');
    await startup.joinCommunity('ALPHA1');
    await openMe(device, startup, t);

    await submitJoinCode(page, code, t);

    await expect(page.getByRole('alert')).toHaveText(message);
  });
}

test('after five wrong codes a right one shows the time left', async ({
  page,
  device,
  backend,
  t,
}) => {
  const startup = await backend.createMember('Gridwise');
  await exhaustJoinAttempts(startup);
  await openMe(device, startup, t);

  await submitJoinCode(page, 'ALPHA1', t);

  await expect(page.getByRole('alert')).toHaveText(
    'Too many wrong codes. Try again in 10 minutes.',
  );
});

test('a joined community appears on the card of a fellow member', async ({
  page,
  device,
  backend,
  t,
}) => {
  const investor = await backend.createMember('Alpenglow Ventures');
  await investor.joinCommunity('ALPHA1');
  await openMe(device, await backend.createMember('Gridwise'), t);

  await submitJoinCode(page, 'ALPHA1', t);
  await page.getByRole('tab', { name: 'Discover' }).click();

  await expect(getTopCard(page)).toContainText('Alpha Batch');
});

test('Leave ends the membership', async ({ page, device, backend, t }) => {
  const startup = await backend.createMember('Gridwise');
  await startup.joinCommunity('ALPHA1');
  await openMe(device, startup, t);

  await pressButton(page, 'Leave Alpha Batch');
  await pressButton(page, 'Leave');

  await expect(page.getByText('Alpha Batch', { exact: true })).toBeHidden();
  expect(await startup.request('GET', '/communities')).toEqual({ communities: [] });
});
