// Join codes, and finding one in whatever was typed or pasted.

/** Crockford's base 32: I, L, O and U are left out, so nothing looks like anything else. */
export const JOIN_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const JOIN_CODE_LENGTH = 6;

/** Thirty-two divides 256, so each character is equally likely. */
export const joinCodeFrom = (randomBytes: Uint8Array): string =>
  Array.from(randomBytes.subarray(0, JOIN_CODE_LENGTH), (byte) => JOIN_CODE_ALPHABET[byte % 32]).join('');

/** A code, or the start of one, as it is stored. */
export const tidyJoinCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

const IN_A_LINK = /(?:^|\/)join\/([0-9a-z]{3}-?[0-9a-z]{3})(?![0-9a-z])/i;
// In capitals only, or "the code please" would be read as a code.
const AFTER_THE_WORD = /\b(?:[Cc]ode|CODE)(?: is)?[\s:]+([0-9A-Z]{3}[ -]?[0-9A-Z]{3})(?![0-9A-Za-z])/;
const AT_THE_END = /\bcode(?: is)?[\s:]+([0-9a-z]{3}[ -]?[0-9a-z]{3})\W*$/i;

/** The code in a typed code, a link or a whole invitation; null if there is none. */
export function parseJoinCode(text: string): string | null {
  const found = IN_A_LINK.exec(text) ?? AFTER_THE_WORD.exec(text) ?? AT_THE_END.exec(text);
  const code = tidyJoinCode(found?.[1] ?? text);
  return code.length === JOIN_CODE_LENGTH ? code : null;
}
