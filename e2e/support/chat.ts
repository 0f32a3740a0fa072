import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n';

const english = i18n.getFixedT('en');

export function getMatchesTab(page: Page): Locator {
  return page.getByRole('tab', { name: /^Matches/ });
}

/** The row or the "New matches" tile of the partner called `name`. */
export function getMatchButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}(,|$)`) });
}

export function getComposer(page: Page, t: TFunction = english): Locator {
  return page.getByRole('textbox', { name: t('chat.message'), exact: true });
}

/** The bubble with `text`. The row below the chat can have the same text as its preview. */
export function getBubble(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openChat(page: Page, name: string): Promise<void> {
  await getMatchesTab(page).click();
  await getMatchButton(page, name).click();
}

export async function sendMessage(page: Page, text: string, t: TFunction = english): Promise<void> {
  await getComposer(page, t).fill(text);
  await page.getByRole('button', { name: t('chat.send'), exact: true }).click();
}
