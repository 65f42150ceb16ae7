import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Calls `run` in place of going back, while the calling screen is in front. */
export function useBack(run: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!run) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        run();
        return true;
      });
      return () => listener.remove();
    }, [run]),
  );
}
