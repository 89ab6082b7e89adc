/** Crockford's base 32: with no I, L, O or U, a look-alike can only mean one character. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const CODE_LENGTH = { friend: 8, flight: 8, room: 6 } as const;
export type CodeKind = keyof typeof CODE_LENGTH;

export function makeCode(kind: CodeKind, randomBelow: (limit: number) => number): string {
  return Array.from({ length: CODE_LENGTH[kind] }, () =>
    CODE_ALPHABET.charAt(randomBelow(CODE_ALPHABET.length)),
  ).join('');
}
