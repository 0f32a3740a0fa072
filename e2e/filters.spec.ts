import { expectTopCard, getTopCard } from './support/deck';
import { expect, test } from './support/fixtures';

const MUNICH = { city: 'Munich', countryCode: 'DE', lat: 48.137, lng: 11.575 };
const FREISING_32_KM = { city: 'Freising', countryCode: 'DE', lat: 48.403, lng: 11.749 };
const ULM_120_KM = { city: 'Ulm', countryCode: 'DE', lat: 48.398, lng: 9.992 };
const VIENNA = { city: 'Vienna', countryCode: 'AT', lat: 48.208, lng: 16.372 };

/** Opens Filters for a startup whose best suggestion is `omitted`, followed by `expected`. */
async function openFilters({ page, device, backend }, expectedOverrides, startupOverrides = {}) {
  const startup = await backend.createMember('Gridwise', { ...MUNICH, ...startupOverrides });
  const omitted = await backend.createMember('Alpenglow Ventures', ULM_120_KM);
  const expected = await backend.createMember('Quartz Angels', {
    industries: ['fintech'],
    ...expectedOverrides,
  });
  await device.openApp(startup);
  await expectTopCard(page, omitted);
  await page.getByRole('button', { name: 'Filters' }).click();
  return { startup, omitted, expected };
}

async function expectOnlyCard({ page, device }, member) {
  await expectTopCard(page, member);
  await device.dragCard(getTopCard(page), 'left');
  await expect(page.getByText('No more suggestions.')).toBeVisible();
}

test('a radius of 50 km omits a profile 120 km away', async ({ page, device, backend }) => {
  const { expected } = await openFilters({ page, device, backend }, FREISING_32_KM);

  await page.getByRole('radio', { name: '50 km', exact: true }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expectOnlyCard({ page, device }, expected);
});

test('the radius is disabled without a city', async ({ page, device, backend }) => {
  const noCity = { city: null, countryCode: null, lat: null, lng: null };
  await openFilters({ page, device, backend }, {}, noCity);

  await expect(page.getByText('Set your city to use radius')).toBeVisible();
  await expect(page.getByRole('radio', { name: '50 km', exact: true })).toBeDisabled();
});

test('a keyword ignores letter case and accents', async ({ page, device, backend }) => {
  const investor = { portfolio: 'Café Solaire and nine others' };
  const { expected } = await openFilters({ page, device, backend }, { investor });

  await page.getByRole('textbox', { name: 'Keyword' }).fill(' CAFE solaire ');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expectOnlyCard({ page, device }, expected);
});

test('a country omits profiles from other countries', async ({ page, device, backend }) => {
  const { expected } = await openFilters({ page, device, backend }, VIENNA);

  await page.getByRole('textbox', { name: 'Search countries' }).fill('austri');
  await page.getByRole('checkbox', { name: 'Austria' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expectOnlyCard({ page, device }, expected);
});

test('an investor open to all industries passes any industry filter', async ({
  page,
  device,
  backend,
}) => {
  const investor = { isOpenToAllIndustries: true };
  const { expected } = await openFilters({ page, device, backend }, { investor });

  await page.getByRole('button', { name: 'Show all' }).click();
  await page.getByRole('checkbox', { name: 'Web3' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(getTopCard(page).getByText('Open to all industries')).toBeVisible();
  await expectOnlyCard({ page, device }, expected);
});

test('an amount filter accepts an abbreviated amount', async ({ page, device, backend }) => {
  const investor = { ticketMinEur: 20_000_000, ticketMaxEur: 50_000_000 };
  const { expected } = await openFilters({ page, device, backend }, { investor });

  await page.getByRole('textbox', { name: /minimum/i }).fill('25M');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expectOnlyCard({ page, device }, expected);
});

test('Reset clears the stored filter', async ({ page, device, backend }) => {
  const { omitted, expected } = await openFilters({ page, device, backend }, FREISING_32_KM);
  await page.getByRole('radio', { name: '50 km', exact: true }).click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await expectTopCard(page, expected);

  await page.getByRole('button', { name: 'Filters, 1 active' }).click();
  await page.getByRole('button', { name: 'Reset' }).click();

  await expectTopCard(page, omitted);
});
