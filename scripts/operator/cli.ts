import { parseArgs } from 'node:util';
import { aimAt } from '../stack/aimAt';
import { main } from '../stack/programs';

type Command = (...operands: string[]) => Promise<string>;

// Loaded late, because the Admin SDK reads its target from the environment as it loads.
const accounts = () => import('./accounts');
const COMMANDS: Record<string, () => Promise<Command>> = {
  'grant-moderator EMAIL': async () => (await accounts()).grantModerator,
  'revoke-moderator EMAIL': async () => (await accounts()).revokeModerator,
  'grant-subscription EMAIL DAYS': async () => (await accounts()).grantSubscription,
  'reinstate EMAIL': async () => (await accounts()).reinstate,
  'publish-quizzes': async () => (await import('../learn/publish')).publishQuestionFiles,
};

const USAGE = [
  'Usage: npm run operator -- COMMAND [--project ID]',
  'It acts on the emulators unless a project is named. Commands:',
  ...Object.keys(COMMANDS).map((form) => `  ${form}`),
].join('\n');

main(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const [name, ...operands] = positionals;
  const load = Object.entries(COMMANDS).find(([form]) => {
    const words = form.split(' ');
    return words[0] === name && words.length === positionals.length;
  })?.[1];
  if (!load) throw new Error(USAGE);
  await aimAt(values.project);
  console.log(await (await load())(...operands));
});
