import { timeOf } from './localClock';

const TYPED_TIME = /^(\d{1,2})(?:[:.,h]?(\d\d)|h)?(?:([ap])\.?m?\.?)?$/;

/** Reads a time as people type it ("9", "930", "9.30", "9h30", "5pm") into `HH:MM`. */
export function readTypedTime(text: string): string | undefined {
  const match = TYPED_TIME.exec(text.normalize('NFKC').toLowerCase().replace(/\s/g, ''));
  if (!match) return undefined;
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const half = match[3];
  if (minute > 59 || (half ? hour < 1 || hour > 12 : hour * 60 + minute > 24 * 60)) {
    return undefined;
  }
  return timeOf((half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute);
}
