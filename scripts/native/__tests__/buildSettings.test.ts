import { spawnSync } from 'node:child_process';

const buildFromExample = (os: string, configuration: string) =>
  spawnSync('node', ['--import', 'tsx', 'scripts/native/buildSettings.ts', os, configuration], {
    env: { ...process.env, ENVFILE: '.env.example' },
    encoding: 'utf8',
  });

test('a debug build needs nothing filled in', () => {
  expect(buildFromExample('ios', 'Debug')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('LINK_HOST = winebeerguide.example'),
  });
});

test('a release build with no Firebase project stops, and names the setting', () => {
  expect(buildFromExample('android', 'Release')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^error: .*set FIREBASE_PROJECT_ID in \.env/m),
  });
});
