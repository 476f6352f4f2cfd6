// Exports the app for the browser into dist/web, unless that is up to date.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync
} from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT, runExpo } from './run.mjs';

const OUT = join(ROOT, 'dist/web');
const STAMP = join(ROOT, '.cache/web-build');
const INPUTS = [
  'package-lock.json',
  'scripts/build-web.mjs',
  'packages/core/src',
  ...[
    'src',
    'assets',
    'public',
    'app.json',
    'global.css',
    'babel.config.js',
    'metro.config.js',
    'tailwind.config.ts'
  ].map(name => `apps/mobile/${name}`)
];

const filesIn = path =>
  statSync(path).isFile()
    ? [path]
    : readdirSync(path)
        .sort()
        .flatMap(name => filesIn(join(path, name)));

const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
for (const file of INPUTS.flatMap(input => filesIn(join(ROOT, input)))) {
  hash.update(file).update(readFileSync(file));
}
const fingerprint = hash.digest('hex');
const isCurrent =
  existsSync(join(OUT, 'index.html')) &&
  existsSync(STAMP) &&
  readFileSync(STAMP, 'utf8') === fingerprint;

if (!isCurrent) {
  console.log(
    'Building the app for the browser. The first time takes a few minutes.'
  );
  rmSync(STAMP, { force: true });
  runExpo('export', '--platform=web', `--output-dir=${OUT}`);
  for (const file of filesIn(OUT).filter(path =>
    /\.(js|css|wasm|ttf)$/.test(path)
  )) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  mkdirSync(join(ROOT, '.cache'), { recursive: true });
  writeFileSync(STAMP, fingerprint);
}
