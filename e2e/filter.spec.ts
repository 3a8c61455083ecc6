import { expect } from '@playwright/test';

import { test } from './SimulatorPage';

test('acceptance 2: a new user grants the permission, turns the filter on at 30%, and clicks reach the app beneath', async ({
  simulator,
  page,
}) => {
  await simulator.press('button', 'onboarding.grant');
  await page.getByRole('button', { name: 'Allow and return' }).click();
  await simulator.press('button', 'onboarding.next');
  await simulator.press('button', 'onboarding.start');
  await simulator.press('button', 'home.powerButton.off');
  await page.getByRole('button', { name: 'Allow and return' }).click();

  await page.getByRole('button', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'Send a reply' }).click();

  await expect(simulator.overlay).toHaveCSS('opacity', '0.285');
  await expect(page.getByText('On my way')).toBeVisible();
});

test.describe('with the floating button', () => {
  test.beforeEach(async ({ simulator }) => {
    await simulator.openHome();
    await simulator.commitSettings({
      strength: { percent: 60 },
      floatingButton: { isEnabled: true },
    });
    await simulator.page.getByRole('button', { name: 'Floating button' }).click();
  });

  test('acceptance 4: holding it fades the pattern, and releasing it restores 60%', async ({
    simulator,
    page,
  }) => {
    await page.mouse.down();
    await expect(simulator.overlay).toHaveCSS('opacity', '0');
    await page.mouse.up();
    await expect(simulator.overlay).toHaveCSS('opacity', '0.57');
  });

  test('a drag stores its position', async ({ simulator, page }) => {
    await simulator.dragBy(page.getByRole('button', { name: 'Floating button' }), -400, 0);
    expect((await simulator.getSettings()).floatingButton.xFraction).toBe(0);
  });
});

test('a tile tap on a dead process draws the pattern, and the restarted app agrees', async ({
  simulator,
  page,
}) => {
  await simulator.openHome();
  await page.getByRole('button', { name: 'Kill process' }).click();

  await page.getByRole('button', { name: 'Tile: Off' }).click();

  await expect(simulator.overlay).toBeVisible();
  await expect(simulator.app.getByText('Turned on by you')).toBeVisible({ timeout: 60_000 });
});

test('the notification pauses the filter', async ({ simulator, page }) => {
  await simulator.openHome();
  await page.getByRole('button', { name: 'Widget: Off' }).click();
  await page.getByRole('button', { name: 'Pause', exact: true }).click();
  await expect(simulator.overlay).toBeHidden();
  await expect(page.getByRole('button', { name: 'Tile: Paused' })).toBeVisible();
});

test('the reading handle drags the clear region over another app', async ({ simulator, page }) => {
  await simulator.openHome();
  await simulator.commitSettings({ appearance: { coverageArea: 'clearRegion' } });
  await page.getByRole('button', { name: 'Tile: Off' }).click();
  await page.getByRole('button', { name: 'Chat' }).click();

  await simulator.dragBy(page.getByRole('button', { name: 'Move the peek window' }), 0, -480);

  expect((await simulator.getSettings()).appearance.clearRegion).toMatchObject({
    topPercent: 0,
    heightPercent: 20,
  });
});
