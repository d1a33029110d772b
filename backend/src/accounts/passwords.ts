// Password hashing. The work runs on Node's thread pool, off the event loop.
import { hash, verify } from '@node-rs/argon2';

// OWASP's parameters for Argon2id, the library's default algorithm: 19 MiB, two passes, one lane.
const PARAMETERS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose an accented letter.
const composed = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(composed(password), PARAMETERS);

/** Takes as long without a stored hash as with one, so the time does not tell who has an account. */
export async function passwordMatches(stored: string | null, password: string): Promise<boolean> {
  if (stored !== null) return verify(stored, composed(password));
  await hashPassword(password);
  return false;
}
