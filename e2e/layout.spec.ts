import { expect } from '@playwright/test';

import { createSchedule } from '../dev/testing/sampleSettings';
import { test } from './SimulatorPage';

const FULLY_VISIBLE = { ratio: 1 };

test.describe('at 320×640', () => {
  test.use({ viewport: { width: 320, height: 640 } });
  test.beforeEach(({ simulator }) => simulator.openHome());

  for (const language of ['fr', 'ja']) {
    test(`the title of Home takes one line in ${language}`, async ({ simulator }) => {
      await simulator.commitSettings({ preferences: { language } });
      const name = await simulator.translate('common.appName');
      const { height } = await simulator.app.getByRole('heading', { name }).boundingBox();
      expect(height).toBeLessThan(40);
    });
  }

  test('the battery hint shows its button under a long list', async ({ simulator }) => {
    await simulator.commitSettings({ schedules: [createSchedule('08:00', '09:00')] });
    await simulator.press('tab', 'automation.tab');
    const button = simulator.app.getByRole('button', { name: 'Battery settings' });
    await expect(button).toBeInViewport(FULLY_VISIBLE);
  });

  test('the Japanese answer to the strength confirmation is not truncated', async ({
    simulator,
  }) => {
    await simulator.callPhone('setDeviceState', { isAccessibilityServiceConnected: true });
    await simulator.callPhone('tapToggleControl', 'widget');
    await simulator.commitSettings({
      preferences: { language: 'ja' },
      controls: { isAccessibilityOverlayEnabled: true },
      strength: { percent: 90 },
    });
    const label = simulator.app.getByText('いいえ');
    expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  });
});

test.describe('at 360×780', () => {
  test.use({ viewport: { width: 360, height: 780 } });

  test('the last weekday does not wrap alone', async ({ simulator }) => {
    await simulator.openHome();
    await simulator.press('tab', 'automation.tab');
    await simulator.press('button', 'automation.schedules.add');
    const chips = simulator.app.getByRole('checkbox');
    expect((await chips.nth(5).boundingBox()).y).toBe((await chips.nth(6).boundingBox()).y);
  });
});

test.describe('in landscape', () => {
  test.use({ viewport: { width: 800, height: 360 } });
  test.beforeEach(({ simulator }) =>
    simulator.page.addStyleTag({
      content: '.display { position: fixed; inset: 0; width: 100vw; height: 100vh; border: 0 }',
    }),
  );

  test('onboarding shows the text of its card', async ({ simulator }) => {
    await expect(simulator.app.getByText(/The filter lays a pattern/)).toBeInViewport(
      FULLY_VISIBLE,
    );
  });

  test('Home shows the status and its cause', async ({ simulator }) => {
    await simulator.openHome();
    const cause = simulator.app.getByText('Your screen is in plain view');
    await expect(cause).toBeInViewport(FULLY_VISIBLE);
  });

  test('the time picker opens with its text fields', async ({ simulator }) => {
    await simulator.openHome();
    await simulator.press('tab', 'automation.tab');
    await simulator.press('button', 'automation.schedules.add');
    await simulator.press('button', 'automation.editor.startTime');
    await expect(simulator.app.getByLabel('Hour')).toBeInViewport(FULLY_VISIBLE);
  });

  test('the steps to add the widget start in view', async ({ simulator }) => {
    await simulator.openHome();
    await simulator.configureService('overlay', { placementResult: 'unsupported' });
    await simulator.press('tab', 'controls.tab');
    await simulator.press('button', 'controls.widget.stepsTitle');
    await expect(simulator.app.getByText(/Touch and hold/)).toBeInViewport(FULLY_VISIBLE);
  });
});
