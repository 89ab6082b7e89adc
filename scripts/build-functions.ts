import { build } from 'esbuild';
import { checkFunctionSettings } from './deploy/functionSettings';
import { functionsBundle } from './stack/functionsBundle';
import { main } from './stack/programs';

main(async () => {
  checkFunctionSettings('functions');
  await build(functionsBundle);
});
