import { TEST_OFFSET } from './ports';
import { buildPreview } from './preview';
import { findBrowser, runProgram } from './programs';
import { buildCatalogue, seedContent } from './seed';
import { withTestEmulators } from './testEmulators';

const BUILT_CATALOGUE = '.cache/test-catalogue';

/** Runs Playwright on a fresh build of the preview. `TEST_CATALOGUE` names another built catalogue. */
export async function runEndToEnd(args: string[]): Promise<void> {
  findBrowser();
  const { TEST_CATALOGUE } = process.env;
  await Promise.all([
    TEST_CATALOGUE ?? buildCatalogue(BUILT_CATALOGUE, ['--csv', 'e2e/fixtures/venues.csv']),
    buildPreview(TEST_OFFSET, 'web/dist'),
  ]);
  await withTestEmulators(async () => {
    await seedContent(TEST_CATALOGUE ?? BUILT_CATALOGUE);
    await runProgram('playwright', ['test', ...args]);
  });
}
