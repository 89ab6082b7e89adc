import { main, runProgram } from './stack/programs';
import { withTestEmulators } from './stack/testEmulators';

main(() =>
  withTestEmulators(() =>
    runProgram('jest', [...process.argv.slice(2), '--maxWorkers=2', '--selectProjects', 'server']),
  ),
);
