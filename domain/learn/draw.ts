import { MINUTE, utcDate } from '../time';

type RandomBelow = (limit: number) => number;

function sample(ids: readonly string[], count: number, randomBelow: RandomBelow): string[] {
  const left = [...ids];
  const taken: string[] = [];
  while (taken.length < count && left.length > 0)
    taken.push(...left.splice(randomBelow(left.length), 1));
  return taken;
}

/** Draws at random, and repeats a question that was seen lately only when the others run out. */
export function drawQuestions(
  pool: readonly string[],
  count: number,
  seenIds: readonly string[],
  randomBelow: RandomBelow,
): string[] {
  const seen = new Set(seenIds);
  const fresh = sample(
    pool.filter((id) => !seen.has(id)),
    count,
    randomBelow,
  );
  const repeats = sample(
    pool.filter((id) => seen.has(id)),
    count - fresh.length,
    randomBelow,
  );
  return [...fresh, ...repeats];
}

/** The date where the player is, `utcOffset` minutes ahead of Greenwich. */
export const localDate = (now: number, utcOffset: number) => utcDate(now + utcOffset * MINUTE);

/** This device's `utcOffset` at a moment. */
export const utcOffsetAt = (time: number) => -new Date(time).getTimezoneOffset();
