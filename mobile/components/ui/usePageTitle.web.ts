// Names the browser's tab after the screen in front.
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Carryover`;
    }, [title]),
  );
}
