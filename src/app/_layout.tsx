import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useSettings } from '../components/context/AppContext';
import { MessageHost } from '../components/feedback/MessageHost';
import { PatternFileCleanup } from '../features/appearance/PatternFileCleanup';
import { StrengthConfirmationDialog } from '../features/controls/StrengthConfirmationDialog';
import { SaveFailureMessage } from '../features/settings/SaveFailureMessage';
import { useColors } from '../theme/useColors';

export { RecoveryScreen as ErrorBoundary } from '../features/settings/RecoveryScreen';

export default function RootLayout(): ReactNode {
  const isOnboarded = useSettings(({ preferences }) => preferences.isOnboarded);
  const { surface } = useColors();
  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: surface } }}
    >
      <MessageHost>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="presets" />
            <Stack.Screen name="pattern-editor" />
            <Stack.Screen name="schedule-editor" />
            <Stack.Screen name="chosen-apps" />
            <Stack.Screen name="excluded-apps" />
            <Stack.Screen name="accessibility-consent" />
            <Stack.Screen name="settings" />
            <Stack.Screen name="safety-note" />
          </Stack.Protected>
          <Stack.Screen name="strength-calibration" />
        </Stack>
        <StrengthConfirmationDialog />
        <SaveFailureMessage />
        <PatternFileCleanup />
      </MessageHost>
    </ThemeProvider>
  );
}
