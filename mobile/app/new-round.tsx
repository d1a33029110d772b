// New round.
import type { ReactElement } from 'react';
import { NewRound } from '@/components/setup/NewRound';
import { useUser } from '@/lib/session/useSession';
import { useDraftRecalled } from '@/lib/setup/useDraft';

export default function NewRoundRoute(): ReactElement | null {
  const user = useUser();
  const isRecalled = useDraftRecalled();
  return user && isRecalled ? <NewRound user={user} /> : null;
}
