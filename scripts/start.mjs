import { node, run } from './run.mjs';

run(node('scripts/install.mjs'));
run(node('scripts/build-web.mjs'));

// The server runs in this process, so that a signal sent to npm reaches it.
await import('tsx');
await import('../apps/server/src/cli.ts');
