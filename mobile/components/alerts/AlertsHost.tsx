// Loads the alerts once there is someone to alert, so that a guest's first page does not wait for them.
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { useHasGuestPass, useUser } from '@/lib/session/useSession';

export function AlertsHost(): ReactElement | null {
  const isGuest = useHasGuestPass();
  const wanted = useUser() !== null || isGuest;
  const [loaded, setLoaded] = useState<{ Alerts: ComponentType } | null>(null);
  useEffect(() => {
    // With no signal the app goes on without them.
    if (wanted) import('./Alerts').then(setLoaded, () => undefined);
  }, [wanted]);
  return loaded && <loaded.Alerts />;
}
