import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { linkSettingsSchema } from '../../functions/src/friends/links/settings';

/** A mistyped setting stops the deploy here, where deployed it would break every shared link. */
export function checkFunctionSettings(folder: string): void {
  for (const name of readdirSync(folder).filter((file) => file.startsWith('.env'))) {
    const file = join(folder, name);
    const { error } = linkSettingsSchema.safeParse(parseEnv(readFileSync(file, 'utf8')));
    if (error) throw new Error(`Check ${file}:\n${z.prettifyError(error)}`);
  }
}
