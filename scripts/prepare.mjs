// npm runs "prepare" to pack this project and to install it from a git URL, but
// also after each install in a checkout, which has no need of a build.
import { relative } from 'node:path';
import { env } from 'node:process';
import { node, ROOT, run } from './run.mjs';

const { npm_command, npm_config_local_prefix = ROOT } = env;
const isPacking = ['pack', 'publish'].includes(npm_command);
const isForAnotherProject = relative(ROOT, npm_config_local_prefix) !== '';

if (isPacking || isForAnotherProject) {
  // Scripts read the tarball's name from the output of `npm pack`.
  run(node('scripts/build.mjs'), {
    stdio: ['ignore', process.stderr, 'inherit']
  });
}
