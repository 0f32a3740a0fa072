import { expect } from './support/fixtures';
import { test } from './support/ProfileForm';

const PASSWORD = 'correct horse battery';

test('an address signs up and logs in regardless of case and spaces', async ({
  page,
  device,
  form,
}) => {
  await device.openApp();
  await form.getButton('Sign up').click();
  await form.fillCredentials('Founder@Example.com ', PASSWORD);
  await form.getButton('Create account').click();
  await form.getButton('Log out').click();

  await form.getButton('Log in').click();
  await form.fillCredentials('founder@example.com', PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Who are you here as?' })).toBeVisible();
});

test('a second sign-up with an address is refused at its field', async ({
  page,
  device,
  backend,
  form,
}) => {
  await backend.createAccount('founder@example.com');
  await device.openApp();
  await form.getButton('Sign up').click();
  await form.fillCredentials('FOUNDER@example.com', PASSWORD);
  await form.getButton('Create account').click();

  await expect(page.getByText('This e-mail address already has an account.')).toBeVisible();
  await expect(form.getInput('E-mail')).toBeFocused();
});

test('a mailed code resets the password and logs in', async ({ device, backend, form }) => {
  const member = await backend.createMember('Gridwise');
  await device.openApp();
  await form.getButton('Log in').click();
  await form.getInput('E-mail').fill(member.email);
  await form.getButton('Forgot your password?').click();
  await form.getButton('Send code').click();

  const { code } = await backend.takeMail(member.email);
  await form.getInput('Code').fill(code);
  await form.getInput('New password').fill(PASSWORD);
  await form.getButton('Save and log in').click();

  await expect(form.getButton('Filters')).toBeVisible();
  const session = await member.request('POST', '/auth/login', {
    email: member.email,
    password: PASSWORD,
  });
  expect(session.userId).toBe(member.id);
});

test('a draft survives a forced log-out, which Welcome explains', async ({
  page,
  device,
  backend,
  form,
}) => {
  const account = await backend.createAccount();
  await device.openApp(account);
  await form.advanceToImages();
  await backend.queryDatabase('DELETE FROM sessions');
  await device.restartApp();

  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await form.getButton('Log in').click();
  await form.fillCredentials(account.email, account.password);
  await form.getButton('Log in').click();

  await expect(page.getByRole('heading', { name: 'Show who you are' })).toBeVisible();
});

test('an account without a profile can be deleted', async ({ device, backend, form }) => {
  await device.openApp(await backend.createAccount());
  await form.getButton('Delete account').click();
  await form.getButton('Delete my account').click();
  await form.getButton('Delete for good').click();

  await expect(form.getButton('Sign up')).toBeVisible();
  expect(await backend.queryDatabase('SELECT FROM accounts WHERE email IS NOT NULL')).toEqual([]);
});
