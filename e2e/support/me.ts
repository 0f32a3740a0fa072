import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { pressButton } from './controls';
import type { Device } from './Device';
import type { Member } from './Member';

export async function openMe(device: Device, member: Member, t: TFunction): Promise<void> {
  await device.openApp(member);
  await device.page.getByRole('tab', { name: t('tabs.Me'), exact: true }).click();
}

export async function submitJoinCode(page: Page, code: string, t: TFunction): Promise<void> {
  await page.getByRole('textbox', { name: t('me.communities.joinLabel') }).fill(code);
  await pressButton(page, t('me.communities.join'));
}

/** Makes the five wrong attempts after which the server blocks joining. */
export async function exhaustJoinAttempts(member: Member): Promise<void> {
  await Promise.allSettled(Array.from({ length: 5 }, () => member.joinCommunity('WRONG1')));
}
