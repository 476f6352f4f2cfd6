// Bundling for the phones catches imports that only the web accepts.
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { node, ROOT, run, runExpo } from './run.mjs';

const OUT = join(ROOT, '.cache/bundles');
const ANDROID_BUDGET_BYTES = 5_700_000;

run(node('scripts/install.mjs'));

// The Hermes compiler has no build for Linux on Arm.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

runExpo(
  'export',
  '--platform=ios',
  '--platform=android',
  '--source-maps',
  `--output-dir=${OUT}`,
  ...(hasHermes ? [] : ['--no-bytecode'])
);

function sizeOf(platform) {
  const folder = join(OUT, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter(name => !name.endsWith('.map'))
    .reduce((bytes, name) => bytes + statSync(join(folder, name)).size, 0);
}

const show = bytes => `${bytes.toLocaleString('en')} bytes`;
const android = sizeOf('android');
console.log(`iOS bundle: ${show(sizeOf('ios'))}`);
console.log(`Android bundle: ${show(android)}`);

if (!hasHermes) {
  console.log('These are not bytecode, so the budget was not checked.');
} else if (android > ANDROID_BUDGET_BYTES) {
  console.error(`That is over its budget of ${show(ANDROID_BUDGET_BYTES)}.`);
  process.exit(1);
}
