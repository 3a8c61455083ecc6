import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  dragSlider,
  pressControl,
  renderOnboardedApp,
  runInAct,
} from '../../../dev/testing/renderApp';

const renderAppearanceTab = (options) => renderOnboardedApp(options, '/appearance');

function dragDiagram(testId, translationX, translationY) {
  return runInAct(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX, translationY },
    ]),
  );
}

test('stores the chosen pattern', async () => {
  const phone = await renderAppearanceTab();
  await pressControl('radio', 'Daisy');
  expect(phone.getSettings().appearance.patternId).toBe('daisy');
});

test('says that a plain colour mostly dims', async () => {
  await renderAppearanceTab();
  expect(screen.getByRole('radio', { name: /Ink/ })).toHaveTextContent(/Mostly dims/);
});

test('labels the onlooker’s view as a simulation', async () => {
  await renderAppearanceTab();
  expect(screen.getByText('Someone nearby · Simulation')).toBeOnTheScreen();
});

test('renders no thumbnail again during a slider drag', async () => {
  const customPatterns = [{ id: 'leaves', name: 'Leaves', createdAtMs: 0 }];
  const phone = await renderAppearanceTab({ permissions: { overlay: false } });
  await runInAct(() => phone.commitSettings({ customPatterns }));
  // Each render of a custom pattern's thumbnail asks for its URI.
  const getTileUri = jest.spyOn(phone.services.patternFiles, 'getTileUri');

  await dragSlider('Strength', 0.4, 0.5, 0.6);

  expect(screen.getByRole('radio', { name: 'Leaves' })).toBeOnTheScreen();
  expect(getTileUri).not.toHaveBeenCalled();
});

test('discards the draft of a drag when the screens unmount', async () => {
  const phone = await renderAppearanceTab();
  await runInAct(() => phone.pressPowerButton(true));
  await runInAct(() => phone.runtime.settingsStore.setDraft({ strength: { percent: 80 } }));

  screen.unmount();

  expect(phone.getOverlay().alpha).toBeCloseTo(0.285);
});

describe('size and colour', () => {
  test('has zoom 100 at the middle of its logarithmic slider', async () => {
    const phone = await renderAppearanceTab({ settings: { appearance: { zoomPercent: 300 } } });
    await pressControl('tab', 'Size & colour');
    await dragSlider('Size', 0.5);
    expect(phone.getSettings().appearance.zoomPercent).toBe(100);
  });

  test('stores the chosen swatch', async () => {
    const phone = await renderAppearanceTab();
    await pressControl('tab', 'Size & colour');
    await pressControl('radio', 'Single');
    await pressControl('radio', 'Pink');
    expect(phone.getSettings().appearance).toMatchObject({
      colorMode: 'mono',
      monoColor: '#ff9eb5',
    });
  });
});

describe('area', () => {
  test('acceptance 6: a band set to 80/30 is clamped to end at 100%', async () => {
    const phone = await renderAppearanceTab();
    await pressControl('tab', 'Area');
    await pressControl('radio', 'Band');

    await dragSlider('From top', 80 / 95);
    await dragSlider('Height', (30 - 5) / 95);

    expect(phone.getSettings().appearance.band).toEqual({ topPercent: 80, heightPercent: 20 });
  });

  test('keeps the size of a band that is dragged past the bottom edge', async () => {
    const phone = await renderAppearanceTab({ settings: { appearance: { coverageArea: 'band' } } });
    await pressControl('tab', 'Area');
    await dragDiagram('region:move', 50, 500);
    expect(phone.getSettings().appearance.band).toEqual({ topPercent: 60, heightPercent: 40 });
  });

  test('stops the resize of a window at the smallest size', async () => {
    const phone = await renderAppearanceTab({
      settings: { appearance: { coverageArea: 'clearRegion' } },
    });
    await pressControl('tab', 'Area');
    await dragDiagram('region:resize', -500, -500);
    expect(phone.getSettings().appearance.clearRegion).toMatchObject({
      widthPercent: 5,
      heightPercent: 5,
    });
  });
});

describe('brightness lock', () => {
  async function requestLockWithoutPermission() {
    const phone = await renderAppearanceTab({ permissions: { writeSettings: false } });
    await pressControl('tab', 'Size & colour');
    await pressControl('switch', /Brightness lock/);
    return phone;
  }

  test('acceptance 12: with write-settings denied, the switch reverts and a notice explains it', async () => {
    const phone = await requestLockWithoutPermission();

    await runInAct(() => phone.setPermissions({ writeSettings: false }));

    expect(screen.getByRole('switch', { name: /Brightness lock/ })).not.toBeChecked();
    expect(screen.getByText(/permission to modify system settings/)).toBeOnTheScreen();
  });

  test('turns on when the user returns with the permission', async () => {
    const phone = await requestLockWithoutPermission();
    await runInAct(() => phone.setPermissions({ writeSettings: true }));
    expect(screen.getByRole('switch', { name: /Brightness lock/ })).toBeChecked();
  });
});
