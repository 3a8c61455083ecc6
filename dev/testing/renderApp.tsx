import { act, fireEvent, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppProviders } from '../../src/components/context/AppProviders';
import { ICON_FONT } from '../../src/components/Icon';
import { TestPhone, type TestPhoneOptions } from './TestPhone';

const SLIDER_WIDTH = 1000;

/** For a user who has finished onboarding and answered the offer of the tile. */
export async function renderOnboardedApp(
  options: TestPhoneOptions = {},
  initialUrl = '/',
): Promise<TestPhone> {
  const { settings } = options;
  const phone = new TestPhone({
    ...options,
    settings: {
      ...settings,
      preferences: { isOnboarded: true, ...settings?.preferences },
      hints: { isTileOfferDismissed: true, ...settings?.hints },
    },
  });
  await renderApp(phone, initialUrl);
  return phone;
}

/** Renders the real routes on the phone's current runtime. */
export async function renderApp(phone: TestPhone, initialUrl = '/'): Promise<void> {
  const { services, runtime } = phone;
  function Wrapper({ children }: { children: ReactNode }): ReactNode {
    return (
      <AppProviders services={services} runtime={runtime}>
        {children}
      </AppProviders>
    );
  }
  await loadAsync(ICON_FONT);
  renderRouter('./src/app', { initialUrl, wrapper: Wrapper });
  await runInAct(() => {});
}

/** Runs `action`, and then the promises and renders that follow from it. */
export async function runInAct(action: () => void): Promise<void> {
  await act(async () => action());
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = screen.getByRole(role, { name });
  await runInAct(() => fireEvent.press(control));
}

export function enterText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Drags through each fraction of the track, and releases at the last. */
export async function dragSlider(label: string, ...trackFractions: number[]): Promise<void> {
  const layout = { x: 0, y: 0, width: SLIDER_WIDTH, height: 48 };
  await runInAct(() =>
    fireEvent(screen.getByRole('slider', { name: label }), 'layout', { nativeEvent: { layout } }),
  );
  const positions = trackFractions.map((fraction) => ({ x: fraction * SLIDER_WIDTH }));
  await runInAct(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId(`slider:${label}`), [
      { state: State.BEGAN, ...positions[0] },
      { state: State.ACTIVE, ...positions[0] },
      ...positions,
      { state: State.END, ...positions.at(-1) },
    ]),
  );
}
