import { z } from 'zod';
import type { PackFiles } from '../tables';
import type { ReadPack } from './rowTable';

/** Raise it whenever a reader of the old packs, indexes included, would misread the new. */
export const PACK_FORMAT = 2;

/** Holds `head`, and each pack and manifest as `{text, createdAt}` under its hash. */
export const PACKS_COLLECTION = 'cataloguePacks';
export const HEAD_ID = 'head';

/** SHA-256 of a text's UTF-8, in hex. */
export const hashSchema = z.string().regex(/^[0-9a-f]{64}$/);

const packEntrySchema = z.object({
  name: z.string().regex(/^\w[\w-]*$/),
  hash: hashSchema,
  bytes: z.int().nonnegative(),
  /** Every phone keeps the core packs; the others come with "Download catalogue". */
  core: z.boolean(),
});

export const manifestSchema = z.object({
  format: z.literal(PACK_FORMAT),
  packs: z.array(packEntrySchema),
});

/** The one small document that tells a phone whether anything has changed. */
export const headSchema = z.object({
  format: z.int(),
  /** The hash of the current manifest. Null until a catalogue is published. */
  edition: hashSchema.nullable(),
  /** The packs hold every record whose `updatedAt` is at most this. */
  packedAt: z.int(),
  /** The latest time given to an edit or a packing. It only goes forward. */
  clock: z.int(),
  /** The edition of the folder that was last published to the end. */
  publishedFrom: hashSchema.nullable(),
});

export type PackEntry = z.infer<typeof packEntrySchema>;
export type Manifest = z.infer<typeof manifestSchema>;
export type Head = z.infer<typeof headSchema>;

export const parseManifest = (text: string) => manifestSchema.parse(JSON.parse(text));
export const totalBytes = (packs: PackEntry[]) => packs.reduce((sum, { bytes }) => sum + bytes, 0);

export const readerOf =
  (files: PackFiles): ReadPack =>
  (name) => {
    const text = files[name];
    if (text === undefined) throw new Error(`The catalogue has no pack named ${name}`);
    return text;
  };
