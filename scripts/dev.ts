import { setTimeout as pause } from 'node:timers/promises';
import { prepareDevCatalogue } from './stack/devCatalogue';
import { startEmulators } from './stack/emulators';
import { DEV_OFFSET, emulatorEnv, isListening, LOOPBACK, portsAt } from './stack/ports';
import { main, runProgram } from './stack/programs';
import { seedContent } from './stack/seed';

async function untilListening(port: number) {
  while (!(await isListening(port))) await pause(100);
}

main(async () => {
  console.log('Starting the Firebase emulators.');
  const [emulators, catalogue] = await Promise.all([
    startEmulators(DEV_OFFSET, '.data/emulators'),
    prepareDevCatalogue(),
  ]);
  Object.assign(process.env, emulatorEnv(DEV_OFFSET));
  await seedContent(catalogue);
  // The Admin SDK reads its target from the environment as it loads.
  const { DEMO_PASSWORD, seedDemoSignIns } = await import('./stack/demoSignIns');
  const emails = await seedDemoSignIns();

  const port = portsAt(DEV_OFFSET).preview;
  const preview = runProgram('vite', ['web', '--port', String(port)]);
  await Promise.race([preview, untilListening(port)]);
  console.log(`\nWine Beer Guide is at http://${LOOPBACK}:${port}\n`);
  console.log(
    `Sign up, or sign in with the password ${DEMO_PASSWORD} as:\n  ${emails.join('\n  ')}`,
  );
  console.log('\nCtrl-C stops it, and saves the data in .data for next time.');
  await Promise.race([preview.catch(() => undefined), emulators.ended]);
  await emulators.stop();
});
