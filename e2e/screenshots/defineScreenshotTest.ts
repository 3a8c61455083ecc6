import { createPreset } from '../../dev/testing/createPreset';
import { test } from '../SimulatorPage';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DURATION_MS = 700;
const HIDE_DEV_TOOLS_CSS =
  '.panel, .__expo_fast_refresh, #error-toast, #error-overlay { display: none !important }';
const HIDE_OVERLAY_CSS = '[data-testid="overlay"] { display: none }';
const VARIANTS = [
  { name: 'light', language: 'en', colorScheme: 'light', viewport: { width: 412, height: 915 } },
  { name: 'dark', language: 'en', colorScheme: 'dark', viewport: { width: 412, height: 915 } },
  { name: 'small-de', language: 'de', colorScheme: 'light', viewport: { width: 320, height: 640 } },
];

export const SAMPLE_PRESETS = [
  createPreset('Train', 45, {}),
  createPreset('Café', 30, { patternId: 'daisy', coverageArea: 'bottom' }),
  createPreset('Office', 55, { patternId: 'houndstooth', coverageArea: 'clearRegion' }),
];

export const SAMPLE_SCHEDULES = [
  { id: 'a', weekdays: [1, 2, 3, 4, 5], startTime: '07:30', endTime: '10:00', isEnabled: true },
  { id: 'b', weekdays: [5, 6], startTime: '22:00', endTime: '06:00', isEnabled: false },
];

/** Runs `runScenario` in each variant. Its `captureScreen(name)` writes one screenshot of the display. */
export function defineScreenshotTest(title, runScenario) {
  for (const { name: variantName, language, colorScheme, viewport } of VARIANTS) {
    test.describe(variantName, () => {
      // Playwright does not click a button that keeps moving, as the confirmation's buttons do.
      test.use({ colorScheme, viewport, contextOptions: { reducedMotion: 'reduce' } });
      test(title, async ({ simulator, page }) => {
        await page.evaluate(() => (window.phone.isClockRunning = false));
        await simulator.callPhone('setLocale', { languageTags: [language] });

        async function captureScreen(name, { isOverlayShown = false, isScrolled = false } = {}) {
          await page.mouse.move(0, 0);
          if (isScrolled) await scrollToEnd(simulator);
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${variantName}/${title}-${name}.png`,
            style: HIDE_DEV_TOOLS_CSS + (isOverlayShown ? '' : HIDE_OVERLAY_CSS),
          });
        }
        await runScenario(simulator, captureScreen);
      });
    });
  }
}

function scrollToEnd(simulator) {
  return simulator.app.locator('body').evaluate((body) => {
    for (const element of body.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}
