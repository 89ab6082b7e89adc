const COMMANDS = {
  fetch: {
    usage: '[--out DIR] [--mirror URL]',
    does: 'Downloads the pinned sources, by default to .data/sources.',
  },
  build: {
    usage: '[--sources DIR] [--csv FILE]... [--osm FILE]... --out DIR [--json]',
    does: 'Merges these with the starter catalogue into packs, and reports each row left out.',
  },
  publish: {
    usage: '--from DIR [--project ID] [--retire-missing] [--packs-only]',
    does: 'Writes a built catalogue to Firestore: the emulator, unless a project is named.',
  },
  stats: { usage: '--from DIR [--json]', does: 'Counts the records of a built catalogue.' },
  search: { usage: '--from DIR [--json] QUERY...', does: "Searches with the app's own code." },
  near: {
    usage: '--from DIR --lat=N --lng=N --km=N [--at=ISO] [--json]',
    does: 'Lists the venues around a position, nearest first.',
  },
};

type Name = keyof typeof COMMANDS;
interface Command {
  run(args: string[]): void | Promise<void>;
}

const NAMES = Object.keys(COMMANDS) as Name[];
const asksForHelp = (arg: string) => arg === '--help' || arg === '-h';

const helpFor = (names: Name[]) =>
  [
    'Usage: npm run catalogue -- COMMAND',
    ...names.map((name) => `  ${name} ${COMMANDS[name].usage}\n      ${COMMANDS[name].does}`),
  ].join('\n\n');

async function main([typed = '--help', ...args]: string[]): Promise<void> {
  if (asksForHelp(typed) || typed === 'help') return console.log(helpFor(NAMES));
  const name = NAMES.find((known) => known === typed);
  if (!name) throw new Error(`There is no command "${typed}".\n\n${helpFor(NAMES)}`);
  if (args.some(asksForHelp)) return console.log(helpFor([name]));

  const command: Command = await import(`./commands/${name}.ts`);
  try {
    await command.run(args);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (!String(code).startsWith('ERR_PARSE_ARGS')) throw error;
    throw new Error(`${message}\n\n${helpFor([name])}`, { cause: error });
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(process.env.DEBUG ? error : error.message);
  process.exitCode = 1;
});
