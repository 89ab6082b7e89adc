import { buildSync } from 'esbuild';
import { functionsBundle } from './stack/functionsBundle';

buildSync(functionsBundle);
