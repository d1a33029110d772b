// A guest has no Home, and the phone app keeps no address. This leads back to their round after a restart.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Card';
import { roundPath } from '@/lib/links/paths';
import { useOpenRounds } from '@/lib/round/useOpenRounds';

export function GuestRounds(): ReactElement[] {
  return useOpenRounds()
    .filter(({ viewer }) => viewer.isGuest)
    .map(({ round: { id, courseName, status } }) => (
      <Row
        key={id}
        edge="accent"
        title="Back to your round"
        detail={courseName}
        onPress={() => router.push(roundPath(id, status))}
      />
    ));
}
