// Starts something by itself, the first time that a screen in front is ready for it.
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

export function useOnce(ready: boolean, start: () => void): void {
  const focused = useIsFocused();
  const started = useRef(false);
  useEffect(() => {
    if (!ready || !focused || started.current) return;
    started.current = true;
    start();
  });
}
