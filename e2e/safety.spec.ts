import { pressButton } from './support/controls';
import { createRankedMembers, expectTopCard, getTopCard, listSuggestedNames } from './support/deck';
import { expect, test } from './support/fixtures';

test('a report from Profile detail is stored and hides the profile', async ({
  page,
  device,
  backend,
  t,
}) => {
  const { startup, first, second } = await createRankedMembers(backend);
  await device.openApp(startup);

  await getTopCard(page).click();
  await pressButton(page, t('detail.reportOrBlock'));
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Fake profile' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('This fund closed last year.');
  await pressButton(page, 'Send report');

  await expectTopCard(page, second);
  await expect
    .poll(() => backend.queryDatabase('SELECT target_id, reason, note FROM reports'))
    .toEqual([{ target_id: first.id, reason: 'fake', note: 'This fund closed last year.' }]);
});

test('a block from Profile detail hides both members from each other', async ({
  page,
  device,
  backend,
  t,
}) => {
  const { startup, first, second } = await createRankedMembers(backend);
  await device.openApp(startup);

  await getTopCard(page).click();
  await pressButton(page, t('detail.reportOrBlock'));
  await pressButton(page, 'Block');
  await expect(page.getByRole('heading', { name: `Block ${first.name}?` })).toBeVisible();
  await pressButton(page, 'Block');

  await expectTopCard(page, second);
  await expect.poll(() => listSuggestedNames(first)).toEqual([]);
});
