import { runEndToEnd } from './stack/endToEnd';
import { main } from './stack/programs';

process.env.SHOTS = 'docs/screenshots';
main(() => runEndToEnd(['--grep', '@tour']));
