// Shows the breakdown sheet over whichever screen opened it.
import { usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useSignal } from '@/lib/signal';
import { closeBreakdown, openSheet } from './openBreakdown';

export function BreakdownHost(): ReactElement | null {
  const open = useSignal(openSheet);
  const pathname = usePathname();
  useEffect(() => closeBreakdown, [pathname]);
  return open && <open.Sheet subject={open.subject} onClose={closeBreakdown} />;
}
