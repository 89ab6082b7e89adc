import { prepareDevCatalogue } from './stack/devCatalogue';
import { startEmulators } from './stack/emulators';
import { DEV_OFFSET, emulatorEnv } from './stack/ports';
import { buildPreview, servePreview } from './stack/preview';
import { main } from './stack/programs';
import { seedContent } from './stack/seed';

const PREVIEW = '.cache/preview';

main(async () => {
  console.log('Starting the Firebase emulators.');
  const [emulators, catalogue] = await Promise.all([
    startEmulators(DEV_OFFSET, '.data/emulators'),
    prepareDevCatalogue(),
    buildPreview(DEV_OFFSET, PREVIEW),
  ]);
  Object.assign(process.env, emulatorEnv(DEV_OFFSET));
  await seedContent(catalogue);
  // The Admin SDK reads its target from the environment as it loads.
  const { DEMO_PASSWORD, seedDemoSignIns } = await import('./stack/demoSignIns');
  const emails = await seedDemoSignIns();

  const address = await servePreview(DEV_OFFSET, PREVIEW);
  console.log(`\nWine Beer Guide is at ${address}\n`);
  console.log(
    `Sign up, or sign in with the password ${DEMO_PASSWORD} as:\n  ${emails.join('\n  ')}`,
  );
  console.log('\nReload the page after changing code. Ctrl-C stops, and saves the data in .data.');
  await emulators.ended;
});
