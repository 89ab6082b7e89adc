import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { readJson } from '../files';
import { starterProducerSchema, starterRegionSchema } from './schema';

export const STARTER_FOLDER = join(__dirname, '../../../content/catalogue');

const readAll = <T>(folder: string, schema: z.ZodType<T>): T[] =>
  readdirSync(folder)
    .filter((file) => file.endsWith('.json'))
    .sort()
    .flatMap((file) => readJson(join(folder, file), z.array(schema)));

export const readStarter = (folder: string) => ({
  regions: readAll(join(folder, 'regions'), starterRegionSchema),
  producers: readAll(join(folder, 'producers'), starterProducerSchema),
});
