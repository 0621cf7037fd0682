import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Runs `refresh` when the screen comes into view, by navigation or by the app's return. */
export function useWhenShown(refresh: () => unknown): void {
  useFocusEffect(
    useCallback(() => {
      refresh();
      const watch = AppState.addEventListener('change', (state) => state === 'active' && refresh());
      return () => watch.remove();
    }, [refresh]),
  );
}
