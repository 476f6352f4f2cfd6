// Builds what the package ships: the web app in dist/web, and the command in dist/server.
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { node, ROOT, run } from './run.mjs';

run(node('scripts/install.mjs'));
run(node('scripts/build-web.mjs'));

const { build } = await import('esbuild');
const { dependencies } = JSON.parse(
  readFileSync(join(ROOT, 'package.json'), 'utf8')
);
const outdir = join(ROOT, 'dist/server');

rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: ROOT,
  entryPoints: ['apps/server/src/cli.ts'],
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The package's own dependencies are those that load WebAssembly or native files.
  external: Object.keys(dependencies),
  // The CommonJS libraries in the bundle expect `require`.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);"
  },
  logLevel: 'warning'
});
