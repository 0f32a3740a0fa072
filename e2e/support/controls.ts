import type { Page } from '@playwright/test';

/** Presses the button `name`, in the open dialog or sheet if there is one. */
export async function pressButton(page: Page, name: string): Promise<void> {
  // A modal is the last element of the document.
  await page.getByRole('button', { name, exact: true }).last().click();
}
