// The server sends a link's page with its heading painted and its look-up answered, to save a round trip.
import { FIRST_PAINT_ID, type FirstPaint } from '@carryover/core/protocol/joining';

const painted = document.getElementById(FIRST_PAINT_ID);

let unread: FirstPaint | null = JSON.parse(painted?.dataset.answer ?? 'null');

/** Answers once, as seats fill up. */
export function takeFirstPaint(path: string): FirstPaint | null {
  const answer = unread?.path === path ? unread : null;
  unread = null;
  return answer;
}

export function clearFirstPaint(): void {
  painted?.remove();
}
