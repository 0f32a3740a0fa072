import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const QUIET_PERIOD_MS = 400;

/** Reanimated animates by writing styles, so an unchanged DOM means that its animations ended. */
async function waitForStableDom(page: Page): Promise<void> {
  let previousHtml = '';
  await expect
    .poll(
      async () => {
        const html = await page.evaluate(() => {
          const body = document.body.cloneNode(true) as HTMLElement;
          // Skeletons and spinners never stop.
          body.querySelectorAll('[role=progressbar]').forEach(element => element.remove());
          return body.innerHTML;
        });
        const isUnchanged = html === previousHtml;
        previousHtml = html;
        return isUnchanged;
      },
      { message: 'The DOM keeps changing', intervals: [QUIET_PERIOD_MS] },
    )
    .toBe(true);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // react-native-web removes the role of a Modal that lies under another one, and keeps aria-modal.
  const coveredModals = '[aria-modal]:not([role])';
  const axe = new AxeBuilder({ page }).exclude(coveredModals).setLegacyMode();
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Writes a screenshot once images and animations are complete, and checks the page with axe. */
export async function captureScreenshot(page: Page, path: string): Promise<void> {
  // The image elements of react-native-web appear once their source starts loading.
  await waitForStableDom(page);
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  await page.screenshot({ path, animations: 'disabled' });
  expect.soft(await findSeriousViolations(page), `axe violations in ${path}`).toEqual([]);
}
