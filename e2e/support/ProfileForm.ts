import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { ProfileKind } from '../../src/api/generated/schema';
import type { Device, ImageFile } from './Device';
import { test as base } from './fixtures';

/** Drives the sign-in screens and the profile form, in the language of `t`. */
export class ProfileForm {
  private readonly page: Page;

  constructor(
    private readonly device: Device,
    private readonly t: TFunction,
  ) {
    this.page = device.page;
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getInput(name: string): Locator {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  }

  async selectChips(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.page.getByRole('checkbox', { name, exact: true }).click();
    }
  }

  async fillCredentials(email: string, password: string): Promise<void> {
    await this.getInput(this.t('auth.email')).fill(email);
    await this.getInput(this.t('auth.password')).fill(password);
  }

  async chooseRole(kind: ProfileKind): Promise<void> {
    await this.page.getByRole('radio', { name: this.t(`enums.kind.${kind}`) }).click();
    await this.getButton(this.t('common.continue')).click();
  }

  async searchCity(query: string): Promise<void> {
    await this.page.getByRole('button', { name: `${this.t('setup.city.label')}:` }).click();
    await this.getInput(this.t('setup.city.search')).fill(query);
  }

  /** Fills in the required fields of the first step. */
  async fillBasics(name: string): Promise<void> {
    await this.getInput(this.t('setup.basics.name')).fill(name);
    await this.selectChips(this.t('enums.industry.ai_data'));
  }

  /** Fills in the required details of a startup. */
  async fillStartupDetails(): Promise<void> {
    await this.selectChips(this.t('enums.stage.seed'));
    await this.getInput(this.t('setup.startup.fundingSought')).fill('1.5M');
    await this.getInput(this.t('setup.founders.name')).fill('Mara Lindt');
    await this.getInput(this.t('setup.founders.role')).fill('CEO');
  }

  /** Fills in the required details of an investor or a corporate. */
  async fillInvestorDetails(minimum: string, maximum: string): Promise<void> {
    await this.selectChips(this.t('enums.stage.pre_seed'), this.t('enums.stage.seed'));
    await this.getInput(this.t('form.minimumLabel')).fill(minimum);
    await this.getInput(this.t('form.maximumLabel')).fill(maximum);
  }

  goToNextStep(): Promise<void> {
    return this.getButton(this.t('setup.next')).click();
  }

  /** Goes from Role choice to the last step, as the startup Gridwise. */
  async advanceToImages(): Promise<void> {
    await this.chooseRole('startup');
    await this.fillBasics('Gridwise');
    await this.goToNextStep();
    await this.fillStartupDetails();
    await this.goToNextStep();
  }

  async addImages(
    action: 'addLogo' | 'addPhotos',
    files: ImageFile[],
    source: 'gallery' | 'camera' = 'gallery',
  ): Promise<void> {
    await this.getButton(this.t(`setup.images.${action}`)).click();
    await this.device.pickImages(this.getButton(this.t(`setup.images.${source}`)), files);
  }

  /** Adds a logo, and waits for its upload. */
  async uploadLogo(file: ImageFile): Promise<void> {
    await this.addImages('addLogo', [file]);
    await expect(this.getButton(this.t('setup.images.changeLogo'))).toBeVisible();
    await this.waitForUploads();
  }

  /** Adds photos up to `totalCount`, and waits until their uploads have succeeded or failed. */
  async uploadPhotos(files: ImageFile[], totalCount = files.length): Promise<void> {
    await this.addImages('addPhotos', files);
    const removeLabel = this.t('setup.images.removePhoto', { number: totalCount });
    await expect(this.getButton(removeLabel)).toBeVisible();
    await this.waitForUploads();
  }

  async finish(): Promise<void> {
    await this.getButton(this.t('setup.finish')).click();
    await expect(this.getButton(this.t('discover.filters'))).toBeVisible();
  }

  /** Opens Edit profile from any tab. */
  async openEditor(): Promise<void> {
    await this.page.getByRole('tab', { name: this.t('tabs.Me'), exact: true }).click();
    await this.getButton(this.t('setup.edit.title')).click();
  }

  openStep(step: 'basics' | 'details' | 'images'): Promise<void> {
    return this.page.getByRole('radio', { name: this.t(`setup.steps.${step}`) }).click();
  }

  private waitForUploads(): Promise<void> {
    return expect(this.getButton(this.t('setup.images.uploading'))).toBeHidden();
  }
}

export const test = base.extend<{ form: ProfileForm }>({
  form: ({ device, t }, use) => use(new ProfileForm(device, t)),
});
