import { TEST_LOGINS } from '../dev/seed/testLogins';
import { expect, test } from './support/fixtures';

test('a desktop window shows the app in a phone-sized frame', async ({ device, page, stack }) => {
  await device.page.setViewportSize({ width: 1280, height: 900 });

  await page.goto(stack.previewUrl);

  const frame = page.getByTitle('Roundmate');
  await expect(frame.contentFrame().getByRole('button', { name: 'Sign up' })).toBeVisible();
  expect(await frame.boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test('a phone-sized window shows the app without a frame', async ({ device, page, stack }) => {
  await device.page.goto(stack.previewUrl);

  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});

for (const { kind, name, email } of TEST_LOGINS) {
  test(`one tap logs in as the test ${kind}`, async ({ backend, device, page }) => {
    await backend.createMember(name, { email });
    await device.openApp();

    await page.getByRole('button', { name: `Test ${kind}` }).click();

    await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  });
}
