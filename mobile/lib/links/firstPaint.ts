// In the phone app no server paints a link's page first.
import type { FirstPaint } from '@carryover/core/protocol/joining';

export const takeFirstPaint = (_path: string): FirstPaint | null => null;

export function clearFirstPaint(): void {}
