// A screen stays mounted under the next one. It keeps the round that it last showed, so it costs a tap nothing.
import { useIsFocused } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { CurrentRoundProvider } from '@/lib/round/currentRound';
import type { ViewedRound } from '@/lib/round/viewer';

/** Apart from the screens' own context, as React renders a context's readers even below a nearer provider. */
export const LatestRound = createContext<ViewedRound | null>(null);

export function RestWhenCovered({ children }: { children: ReactNode }): ReactElement {
  const latest = useContext(LatestRound);
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(isFocused ? null : latest);
  if (isFocused !== (held === null)) setHeld(isFocused ? null : latest);
  return <CurrentRoundProvider value={held ?? latest}>{children}</CurrentRoundProvider>;
}
