import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openMe } from '../support/me';

for (const [name, email] of [
  ['verify-email', 'lena@gridwise.example'],
  ['verify-email-other-domain', 'lena@mail.example'],
]) {
  test(`e-mail verification of ${email}`, async ({ page, device, backend, t, capture }) => {
    await openMe(device, await backend.createMember('Gridwise', { email }), t);
    await pressButton(page, t('me.verifyEmail.action'));
    await capture(name);

    await pressButton(page, t('form.mailCode.send'));
    const { code } = await backend.takeMail(email);
    await page.getByRole('textbox', { name: t('form.mailCode.label'), exact: true }).fill(code);
    await capture(`${name}-code`);

    await pressButton(page, t('me.verifyEmail.submit'));
    await expect(page.getByText(t('me.verifyEmail.verifiedMessage', { email }))).toBeVisible();
    await capture(`${name}-done`);
  });
}

test('Change password', async ({ page, device, backend, t, capture }) => {
  await openMe(device, await backend.createMember('Gridwise'), t);
  await pressButton(page, t('me.changePassword.action'));
  await capture('change-password');

  await page.getByLabel(t('me.changePassword.current')).fill('not the password');
  await page.getByLabel(t('me.changePassword.new')).fill('a longer secret');
  await pressButton(page, t('me.changePassword.submit'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('change-password-error');
});

test('Delete account', async ({ page, device, backend, t, capture }) => {
  await openMe(device, await backend.createMember('Gridwise'), t);
  await pressButton(page, t('me.deleteAccount.action'));
  await capture('delete-account');

  await pressButton(page, t('me.deleteAccount.submit'));
  await capture('delete-account-confirmation');
});

test('legal texts and credits', async ({ page, device, backend, t, capture }) => {
  await openMe(device, await backend.createMember('Gridwise'), t);
  await pressButton(page, t('legal.terms.title'));
  await capture('terms');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('legal.privacy.title'));
  await capture('privacy');
  await page.getByRole('button', { name: t('legal.contactSupport') }).scrollIntoViewIfNeeded();
  await capture('privacy-end');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('me.credits.title'));
  await capture('credits');
});

test('wrong verification code', async ({ page, device, backend, t, capture }) => {
  const member = await backend.createMember('Gridwise');
  await openMe(device, member, t);
  await pressButton(page, t('me.verifyEmail.action'));
  await pressButton(page, t('form.mailCode.send'));
  const { code } = await backend.takeMail(member.email);
  const wrongCode = code === '123456' ? '654321' : '123456';
  await page.getByRole('textbox', { name: t('form.mailCode.label'), exact: true }).fill(wrongCode);
  await pressButton(page, t('me.verifyEmail.submit'));
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await capture('verify-email-wrong-code');
});
