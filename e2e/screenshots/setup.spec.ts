import { expect } from '../support/fixtures';
import { createLogoFile, createPhotoFiles } from '../support/images';
import { test } from '../support/ProfileForm';

test('role and basics', async ({ page, device, backend, form, t, capture }) => {
  await device.denyPermission('location');
  await device.openApp(await backend.createAccount());
  await page.getByRole('radio', { name: t('enums.kind.startup') }).click();
  await capture('setup-role');

  await form.chooseRole('startup');
  await capture('setup-basics-empty');

  await form.getButton(t('setup.city.locate')).click();
  await form.getButton(t('common.openSettings')).hover();
  await capture('setup-basics-location-denied');

  await form.searchCity('qqq');
  await capture('setup-city-no-results');

  await form.getInput(t('setup.city.search')).fill('münch');
  await capture('setup-city-results');

  await page.getByRole('button', { name: /^(Munich|München)$/ }).click();
  await form.fillBasics('Gridwise');
  await form.selectChips(t('enums.industry.enterprise_software'), t('enums.industry.fintech'));
  await form
    .getInput(t('setup.basics.tagline'))
    .fill('Forecasts that let wind farms sell every kilowatt-hour.');
  await capture('setup-basics');

  await form.goToNextStep();
  await form.fillStartupDetails();
  await form.getButton(t('setup.founders.add')).click();
  await capture('setup-startup-founders');

  await form.getInput(t('setup.startup.fundingSought')).fill('1,500k');
  await form.goToNextStep();
  await capture('setup-startup-errors');
});

test('investor', async ({ page, device, backend, form, t, capture }) => {
  await device.openApp(await backend.createAccount());
  await form.chooseRole('investor');
  await form.fillBasics('Alpenglow Ventures');
  await page.getByRole('switch').click();
  await form.getInput(t('setup.basics.website')).fill('alpenglow.example');
  await capture('setup-basics-investor');

  await form.goToNextStep();
  await form.fillInvestorDetails('500k', '100k');
  await form.goToNextStep();
  await page.getByText(t('validation.field.below_minimum')).scrollIntoViewIfNeeded();
  await capture('setup-investor-error');
});

test('images', async ({ page, device, backend, form, t, capture }) => {
  const [firstPhoto, secondPhoto, thirdPhoto] = await createPhotoFiles('Gridwise');
  await device.denyPermission('camera');
  await device.openApp(await backend.createAccount());
  await form.advanceToImages();
  await capture('setup-images-empty');

  await form.getButton(t('setup.images.addLogo')).click();
  await capture('setup-images-source');

  await form.getButton(t('setup.images.camera')).click();
  await expect(form.getButton(t('common.openSettings'))).toBeVisible();
  await capture('setup-images-denied');

  await form.uploadLogo(await createLogoFile('Gridwise'));
  await form.uploadPhotos([firstPhoto]);
  await device.failRequests('POST /media');
  await form.uploadPhotos([secondPhoto], 2);
  await device.holdRequests('POST /media');
  await form.addImages('addPhotos', [thirdPhoto]);
  await expect(page.getByRole('progressbar')).toHaveCount(2);
  await capture('setup-images-uploading');
});

test('edit profile with the longest content', async ({ device, backend, form, t, capture }) => {
  const member = await backend.createMember('Stahlwerk Rhein', {
    name: 'Stahlwerk Rhein Beteiligungsgesellschaft für Zukunft GmbH KG',
    tagline:
      'Wir suchen Pilotprojekte für wasserstoffbasierte Direktreduktion und Kreislaufwirtschaft.',
    city: 'Bad Homburg vor der Höhe',
    investor: { ticketMinEur: 100_000_000, ticketMaxEur: 1_000_000_000 },
    photoCount: 4,
  });
  await device.openApp(member);
  await form.openEditor();
  await capture('edit-profile-basics');

  await form.openStep('details');
  await capture('edit-profile-details');

  await form.openStep('images');
  await capture('edit-profile-images');

  await form.getButton(t('setup.images.removePhoto', { number: 1 })).click();
  await form.getButton(t('common.back')).click();
  await capture('edit-profile-discard');
});
