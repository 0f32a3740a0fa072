import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect } from './support/fixtures';
import { createLogoFile, createPhotoFiles } from './support/images';
import { test as base } from './support/ProfileForm';

const test = base.extend({
  /** An account whose setup is open on the images step. */
  account: [
    async ({ device, backend, form }, use) => {
      const account = await backend.createAccount();
      await device.openApp(account);
      await form.advanceToImages();
      await use(account);
    },
    { auto: true },
  ],
});

test('a profile cannot go live without a logo', async ({ page, backend, form }) => {
  await form.getButton('Finish').click();

  await expect(page.getByText('Add a logo to go live.')).toBeVisible();
  expect(await backend.queryDatabase('SELECT FROM profiles')).toEqual([]);
});

test('a failed upload succeeds on Retry', async ({ page, device, account, form }) => {
  const [photo] = await createPhotoFiles('Gridwise');
  await form.uploadLogo(await createLogoFile('Gridwise'));
  const restoreUploads = await device.failRequests('POST /media');
  await form.uploadPhotos([photo]);
  await expect(page.getByText("One photo didn't upload. It's still on your phone.")).toBeVisible();

  await restoreUploads();
  await form.getButton('Retry uploading Photo 1').click();
  await form.finish();

  const { logoUrl, photoUrls } = await account.request('GET', '/profile');
  expect(photoUrls).toHaveLength(1);
  expect(photoUrls).not.toContain(logoUrl);
});

test('a 12-megapixel photo is compressed before its upload', async ({ stack, account, form }) => {
  const raw = { width: 4000, height: 3000, channels: 3 };
  const buffer = await sharp(randomBytes(raw.width * raw.height * 3), { raw })
    .jpeg()
    .toBuffer();
  expect(buffer.length).toBeGreaterThan(1_048_576);
  await form.uploadLogo(await createLogoFile('Gridwise'));
  await form.uploadPhotos([{ name: 'large.jpg', mimeType: 'image/jpeg', buffer }]);
  await form.finish();

  const { photoUrls } = await account.request('GET', '/profile');
  const response = await fetch(`${stack.apiUrl}${photoUrls[0]}`);
  const metadata = await sharp(await response.arrayBuffer()).metadata();
  expect(metadata).toMatchObject({ width: 1600, height: 1200 });
});

test('a file that is not an image is refused with the cause', async ({ page, form }) => {
  const file = { name: 'deck.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('%PDF-1.7') };
  await form.addImages('addPhotos', [file]);

  await expect(page.getByText("We couldn't read that image.")).toBeVisible();
});

test('a denied camera is explained, with a link to the settings', async ({
  page,
  device,
  form,
}) => {
  await device.denyPermission('camera');
  await form.getButton('Add logo').click();
  await form.getButton('Take a photo').click();

  await expect(page.getByText('Roundmate has no access to the camera.')).toBeVisible();
  await form.getButton('Open settings').click();
  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});

test('Finish asks again for a logo that the server no longer has', async ({
  page,
  backend,
  form,
}) => {
  const logo = await createLogoFile('Gridwise');
  await form.uploadLogo(logo);
  await backend.queryDatabase('DELETE FROM media');
  await form.getButton('Finish').click();

  await expect(page.getByText('We no longer have this image. Add it again.')).toBeVisible();
  await form.uploadLogo(logo);
  await form.finish();
});

test('a resumed draft asks at once for a logo that neither side has', async ({
  page,
  device,
  backend,
  form,
}) => {
  await form.uploadLogo(await createLogoFile('Gridwise'));
  await device.waitUntilStored('/media/');
  await backend.queryDatabase('DELETE FROM media');
  await device.restartApp();

  await expect(page.getByText(/Choose it again/)).toBeVisible();
  await expect(form.getButton('Add logo')).toBeVisible();
});
