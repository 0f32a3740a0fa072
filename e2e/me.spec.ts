import { pressButton } from './support/controls';
import { listSuggestedNames } from './support/deck';
import { expect, test } from './support/fixtures';
import { openMe } from './support/me';

test('pausing hides the profile from suggestions until it is resumed', async ({
  page,
  device,
  backend,
  t,
}) => {
  const investor = await backend.createMember('Alpenglow Ventures');
  await openMe(device, await backend.createMember('Gridwise'), t);
  const pauseSwitch = page.getByRole('switch', { name: 'Pause visibility' });

  await pauseSwitch.click();
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  expect(await listSuggestedNames(investor)).toEqual([]);

  await pauseSwitch.click();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  expect(await listSuggestedNames(investor)).toEqual(['Gridwise']);
});

test('the notification switch is stored on the server', async ({ page, device, backend, t }) => {
  const startup = await backend.createMember('Gridwise');
  await openMe(device, startup, t);

  await page.getByRole('switch', { name: 'Notifications', checked: true }).click();

  await expect
    .poll(() => startup.request('GET', '/account'))
    .toMatchObject({ notificationsEnabled: false });
});

test('the chosen language reaches the server and survives a restart', async ({
  page,
  device,
  backend,
  t,
}) => {
  const startup = await backend.createMember('Gridwise');
  await openMe(device, startup, t);

  await pressButton(page, 'Language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await expect.poll(() => startup.request('GET', '/account')).toMatchObject({ language: 'de' });
  await device.restartApp();

  await expect(page.getByRole('tab', { name: 'Entdecken' })).toBeVisible();
});

test('Preview opens the own profile as others see it', async ({ page, device, backend, t }) => {
  await openMe(device, await backend.createMember('Gridwise'), t);

  await pressButton(page, 'Preview');

  await expect(page.getByText('Lena Hartmann')).toBeVisible();
});

test('Log out ends the session on the server', async ({ page, device, backend, t }) => {
  await openMe(device, await backend.createMember('Gridwise'), t);
  const sessions = await backend.queryDatabase('SELECT FROM sessions');

  await pressButton(page, 'Log out');

  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
  await expect
    .poll(() => backend.queryDatabase('SELECT FROM sessions'))
    .toHaveLength(sessions.length - 1);
});
