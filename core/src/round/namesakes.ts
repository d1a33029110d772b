// Finds the seat that was probably made for someone, so that they do not end up in the round twice.

const wordsOf = (name: string): string[] =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** "sam" may be "Sam Snead" or "Sam S."; "Sam Torrance" is neither. */
function mayBeOnePerson(one: string[], other: string[]): boolean {
  if (one.length === 0 || one[0] !== other[0]) return false;
  if (one.length === 1 || other.length === 1) return true;
  const [last, otherLast] = [one[one.length - 1], other[other.length - 1]];
  return last.startsWith(otherLast) || otherLast.startsWith(last);
}

export function namesakes<Named extends { name: string }>(seats: readonly Named[], name: string): Named[] {
  const words = wordsOf(name);
  return seats.filter((seat) => mayBeOnePerson(words, wordsOf(seat.name)));
}
