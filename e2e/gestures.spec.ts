import { expect } from '@playwright/test';

import { createPreset } from '../dev/testing/createPreset';
import { test } from './SimulatorPage';

test.beforeEach(({ simulator }) => simulator.openHome());

test('a horizontal drag moves a slider', async ({ simulator }) => {
  const slider = simulator.app.getByRole('slider', { name: 'Strength' });
  await simulator.dragBy(slider, 190, 0);
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
});

test('a vertical drag does not move a slider', async ({ simulator }) => {
  await simulator.dragBy(simulator.app.getByRole('slider', { name: 'Strength' }), 0, -120);
  expect((await simulator.getSettings()).strength.percent).toBe(30);
});

test('a swipe deletes a preset', async ({ simulator }) => {
  await simulator.commitSettings({ presets: [createPreset('Train')] });
  await simulator.press('tab', 'appearance.tab');
  await simulator.press('button', 'presets.title');

  await simulator.dragBy(simulator.app.getByText('50% · Full screen'), -180, 0);

  await expect(simulator.app.getByText('No presets yet')).toBeVisible();
});

test('a drag on the diagram moves the band', async ({ simulator }) => {
  await simulator.press('tab', 'appearance.tab');
  await simulator.press('tab', 'appearance.panel.coverage');
  await simulator.press('radio', 'appearance.coverageArea.band');

  await simulator.dragBy(simulator.app.getByTestId('region-display'), 0, -100);

  expect((await simulator.getSettings()).appearance.band).toEqual({
    topPercent: 0,
    heightPercent: 40,
  });
});

test('a typed time becomes the start of a schedule', async ({ simulator, page }) => {
  await simulator.press('tab', 'automation.tab');
  await simulator.press('button', 'automation.schedules.add');
  await simulator.press('button', 'automation.editor.startTime');
  await simulator.press('button', 'automation.editor.useKeyboard');
  for (const [index, digits] of ['22', '15'].entries()) {
    await simulator.app.locator('input').nth(index).click();
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.type(digits);
  }
  await simulator.press('button', 'common.ok');
  await simulator.press('button', 'common.save');

  expect((await simulator.getSettings()).schedules).toMatchObject([{ startTime: '22:15' }]);
});
