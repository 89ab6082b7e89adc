import { summariseAudit } from '../e2e/support/audit/report';
import { runEndToEnd } from './stack/endToEnd';
import { main } from './stack/programs';

const { AUDIT } = process.env;
const args = process.argv.slice(2);

main(() =>
  runEndToEnd(args).finally(() => AUDIT && summariseAudit(AUDIT, { everyTest: args.length === 0 })),
);
