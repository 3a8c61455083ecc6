import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Runs a memoized `effect` while the screen has focus and the app is in the foreground. */
export function useVisibleEffect(effect: () => () => void): void {
  useFocusEffect(
    useCallback(() => {
      let cleanUp = AppState.currentState === 'background' ? null : effect();
      const subscription = AppState.addEventListener('change', (appState) => {
        cleanUp?.();
        cleanUp = appState === 'active' ? effect() : null;
      });
      return () => {
        subscription.remove();
        cleanUp?.();
      };
    }, [effect]),
  );
}
