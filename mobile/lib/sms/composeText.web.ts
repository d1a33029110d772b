// A phone's browser opens Messages from an `sms:` link. A computer has no such app, so it shares or copies.
import { shareText } from '@/lib/share/shareText';
import type { ShareResult } from '@/lib/share/types';

export async function composeText(phone: string | null, message: string): Promise<ShareResult> {
  if (!/Android|iPhone/.test(navigator.userAgent)) return shareText(message);
  // iOS reads `&body` and Android `?body`; this spelling suits both.
  location.href = `sms:${phone ?? ''}?&body=${encodeURIComponent(message)}`;
  return 'shared';
}
