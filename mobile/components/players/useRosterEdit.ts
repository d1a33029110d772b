// Sends the roster's edits, and keeps the reason when the core's rules refuse one.
import type { PlayerEdit } from '@carryover/core/round/changes';
import { useState } from 'react';
import { submit } from '@/lib/round/actions';

interface RosterEdit {
  /** False if it was refused. */
  send(edit: PlayerEdit): boolean;
  refusal: string | null;
}

export function useRosterEdit(roundId: string): RosterEdit {
  const [refusal, setRefusal] = useState<string | null>(null);
  function send(edit: PlayerEdit): boolean {
    const outcome = submit(roundId, edit);
    setRefusal(outcome.status === 'refused' ? outcome.error.message : null);
    return outcome.status !== 'refused';
  }
  return { send, refusal };
}
