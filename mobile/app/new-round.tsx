// New round.
import type { ReactElement } from 'react';
import { NewRound } from '@/components/setup/NewRound';
import { useUser } from '@/lib/session/useSession';

export default function NewRoundRoute(): ReactElement | null {
  const user = useUser();
  return user && <NewRound user={user} />;
}
