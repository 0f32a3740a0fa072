import { expect } from '../support/fixtures';
import { test } from '../support/ProfileForm';

test('welcome and sign-up', async ({ page, device, form, t, capture }) => {
  await device.openApp();
  await expect(form.getButton(t('auth.signUp'))).toBeVisible();
  await capture('auth-welcome');

  await form.getButton(t('auth.signUp')).click();
  await capture('auth-sign-up');

  await form.fillCredentials('founder@example', 'ü'.repeat(37));
  await form.getButton(t('auth.signUpScreen.submit')).click();
  await expect(page.getByText(t('validation.emailInvalid'))).toBeVisible();
  await capture('auth-sign-up-errors');
});

test('log-in after a forced log-out', async ({ page, device, backend, form, t, capture }) => {
  const account = await backend.createAccount();
  await device.openApp(account);
  await form.chooseRole('startup');
  await backend.queryDatabase('DELETE FROM sessions');
  await device.restartApp();
  await expect(page.getByText(t('auth.sessionExpired'))).toBeVisible();
  await capture('auth-welcome-session-expired');

  await form.getButton(t('auth.logIn')).click();
  await form.fillCredentials(account.email, 'wrong password');
  await form.getButton(t('auth.logIn')).click();
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await capture('auth-log-in-refused');
});

test('log-in and password reset', async ({ page, device, form, t, capture }) => {
  await device.openApp();
  await form.getButton(t('auth.logIn')).click();
  await capture('auth-log-in');

  await form.getInput(t('auth.email')).fill('mara@gridwise.example');
  await form.getButton(t('auth.logInScreen.forgotPassword')).click();
  await device.goOffline();
  await form.getButton(t('form.mailCode.send')).click();
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await capture('auth-reset-offline');

  await device.goOnline();
  await form.getButton(t('form.mailCode.send')).click();
  await expect(form.getInput(t('form.mailCode.label'))).toBeVisible();
  await capture('auth-new-password');
});
