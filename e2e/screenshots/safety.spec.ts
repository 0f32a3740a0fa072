import { pressButton } from '../support/controls';
import { getTopCard } from '../support/deck';
import { test } from '../support/fixtures';

test('reporting and blocking', async ({ page, device, backend, t, capture }) => {
  await backend.createMember('Harbour Logistics Group');
  await device.openApp(await backend.createMember('Gridwise'));
  await getTopCard(page).click();
  await pressButton(page, t('detail.reportOrBlock'));
  await capture('safety-menu');

  await pressButton(page, t('safety.block.action'));
  await capture('safety-block');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('detail.reportOrBlock'));
  await pressButton(page, t('safety.report.action'));
  await pressButton(page, t('safety.report.submit'));
  await capture('safety-report-error');

  await page.getByRole('radio', { name: t('safety.reasons.spam.label') }).click();
  await capture('safety-report');
});
