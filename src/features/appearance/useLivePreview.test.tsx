import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { pressControl, renderOnboardedApp, runInAct } from '../../../dev/testing/renderApp';

async function startLivePreview(options) {
  const phone = await renderOnboardedApp(options, '/appearance');
  await pressControl('radio', 'Daisy');
  return phone;
}

test('draws nothing before the first edit', async () => {
  const phone = await renderOnboardedApp({}, '/appearance');
  expect(phone.getOverlay()).toBeNull();
});

test('shows the real overlay on the first edit and leaves the status off', async () => {
  const phone = await startLivePreview();
  expect(phone.getOverlay().patternUri).toBe('asset:///patterns/daisy.png');
  expect(phone.getToggleControl().status).toBe('off');
});

test('does not start without overlay permission', async () => {
  await startLivePreview({ permissions: { overlay: false } });
  expect(screen.queryByText('Live preview')).toBeNull();
});

test('stays stopped through further edits', async () => {
  const phone = await startLivePreview();
  await pressControl('button', 'Stop');
  await pressControl('radio', 'Hearts');
  expect(phone.getOverlay()).toBeNull();
});

test('turns the filter on with "Keep on"', async () => {
  const phone = await startLivePreview();
  await pressControl('button', 'Keep on');
  expect(phone.getStatus()).toBe('on');
});

test('ends when the tab loses focus', async () => {
  const phone = await startLivePreview();
  await pressControl('tab', 'Home');
  expect(phone.getOverlay()).toBeNull();
});

test('ends when the app leaves the foreground', async () => {
  AppState.addEventListener.mockClear();
  const phone = await startLivePreview();
  await runInAct(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });
  expect(phone.getOverlay()).toBeNull();
});

test('ends when the activity is destroyed', async () => {
  const phone = await startLivePreview();
  screen.unmount();
  expect(phone.getOverlay()).toBeNull();
});

describe('while the filter is on', () => {
  async function showSimulation() {
    const phone = await renderOnboardedApp({}, '/appearance');
    await runInAct(() => phone.pressPowerButton(true));
    await pressControl('button', 'Tap to compare');
    return phone;
  }

  test('withholds the real overlay from the simulation', async () => {
    expect((await showSimulation()).getOverlay()).toBeNull();
  });

  test('draws the real overlay again when the tab loses focus', async () => {
    const phone = await showSimulation();
    await pressControl('tab', 'Home');
    expect(phone.getOverlay()).not.toBeNull();
  });
});
