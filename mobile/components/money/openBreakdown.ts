// Which amount the sheet is showing. The sheet's libraries are heavy, so they load on their own, when needed.
import type { MoneyScope } from '@carryover/core/money/breakdown';
import { type ComponentType, useEffect } from 'react';
import { createSignal } from '@/lib/signal';
import { toast } from '@/lib/toast';

/** Where an amount comes from. */
export interface AmountSource extends MoneyScope {
  roundId: string;
  /** Also show the payments that settle it. */
  withPayments?: boolean;
}

/** One amount or, with no player, the round's whole field. */
export type SheetSubject = AmountSource | { roundId: string; playerId?: undefined };

export interface MoneySheetProps {
  subject: SheetSubject;
  onClose: () => void;
}

export const openSheet = createSignal<{
  subject: SheetSubject;
  Sheet: ComponentType<MoneySheetProps>;
} | null>(null);

const loadSheet = async (): Promise<ComponentType<MoneySheetProps>> =>
  (await import('./MoneySheet')).MoneySheet;

export function openBreakdown(subject: SheetSubject): void {
  loadSheet().then(
    (Sheet) => openSheet.set({ subject, Sheet }),
    () => toast('The breakdown could not load. Try again when you have signal.'),
  );
}

export const closeBreakdown = (): void => openSheet.set(null);

/** Fetches the sheet as soon as there is an amount to tap, while there may still be signal. A tap tries again. */
export function usePreloadedSheet(): void {
  useEffect(() => void loadSheet().catch(() => undefined), []);
}
