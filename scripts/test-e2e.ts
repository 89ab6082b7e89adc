import { runEndToEnd } from './stack/endToEnd';
import { main } from './stack/programs';

main(() => runEndToEnd(process.argv.slice(2)));
