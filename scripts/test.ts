import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { runEndToEnd } from './stack/endToEnd';
import { findBrowser, main, requireJava, runProgram } from './stack/programs';
import { withTestEmulators } from './stack/testEmulators';

const RESULTS = '.cache/results';
const failedSteps: string[] = [];

const script = (name: string, ...args: string[]) => runProgram('npm', ['run', name, '--', ...args]);
const jestScript = (name: string) =>
  script(`test:${name}`, '--json', `--outputFile=${RESULTS}/${name}.json`);

/** Every step runs, so one run shows everything that is wrong. */
async function step(name: string, work: () => Promise<void>) {
  console.log(`\n== ${name}`);
  const started = Date.now();
  await work().catch((error: Error) => {
    console.error(error.message);
    failedSteps.push(name);
  });
  console.log(`== ${name} took ${Math.round((Date.now() - started) / 1000)} s`);
}

function countTests() {
  const reports = ['unit', 'server', 'e2e']
    .map((name) => `${RESULTS}/${name}.json`)
    .filter(existsSync);
  const total = { passed: 0, failed: 0 };
  for (const file of reports) {
    const { stats, numPassedTests, numFailedTests } = JSON.parse(readFileSync(file, 'utf8'));
    total.passed += numPassedTests ?? stats.expected + stats.flaky;
    total.failed += numFailedTests ?? stats.unexpected;
  }
  return total;
}

main(async () => {
  requireJava();
  findBrowser();
  rmSync(RESULTS, { recursive: true, force: true });
  mkdirSync(RESULTS, { recursive: true });

  await Promise.all([step('lint', () => script('lint')), step('types', () => script('typecheck'))]);
  await step('unit tests', () => jestScript('unit'));
  await withTestEmulators(async () => {
    await step('rules and functions', () => jestScript('server'));
    await step('end to end', () => runEndToEnd([]));
  });
  await step('native checks', () => script('test:native'));

  const { passed, failed } = countTests();
  console.log(`\n${passed} passed, ${failed} failed`);
  if (failedSteps.length > 0) throw new Error(`Failed: ${failedSteps.join(', ')}.`);
});
