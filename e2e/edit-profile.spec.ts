import { expect } from './support/fixtures';
import { createPhotoFiles } from './support/images';
import { test } from './support/ProfileForm';

test('edits on several steps are saved together, and a paused profile stays paused', async ({
  page,
  device,
  backend,
  form,
}) => {
  const member = await backend.createMember('Gridwise', { status: 'paused' });
  const before = await member.request('GET', '/profile');
  await device.openApp(member);
  await form.openEditor();
  await form.openStep('images');
  await form.uploadPhotos((await createPhotoFiles('Gridwise')).slice(1, 2), 2);
  await form.openStep('details');
  await form.getInput('Funding sought').fill('2,5 Mio');
  await form.openStep('basics');
  await form.getInput('Name').fill('Gridwise Energy');
  await form.getButton('Save').click();

  await expect(form.getButton('Edit profile')).toBeVisible();
  await expect(page.getByText('Gridwise Energy').filter({ visible: true })).toBeVisible();
  expect(await member.request('GET', '/profile')).toEqual({
    ...before,
    name: 'Gridwise Energy',
    startup: { ...before.startup, fundingSoughtEur: 2_500_000 },
    photoUrls: [before.photoUrls[0], expect.stringMatching(/^\/media\//)],
    updatedAt: expect.any(Number),
  });
});

test('leaving with unsaved edits asks first, and Discard saves nothing', async ({
  device,
  backend,
  form,
}) => {
  const member = await backend.createMember('Alpenglow Ventures');
  await device.openApp(member);
  await form.openEditor();
  await form.getInput('Name').fill('Another name');
  await form.getButton('Back').click();
  await form.getButton('Discard').click();

  await form.getButton('Edit profile').click();
  await expect(form.getInput('Name')).toHaveValue('Alpenglow Ventures');
});
