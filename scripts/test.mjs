import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { node, npm, ROOT, run } from './run.mjs';

// Each core takes the next group, longest first. The first two checks both run
// Metro, whose NativeWind plugin keeps its output in one shared folder.
const GROUPS = [
  ['test:browser', 'test:bundles'],
  ['test:unit'],
  ['test:native'],
  ['lint'],
  ['typecheck'],
  ['knip'],
  ['format:check']
];

/** Output is held until the check ends, so that two never interleave. */
async function check(name) {
  console.log(`Started ${name}`);
  const start = Date.now();
  const [program, ...args] = npm('run', '--silent', name);
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'pipe']
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => output.push(chunk));
  }
  const [status] = await once(child, 'close');

  const passed = status === 0;
  const seconds = Math.round((Date.now() - start) / 1000);
  const line = `${passed ? 'passed' : 'FAILED'}  ${name.padEnd(14)}${seconds} s`;
  console.log(`\n${line}\n${Buffer.concat(output)}`);
  return { passed, line };
}

run(node('scripts/install.mjs', 'sqlite', 'browser'));

const waiting = GROUPS.values();
const results = [];
await Promise.all(
  Array.from({ length: availableParallelism() }, async () => {
    for (const group of waiting) {
      for (const name of group) results.push(await check(name));
    }
  })
);

console.log(['Summary', ...results.map(({ line }) => line)].join('\n  '));
if (!results.every(({ passed }) => passed)) process.exitCode = 1;
