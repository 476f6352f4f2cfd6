#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../../package.json';
import { readConfig } from './config';

const program = new Command('workout-nutrition-log')
  .description('The server and web app of Workout Nutrition Log.')
  .version(version);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app')
  .action(async () => {
    const { startServer } = await import('./server');
    const { url, stop } = await startServer(readConfig(process.env));
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
    console.log(`Workout Nutrition Log is running at ${url}`);
  });

program
  .command('import-products')
  .description('load barcodes from an Open Food Facts export')
  .argument('<file>', 'the downloaded CSV or JSONL file, gzipped or not')
  .action(async (file: string) => {
    const { runImport } = await import('./products/import.command');
    await runImport(readConfig(process.env), file);
  });

await program.parseAsync().catch((error: Error) => {
  program.error(error.message);
});
