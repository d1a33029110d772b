// Who is using the phone. All of it is known with no signal.
import type { Profile } from '@carryover/core/protocol/accounts';
import { unsentCount } from '../store/selectors';
import { useAppSelector } from '../store/useAppSelector';
import { useScreenSelector } from '../store/useScreenSelector';

export const useUser = (): Profile | null => useAppSelector((state) => state.session.user);

/** For that round, or for any. A pass that has stopped working counts, so that its holder is told why. */
export const useHasGuestPass = (roundId?: string): boolean =>
  useAppSelector((state) => state.session.passes.some((pass) => pass.roundId === (roundId ?? pass.roundId)));

export const useUnsentCount = (): number => useScreenSelector((state) => unsentCount(state));
