// The two kinds of link that lead into a round, and finding one in a URL or in pasted text.
import { invitePath, joinPath } from '@carryover/core/round/invitation';
import { parseJoinCode } from '@carryover/core/round/joinCode';

export type JoinLink = { code: string } | { inviteToken: string };

export const pathOf = (link: JoinLink): `/join/${string}` | `/invite/${string}` =>
  'code' in link ? joinPath(link.code) : invitePath(link.inviteToken);

const PERSONAL_LINK = /(?:^|\/)invite\/([0-9a-f]{32})(?![0-9a-z])/i;
const ROUND_LINK = /(?:^|\/)join\//i;

/** Reads a typed code, either link, or a whole invitation. */
export function linkInText(text: string): JoinLink | null {
  const inviteToken = PERSONAL_LINK.exec(text)?.[1].toLowerCase();
  if (inviteToken) return { inviteToken };
  const code = parseJoinCode(text);
  return code === null ? null : { code };
}

/** Reads links only: any six letters would pass for a code, such as `/sign-in` or a QR on a menu. */
export const linkInUrl = (url: string): JoinLink | null =>
  PERSONAL_LINK.test(url) || ROUND_LINK.test(url) ? linkInText(url) : null;
