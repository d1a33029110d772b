// Gives Android's Back to an open sheet in browsers that allow it. Otherwise it takes a guest off the round.
import { useEffect, useEffectEvent } from 'react';

interface Watcher {
  onclose: () => void;
  destroy: () => void;
}

const { CloseWatcher } = globalThis as { CloseWatcher?: new () => Watcher };

export function useBrowserBack(onBack: () => void): void {
  const answer = useEffectEvent(onBack);
  useEffect(() => {
    if (!CloseWatcher) return;
    let watcher: Watcher;
    // A watcher fires once, and a sheet may stay open to ask about what was typed.
    const watch = (): void => {
      watcher = new CloseWatcher();
      watcher.onclose = () => {
        watch();
        answer();
      };
    };
    // Escape is a close request too, and the Modal already answers that one.
    const skipEscape = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') event.preventDefault();
    };
    watch();
    document.addEventListener('keydown', skipEscape, true);
    return () => {
      watcher.destroy();
      document.removeEventListener('keydown', skipEscape, true);
    };
  }, []);
}
