// A day as the screens write it.
import { format } from 'date-fns/format';

/** "Jan 6, 2027" */
export const dayOf = (epochMs: number): string => format(epochMs, 'MMM d, yyyy');
