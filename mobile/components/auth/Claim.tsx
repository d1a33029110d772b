// The claim page: the offer after sign-up or from Profile, and what the emailed link opens.
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useUser } from '@/lib/session/useSession';
import { ClaimConfirm } from './ClaimConfirm';
import { ClaimOffer } from './ClaimOffer';
import { nextPath } from './nextPath';

export function Claim(): ReactElement {
  const { token, invite, next } = useLocalSearchParams<{ token?: string; invite?: string; next?: string }>();
  const user = useUser();
  if (token) return <ClaimConfirm token={token} />;
  if (user) return <ClaimOffer email={user.email} invite={invite} next={nextPath(next)} />;
  const back = invite ? `/claim?${new URLSearchParams({ invite })}` : '/claim';
  return <Redirect href={{ pathname: '/sign-in', params: { next: back } }} />;
}
