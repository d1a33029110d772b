// Moves on from a sign-in screen once there is a session.
import { type Href, router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useUser } from '@/lib/session/useSession';

/** Waits while `busy`, as a guest's seat is still being handed to the account. */
export function useLeaveWhenSignedIn(destination: string, busy: boolean): void {
  const leave = useUser() !== null && !busy;
  useFocusEffect(
    useCallback(() => {
      if (leave) router.dismissTo(destination as Href);
    }, [leave, destination]),
  );
}
