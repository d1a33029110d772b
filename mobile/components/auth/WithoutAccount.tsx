// The way out of signing in: back to the round or link that led here, or on to joining as a guest.
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';

const OPEN_TO_GUESTS = /^\/(join|invite|round)\//;

export function WithoutAccount({ next }: { next: string }): ReactElement {
  return OPEN_TO_GUESTS.test(next) ? (
    <Button variant="link" title="Continue as a guest" onPress={() => router.dismissTo(next as Href)} />
  ) : (
    <Button variant="link" title="Join a round as a guest" onPress={() => router.push('/join')} />
  );
}
