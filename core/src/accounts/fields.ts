// The rules of the account forms, shared by the app and the server.
import { invalid, valid, type Parsed } from '../protocol/problem';

export const ACCOUNT_LIMITS = {
  emailLength: 254,
  minPasswordLength: 8,
  maxPasswordLength: 200,
  homeClubLength: 80,
  contactsPerRequest: 500,
  contactsPerDay: 10_000,
  claimTriesPerDay: 5,
} as const;

// Leaves out the characters that would let one address read as several in a mail header.
const EMAIL_PART = /^[^\s\p{C}@<>()[\],;:"\\]+$/u;

export function parseEmail(typed: string): Parsed<string> {
  const email = typed.trim().toLowerCase();
  if (email === '') return invalid('Enter your email');
  if (email.length > ACCOUNT_LIMITS.emailLength) return invalid('That email is too long');
  const [mailbox, domain = '', ...extra] = email.split('@');
  const labels = domain.split('.');
  return extra.length === 0 &&
    labels.length > 1 &&
    [mailbox, ...labels].every((part) => EMAIL_PART.test(part))
    ? valid(email)
    : invalid('Enter an email such as sam@example.com');
}

/** Spaces count. */
export function parseNewPassword(typed: string): Parsed<string> {
  const { minPasswordLength, maxPasswordLength } = ACCOUNT_LIMITS;
  if ([...typed].length < minPasswordLength) return invalid(`Use at least ${minPasswordLength} characters`);
  if (typed.length > maxPasswordLength) return invalid(`Use at most ${maxPasswordLength} characters`);
  return valid(typed);
}

export const parseCurrentPassword = (typed: string): Parsed<string> =>
  typed === '' ? invalid('Enter your password') : valid(typed);

/** May be empty: many golfers belong to no club. */
export function parseHomeClub(typed: string): Parsed<string> {
  const club = typed.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
  return club.length > ACCOUNT_LIMITS.homeClubLength
    ? invalid(`Use at most ${ACCOUNT_LIMITS.homeClubLength} characters`)
    : valid(club);
}
