import { z } from 'zod';
import { RECORD_TYPES, type RecordType } from '../catalogue/kinds';
import { recordIdSchema } from '../catalogue/records';

export const SAVE_KINDS = ['liked', 'tasted', 'visited'] as const;
export type SaveKind = (typeof SAVE_KINDS)[number];

export const SAVE_KINDS_OF: Record<RecordType, SaveKind[]> = {
  drink: ['liked', 'tasted'],
  producer: ['liked', 'visited'],
  venue: ['liked', 'visited'],
  region: ['liked', 'visited'],
};

export const saveSchema = z.object({
  kind: z.enum(SAVE_KINDS),
  targetType: z.enum(RECORD_TYPES),
  targetId: recordIdSchema,
  at: z.int(),
});
export type Save = z.infer<typeof saveSchema>;

/** The same on every phone, so saving on two of them makes one save. */
export const saveId = (type: RecordType, id: string, kind: SaveKind) => `${kind}_${type}_${id}`;
