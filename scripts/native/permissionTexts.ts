// Copies the `permissions` strings of every language into the iOS project.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { infoPlistStrings } from './infoPlistStrings';

for (const { path, text } of infoPlistStrings()) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
}
