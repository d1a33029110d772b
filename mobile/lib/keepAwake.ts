// Keeps the screen on while a scoring screen is in front and the app is in use.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

// Browsers refuse on plain HTTP and on low battery. The screen then just sleeps as usual.
const ignoreRefusal = (): void => undefined;

export function useScreenAwake(wanted: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!wanted) return;
    let held = activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    // A browser drops the lock whenever its tab is hidden.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    });
    return () => {
      subscription.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
    };
  }, [tag, wanted]);
}
