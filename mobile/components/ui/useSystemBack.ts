// Gives Android's Back button to a screen with steps of its own. With no handler it leaves the screen.
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

export function useSystemBack(handler: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler?.();
        return handler !== undefined;
      });
      return () => subscription.remove();
    }, [handler]),
  );
}
