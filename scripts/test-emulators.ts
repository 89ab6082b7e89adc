import { startEmulators } from './stack/emulators';
import { TEST_OFFSET } from './stack/ports';
import { main } from './stack/programs';

main(async () => {
  const emulators = await startEmulators(TEST_OFFSET);
  console.log('The test emulators are up. test:server and test:e2e use them until Ctrl-C.');
  await emulators.ended;
});
