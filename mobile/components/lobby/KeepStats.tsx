// Offers a guest an account. Signing up or in keeps their seat and its scores.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Card';
import { detour, roundPath } from '@/lib/links/paths';
import { useWayBack } from '@/lib/links/useWayBack';

export function KeepStats({ roundId, name }: { roundId: string; name?: string }): ReactElement {
  const invite = useWayBack(roundId)?.inviteToken;
  return (
    <Row
      title="Sign up to keep your stats"
      detail="You’re playing as a guest. Your seat and scores come with you."
      onPress={() => router.push(detour('/sign-up', { next: roundPath(roundId), name, invite }))}
    />
  );
}
