import { screen } from '@testing-library/react-native';

import { SAMPLE_IMAGE_URI } from '../../../dev/fakes/FakeImageServices';
import { createPreset } from '../../../dev/testing/createPreset';
import {
  enterText,
  pressControl,
  renderOnboardedApp,
  runInAct,
} from '../../../dev/testing/renderApp';

async function pickImage(result = { outcome: 'picked', uri: SAMPLE_IMAGE_URI }) {
  const phone = await renderOnboardedApp({}, '/appearance');
  phone.services.imagePicker.nextResult = result;
  await pressControl('button', 'From picture');
  return phone;
}

async function savePattern(name) {
  const phone = await pickImage();
  enterText('Name', name);
  await pressControl('button', 'Save pattern');
  return phone;
}

test('selects a saved pattern in the grid', async () => {
  await savePattern('  Leaves ');
  expect(screen.getByRole('radio', { name: 'Leaves' })).toBeChecked();
});

test('keeps the tile as the only copy of the picture', async () => {
  const { services } = await savePattern('Leaves');
  expect([...services.patternFiles.imageUris.values()]).toEqual([SAMPLE_IMAGE_URI]);
  expect(services.imagePicker.hasTemporaryFiles).toBe(false);
});

test('returns to the grid unchanged after a cancelled pick', async () => {
  const phone = await pickImage({ outcome: 'cancelled' });
  expect(screen.getByRole('radio', { name: 'Marble' })).toBeChecked();
  expect(phone.getSettings().customPatterns).toEqual([]);
});

test('names the cause of an unreadable picture', async () => {
  await pickImage({ outcome: 'failed', cause: 'unreadable' });
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

test('names a full disk and adds no pattern', async () => {
  const phone = await pickImage();
  phone.services.patternFiles.saveFailureCause = 'diskFull';
  await pressControl('button', 'Save pattern');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(phone.getSettings().customPatterns).toEqual([]);
});

test('does not save a pattern without a name', async () => {
  const phone = await savePattern(' ');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(phone.getSettings().customPatterns).toEqual([]);
});

test('deletes the temporary copy of a discarded picture', async () => {
  const phone = await pickImage();
  await pressControl('button', 'Back');
  await pressControl('button', 'Discard');
  expect(phone.services.imagePicker.hasTemporaryFiles).toBe(false);
});

test('explains the limit of 100 patterns', async () => {
  const phone = await renderOnboardedApp({}, '/appearance');
  const customPatterns = Array.from({ length: 100 }, (_, index) => ({
    id: `pattern-${index}`,
    name: `Pattern ${index}`,
    createdAtMs: index,
  }));
  await runInAct(() => phone.commitSettings({ customPatterns }));
  await pressControl('button', 'From picture');
  expect(screen.getByText(/100 patterns of your own/)).toBeOnTheScreen();
});

describe('deleting a pattern', () => {
  async function deleteUsedPattern() {
    const phone = await savePattern('Leaves');
    const { appearance } = phone.getSettings();
    await runInAct(() => phone.commitSettings({ presets: [createPreset('Park', 40, appearance)] }));
    await pressControl('button', 'Delete Leaves');
    await pressControl('button', 'Delete');
    return phone;
  }

  test('makes the current look and its presets fall back to the first built-in', async () => {
    const { appearance, presets } = (await deleteUsedPattern()).getSettings();
    expect([appearance.patternId, presets[0].appearance.patternId]).toEqual(['marble', 'marble']);
  });

  test('deletes its file', async () => {
    expect((await deleteUsedPattern()).services.patternFiles.imageUris.size).toBe(0);
  });
});

test('falls back to the first built-in when the file of a pattern is gone', async () => {
  const settings = {
    customPatterns: [{ id: 'leaves', name: 'Leaves', createdAtMs: 0 }],
    appearance: { patternId: 'leaves' },
  };
  await renderOnboardedApp({ settings }, '/appearance');
  expect(screen.getByRole('radio', { name: 'Marble' })).toBeChecked();
});
