import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { createPreset } from '../../../dev/testing/createPreset';
import {
  dragSlider,
  enterText,
  pressControl,
  renderOnboardedApp,
  runInAct,
} from '../../../dev/testing/renderApp';

const TRAIN_PRESET = createPreset('Train', 55, { patternId: 'daisy' });
const createPresets = (count) =>
  Array.from({ length: count }, (_, index) => createPreset(`Preset ${index}`));
const INITIAL_WINDOW = Dimensions.get('window');
const getPresetNames = (phone) => phone.getSettings().presets.map(({ name }) => name);

afterEach(() => runInAct(() => Dimensions.set({ window: INITIAL_WINDOW })));

async function savePresetAs(name) {
  await pressControl('button', 'Save as preset');
  enterText('Name', name);
  await pressControl('button', 'Save');
}

test('acceptance 10: tapping "Train" restores the look and strength that were saved', async () => {
  const phone = await renderOnboardedApp({}, '/appearance');
  await pressControl('radio', 'Daisy');
  await dragSlider('Strength', 0.55);
  await savePresetAs('Train');
  await pressControl('radio', 'Hearts');
  await dragSlider('Strength', 0.2);

  await pressControl('button', 'Presets');
  await pressControl('button', /^Train/);

  expect(phone.getSettings()).toMatchObject({
    strength: { percent: 55 },
    appearance: { patternId: 'daisy' },
  });
});

describe('saving', () => {
  const renderAppearanceTab = (presets = []) =>
    renderOnboardedApp({ settings: { presets } }, '/appearance');

  test('trims the name', async () => {
    const phone = await renderAppearanceTab();
    await savePresetAs('  電車 🚆 ');
    expect(getPresetNames(phone)).toEqual(['電車 🚆']);
  });

  test.each([
    ['', 'Enter a name'],
    ['x'.repeat(31), 'Use at most 30 characters'],
  ])('rejects the name "%s"', async (name, message) => {
    const phone = await renderAppearanceTab();
    await savePresetAs(name);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getPresetNames(phone)).toEqual([]);
  });

  test('replaces a preset of the same name once the user agrees', async () => {
    const phone = await renderAppearanceTab([TRAIN_PRESET]);
    await savePresetAs('Train');
    await pressControl('button', 'Replace');
    expect(phone.getSettings().presets).toMatchObject([{ name: 'Train', strength: 30 }]);
  });

  test('keeps the typed name when the pattern grid remounts on rotation', async () => {
    const portraitWindow = { width: 412, height: 915, scale: 1, fontScale: 1 };
    Dimensions.set({ window: portraitWindow });
    await renderAppearanceTab();
    await pressControl('button', 'Save as preset');
    enterText('Name', 'Train');

    await runInAct(() =>
      Dimensions.set({ window: { ...portraitWindow, width: 915, height: 412 } }),
    );

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Train');
  });

  test('lets the user close the confirmation, which covers the live preview bar', async () => {
    await renderAppearanceTab();
    await savePresetAs('Train');
    await pressControl('button', 'Close');
    expect(screen.queryByText('Saved “Train”')).toBeNull();
  });

  test('explains the limit of 200 presets', async () => {
    const phone = await renderAppearanceTab(createPresets(200));
    await savePresetAs('One more');
    expect(screen.getByText(/You have 200 presets/)).toBeOnTheScreen();
    expect(getPresetNames(phone)).toHaveLength(200);
  });
});

describe('the list', () => {
  const renderList = (presets, permissions) =>
    renderOnboardedApp({ settings: { presets }, permissions }, '/presets');

  test('has an empty state', async () => {
    await renderList([]);
    expect(screen.getByRole('heading', { name: 'No presets yet' })).toBeOnTheScreen();
  });

  test('mounts only the first rows of 200', async () => {
    await renderList(createPresets(200));
    expect(screen.getAllByText(/^Preset \d+$/).length).toBeLessThan(20);
  });

  test('applies a preset without changing the status', async () => {
    const phone = await renderList([TRAIN_PRESET]);
    await pressControl('button', /^Train/);
    expect(phone.getStatus()).toBe('off');
  });

  test('applies the rest of a preset whose brightness lock lacks its permission, and says so', async () => {
    const preset = createPreset('Night', 70, { isBrightnessLocked: true });
    const phone = await renderList([preset], { writeSettings: false });
    await pressControl('button', /^Night/);
    expect(phone.getSettings().strength.percent).toBe(70);
    expect(screen.getByText(/without its brightness lock/)).toBeOnTheScreen();
  });

  test('renames on a long press', async () => {
    const phone = await renderList([TRAIN_PRESET]);
    fireEvent(screen.getByRole('button', { name: /^Train/ }), 'longPress');
    enterText('Name', 'Tram');
    await pressControl('button', 'Save');
    expect(phone.getSettings().presets).toEqual([{ ...TRAIN_PRESET, name: 'Tram' }]);
  });

  test('deletes from the menu', async () => {
    const phone = await renderList([TRAIN_PRESET]);
    await pressControl('button', 'Options for Train');
    await pressControl('menuitem', 'Delete');
    expect(getPresetNames(phone)).toEqual([]);
  });

  test('stays open when the back action closes the menu', async () => {
    await renderOnboardedApp({ settings: { presets: [TRAIN_PRESET] } }, '/appearance');
    await pressControl('button', 'Presets');
    await pressControl('button', 'Options for Train');

    await runInAct(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('heading', { name: 'Presets' })).toBeOnTheScreen();
  });

  test('restores a deleted preset on Undo', async () => {
    const phone = await renderList([TRAIN_PRESET]);
    await pressControl('button', 'Options for Train');
    await pressControl('menuitem', 'Delete');
    await pressControl('button', 'Undo');
    expect(phone.getSettings().presets).toEqual([TRAIN_PRESET]);
  });
});
