import { screen } from '@testing-library/react-native';

import { createPreset } from '../../../dev/testing/createPreset';
import {
  dragSlider,
  pressControl,
  renderApp,
  renderOnboardedApp,
  runInAct,
} from '../../../dev/testing/renderApp';
import { createSchedule } from '../../../dev/testing/sampleSettings';
import { TestPhone } from '../../../dev/testing/TestPhone';

test('acceptance 1: without overlay permission, the power button opens the permission screen and the filter stays off', async () => {
  const phone = new TestPhone({ permissions: { overlay: false } });
  await renderApp(phone);
  await pressControl('button', 'Skip');

  await pressControl('button', 'Turn the filter on');

  expect(phone.services.permissions.openedScreens).toEqual(['overlay']);
  expect(phone.getStatus()).toBe('off');
});

test('acceptance 2: the power button covers the whole display at 30%, below the alpha that blocks touches', async () => {
  const phone = await renderOnboardedApp();

  await pressControl('button', 'Turn the filter on');

  expect(phone.getOverlay()).toMatchObject({
    patternUri: 'asset:///patterns/marble.png',
    alpha: expect.closeTo(0.285),
    coveredRectangles: [{ left: 0, top: 0, width: 1, height: 1 }],
  });
});

test('acceptance 3: a filter that was on at 60% is off after a restart', async () => {
  const phone = await renderOnboardedApp({ settings: { strength: { percent: 60 } } });
  await pressControl('button', 'Turn the filter on');
  screen.unmount();

  phone.rebootDevice();
  await renderApp(phone);

  expect(phone.getOverlay()).toBeNull();
  expect(screen.getByText('Off after a restart')).toBeOnTheScreen();
});

test('keeps the filter on after the screens unmount', async () => {
  const phone = await renderOnboardedApp();
  await pressControl('button', 'Turn the filter on');
  screen.unmount();
  expect(phone.getOverlay()).not.toBeNull();
});

test('says why the filter is on and until when', async () => {
  const phone = await renderOnboardedApp();
  await runInAct(() => phone.commitSettings({ schedules: [createSchedule('09:00', '18:30')] }));
  expect(screen.getByText('By schedule, until 18:30')).toBeOnTheScreen();
});

describe('pause', () => {
  test('is unavailable while off', async () => {
    await renderOnboardedApp();
    expect(screen.getByRole('button', { name: 'Pause 5 min' })).toBeDisabled();
  });

  test('shows its end', async () => {
    await renderOnboardedApp();
    await pressControl('button', 'Turn the filter on');
    await pressControl('button', 'Pause 5 min');
    expect(screen.getByText('Back on at 09:46')).toBeOnTheScreen();
  });

  test('ends on the power button', async () => {
    const phone = await renderOnboardedApp();
    await pressControl('button', 'Turn the filter on');
    await pressControl('button', 'Pause 5 min');
    await pressControl('button', 'Resume the filter');
    expect(phone.getStatus()).toBe('on');
  });
});

describe('strength', () => {
  test('is written to storage once for a drag', async () => {
    const phone = await renderOnboardedApp();
    const { writtenKeys } = phone.services.keyValueStore;
    writtenKeys.length = 0;

    await dragSlider('Strength', 0.4, 0.5, 0.6, 0.7);

    expect(writtenKeys).toEqual(['strength']);
    expect(phone.getSettings().strength.percent).toBe(70);
  });

  test('names the limit of an application overlay once it is reached', async () => {
    await renderOnboardedApp({ settings: { strength: { percent: 90 } } });
    expect(screen.getByRole('slider', { name: 'Strength' })).toHaveAccessibilityValue({
      text: '90%, Android’s limit is 83%',
    });
  });
});

describe('presets', () => {
  const settings = { presets: [createPreset('Train', 55, { patternId: 'daisy' })] };

  test('says "Custom" while no preset equals the current look', async () => {
    await renderOnboardedApp({ settings });
    expect(screen.getByText('Preset: Custom')).toBeOnTheScreen();
  });

  test('names the preset after one tap on it', async () => {
    await renderOnboardedApp({ settings });
    await pressControl('button', 'Train');
    expect(screen.getByText('Preset: Train')).toBeOnTheScreen();
  });
});
