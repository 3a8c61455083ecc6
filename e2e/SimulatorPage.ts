import { expect, test as baseTest } from '@playwright/test';

const FIRST_BUNDLE_TIMEOUT_MS = 150_000;

/** Drives the simulator: the phone in the page, and the app in its iframe. */
class SimulatorPage {
  constructor(page) {
    this.page = page;
    this.app = page.frameLocator('iframe');
    this.overlay = page.getByTestId('overlay');
  }

  async load() {
    await this.page.goto('/', { timeout: FIRST_BUNDLE_TIMEOUT_MS });
    await expect(this.app.getByRole('button', { name: 'Skip' })).toBeVisible({
      timeout: FIRST_BUNDLE_TIMEOUT_MS,
    });
  }

  /** Calls a method of the simulated phone. */
  callPhone(method, ...methodArguments) {
    return this.page.evaluate(
      ([name, values]) => window.phone[name](...values),
      [method, methodArguments],
    );
  }

  /** Sets fields of one fake service. */
  configureService(name, fields) {
    return this.page.evaluate(
      ([serviceName, values]) => void Object.assign(window.phone.services[serviceName], values),
      [name, fields],
    );
  }

  /** Runs in the iframe, so that the stored objects have the app's own prototypes. */
  commitSettings(change) {
    return this.app
      .locator('body')
      .evaluate((_, value) => window.parent.phone.runtime.settingsStore.commit(value), change);
  }

  getSettings() {
    return this.page.evaluate(() => window.phone.runtime.settingsStore.getState().committed);
  }

  translate(key, values) {
    return this.page.evaluate(
      ([name, options]) => window.phone.runtime.i18n.t(name, options),
      [key, values],
    );
  }

  /** Clicks the topmost control whose name starts with the translated message. */
  async press(role, key, values) {
    const name = (await this.translate(key, values)).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    await this.app
      .getByRole(role, { name: new RegExp(`^${name.replace(/\s/g, '\\s')}`) })
      .last()
      .click();
  }

  /** Skips onboarding, with the overlay and notification permissions granted. */
  async openHome() {
    await this.callPhone('setPermissions', { overlay: true, notifications: true });
    await this.commitSettings({
      preferences: { isOnboarded: true },
      hints: { isTileOfferDismissed: true },
    });
  }

  async dragBy(locator, xOffset, yOffset) {
    await locator.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.move(x + width / 2, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + xOffset, y + height / 2 + yOffset, { steps: 12 });
    await this.page.mouse.up();
  }
}

export const test = baseTest.extend({
  simulator: async ({ page }, runTest) => {
    const simulator = new SimulatorPage(page);
    await simulator.load();
    await runTest(simulator);
  },
});
