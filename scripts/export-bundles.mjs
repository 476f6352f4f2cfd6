// Bundling for the phones catches imports that only the web accepts.
import { join } from 'node:path';
import { node, ROOT, run } from './run.mjs';

run(node('scripts/install.mjs'));

// The Hermes compiler has no build for Linux on Arm.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

run(
  node(
    join(ROOT, 'node_modules/expo/bin/cli'),
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${join(ROOT, '.cache/bundles')}`,
    ...(hasHermes ? [] : ['--no-bytecode'])
  ),
  {
    cwd: join(ROOT, 'apps/mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  }
);
