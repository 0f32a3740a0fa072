import { expectTopCard, getTopCard } from './support/deck';
import { expect } from './support/fixtures';
import { createLogoFile, createPhotoFiles } from './support/images';
import { test } from './support/ProfileForm';

test('a founder signs up, goes live and sees only investors and corporates', async ({
  page,
  device,
  backend,
  form,
}) => {
  const corporate = await backend.createMember('Voltaris Energy', { industries: ['fintech'] });
  const investor = await backend.createMember('Alpenglow Ventures', { industries: ['ai_data'] });
  await backend.createMember('Gridwise', { name: 'Another Startup' });
  await device.openApp();
  await form.getButton('Sign up').click();
  await form.fillCredentials('founder@example.com', 'correct horse battery');
  await form.getButton('Create account').click();
  await form.advanceToImages();
  await form.uploadLogo(await createLogoFile('Gridwise'));
  await form.finish();

  expect(
    await backend.queryDatabase("SELECT status FROM profiles WHERE name = 'Gridwise'"),
  ).toEqual([{ status: 'live' }]);
  for (const member of [investor, corporate]) {
    await expectTopCard(page, member);
    await device.dragCard(getTopCard(page), 'left');
  }
  await expect(page.getByText('No more suggestions.')).toBeVisible();
});

test('an investor goes live with every field, and with the chosen lead photo', async ({
  page,
  device,
  backend,
  form,
}) => {
  const account = await backend.createAccount();
  await device.openApp(account);
  await form.chooseRole('investor');
  await form.fillBasics('Alpenglow Ventures');
  await form.getInput('Tagline').fill('First cheques for climate founders');
  await form.searchCity('ZÜR');
  await form.getButton('Zürich').click();
  await page.getByRole('switch', { name: 'Open to all industries' }).click();
  await form.getInput('Website').fill('Alpenglow.example.com');
  await form.goToNextStep();
  await form.fillInvestorDetails('500k', '1,5 Mio');
  await form.getInput('Thesis').fill('Hardware that lowers emissions.');
  await form.getInput('Portfolio').fill('Fourteen companies.');
  await form.selectChips('Mentoring');
  await form.goToNextStep();
  await form.uploadLogo(await createLogoFile('Alpenglow Ventures'));
  const [firstPhoto, secondPhoto] = await createPhotoFiles('Alpenglow Ventures');
  await form.uploadPhotos([firstPhoto]);
  await form.uploadPhotos([secondPhoto], 2);
  await form.getButton('Make photo 2 the lead').click();
  await form.finish();

  const uploads = await backend.queryDatabase('SELECT id FROM media ORDER BY created_at');
  const [logoUrl, firstUrl, secondUrl] = uploads.map(({ id }) => `/media/${id}`);
  expect(await account.request('GET', '/profile')).toMatchObject({
    kind: 'investor',
    status: 'live',
    name: 'Alpenglow Ventures',
    tagline: 'First cheques for climate founders',
    city: 'Zürich',
    countryCode: 'CH',
    industries: ['ai_data'],
    cooperationModels: ['mentoring'],
    website: 'https://alpenglow.example.com',
    logoUrl,
    photoUrls: [secondUrl, firstUrl],
    investor: {
      stages: ['pre_seed', 'seed'],
      ticketMinEur: 500_000,
      ticketMaxEur: 1_500_000,
      thesis: 'Hardware that lowers emissions.',
      portfolio: 'Fourteen companies.',
      isOpenToAllIndustries: true,
    },
  });
});

test('a corporate goes live with its located city, no equity and a camera logo', async ({
  page,
  device,
  backend,
  form,
}) => {
  const account = await backend.createAccount();
  await device.setLocation({ lat: 48.1603, lng: 11.5211 });
  await device.openApp(account);
  await form.chooseRole('corporate');
  await form.fillBasics('Voltaris Energy');
  await form.getButton('Locate me').click();
  await expect(page.getByText('Munich, Germany')).toBeVisible();
  await form.goToNextStep();
  await form.fillInvestorDetails('0', '0');
  await form.goToNextStep();
  await form.addImages('addLogo', [await createLogoFile('Voltaris Energy')], 'camera');
  await expect(form.getButton('Change logo')).toBeVisible();
  await form.finish();

  const profile = await account.request('GET', '/profile');
  expect(profile).toMatchObject({
    kind: 'corporate',
    city: 'Munich',
    lat: 48.14,
    lng: 11.58,
    photoUrls: [profile.logoUrl],
    investor: { ticketMinEur: 0, ticketMaxEur: 0 },
  });
});

test('a ticket minimum above the maximum blocks Next with an inline error', async ({
  page,
  device,
  backend,
  form,
}) => {
  await device.openApp(await backend.createAccount());
  await form.chooseRole('investor');
  await form.fillBasics('Alpenglow Ventures');
  await form.goToNextStep();
  await form.fillInvestorDetails('500,000', '100,000');
  await form.goToNextStep();

  await expect(page.getByText("The maximum can't be below the minimum.")).toBeVisible();
  await expect(form.getInput('Maximum in euros')).toBeFocused();
  await expect(page.getByRole('progressbar', { name: 'Step 2 of 3' })).toBeVisible();
});

test('Next scrolls to a missing choice', async ({ page, device, backend, form }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await device.openApp(await backend.createAccount());
  await form.chooseRole('startup');
  await form.fillBasics('Gridwise');
  await form.goToNextStep();
  await form.getInput('Short bio').fill('Built grid software.');
  await form.selectChips('Acquisition');
  await form.goToNextStep();

  await expect(page.getByText('Choose your stage.')).toBeInViewport();
});

test('setup resumes on its step after a restart, with everything typed', async ({
  device,
  backend,
  form,
}) => {
  const account = await backend.createAccount();
  await device.openApp(account);
  await form.advanceToImages();
  await form.uploadLogo(await createLogoFile('Gridwise'));
  await device.waitUntilStored('/media/');

  await device.restartApp();

  await expect(form.getButton('Change logo')).toBeVisible();
  await form.getButton('Back').click();
  await expect(form.getInput('Funding sought')).toHaveValue('1,500,000');
  await form.getButton('Back').click();
  await expect(form.getInput('Name')).toHaveValue('Gridwise');
  await form.goToNextStep();
  await expect(form.getInput('Full name')).toHaveValue('Mara Lindt');
  await form.goToNextStep();
  await form.finish();
});
