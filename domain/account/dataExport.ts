import { z } from 'zod';
import { documentIdSchema } from '../links';

/** The collections of a user's own that grow without limit, and so could outgrow one reply. */
export const LONG_LISTS = ['notes', 'saves', 'attempts'] as const;
export type LongLists = Record<(typeof LONG_LISTS)[number], object[]>;

export const exportCursorSchema = z.object({ list: z.enum(LONG_LISTS), after: documentIdSchema });
export type ExportCursor = z.infer<typeof exportCursorSchema>;

export interface ExportPart {
  /** An object that holds the long lists, or a stretch of them. The first part has all else too. */
  json: string;
  next?: ExportCursor;
}

export async function gatherExport(
  first: ExportPart,
  fetchPart: (cursor: ExportCursor) => Promise<ExportPart>,
): Promise<string> {
  if (!first.next) return first.json;
  const whole: LongLists = JSON.parse(first.json);
  for (let part = first; part.next;) {
    part = await fetchPart(part.next);
    const more: LongLists = JSON.parse(part.json);
    for (const list of LONG_LISTS) whole[list] = whole[list].concat(more[list]);
  }
  return JSON.stringify(whole);
}
