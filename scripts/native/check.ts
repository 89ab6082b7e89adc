// Every step of a phone build that needs neither Xcode nor the Android SDK.
import { mkdirSync, rmSync } from 'node:fs';
import { main } from '../stack/programs';
import { checkBundle } from './checks/bundle';
import { checkAutolinking, checkCodegen } from './checks/modules';
import { OUTPUT, PLATFORMS } from './checks/tools';

const report = async (name: string, check: Promise<string>) =>
  console.log(`${name}: ${await check}`);

main(async () => {
  rmSync(OUTPUT, { recursive: true, force: true });
  mkdirSync(OUTPUT, { recursive: true });

  // All run to their end, so that no bundler is left behind and one run shows every fault.
  const results = await Promise.allSettled([
    report('codegen', checkCodegen()),
    ...PLATFORMS.flatMap((platform) => [
      report(platform, checkAutolinking(platform)),
      report(platform, checkBundle(platform)),
    ]),
  ]);
  const faults = results.flatMap((result) =>
    result.status === 'rejected' ? (result.reason as Error).message : [],
  );
  if (faults.length > 0) throw new Error(faults.join('\n\n'));
});
