import { readdir } from 'node:fs/promises';
import { pressButton } from './support/controls';
import { getTopCard, listSuggestedNames } from './support/deck';
import { expect, test } from './support/fixtures';
import { openMe } from './support/me';

async function listFileNames(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

test('deleting the account removes the profile from discovery and its images from storage', async ({
  page,
  device,
  backend,
  stack,
  t,
}) => {
  const investor = await backend.createMember('Alpenglow Ventures');
  const investorFileNames = await listFileNames(stack.mediaDirectory);
  const startup = await backend.createMember('Gridwise', { photoCount: 3 });
  expect(await listFileNames(stack.mediaDirectory)).not.toEqual(investorFileNames);
  expect(await listSuggestedNames(investor)).toEqual(['Gridwise']);
  await openMe(device, startup, t);

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
  expect(await listSuggestedNames(investor)).toEqual([]);
  await expect.poll(() => listFileNames(stack.mediaDirectory)).toEqual(investorFileNames);
});

test('a changed password replaces the old one', async ({ page, device, backend, t }) => {
  const startup = await backend.createMember('Gridwise');
  await openMe(device, startup, t);

  await pressButton(page, 'Change password');
  await page.getByLabel('Current password').fill(startup.password);
  await page.getByLabel('New password').fill('a longer secret');
  await pressButton(page, 'Save password');

  await expect(page.getByText('Your password is changed.')).toBeVisible();
  await expect(startup.createSession()).rejects.toThrow('invalid_credentials');
  const credentials = { email: startup.email, password: 'a longer secret' };
  expect(await startup.request('POST', '/auth/login', credentials)).toMatchObject({
    userId: startup.id,
  });
});

test('a verified address at the domain of the website shows on the card', async ({
  page,
  device,
  createDevice,
  backend,
  t,
}) => {
  const startup = await backend.createMember('Gridwise', { email: 'lena@gridwise.example' });
  await openMe(device, startup, t);

  await pressButton(page, 'Verify e-mail address');
  await pressButton(page, 'Send code');
  const { code } = await backend.takeMail(startup.email);
  await page.getByRole('textbox', { name: 'Code', exact: true }).fill(code);
  await pressButton(page, 'Verify');
  await expect(
    page.getByText('Others can see that you receive e-mail at gridwise.example.'),
  ).toBeVisible();

  const investorDevice = await createDevice();
  await investorDevice.openApp(await backend.createMember('Alpenglow Ventures'));
  await expect(getTopCard(investorDevice.page)).toContainText('Verified gridwise.example');
});
