import { readFile } from 'node:fs/promises';
import { expect } from './app';

// A private browser context keeps its files in another process, where a large commit is slow.
const WHILE_IMPORTING = { timeout: 90_000 };

/** A backup file as an object: `records` by type, and optionally `settings`. */
export const backupOf = (records, settings) => ({
  format: 'workout-nutrition-log',
  version: 1,
  settings,
  records
});

/** Presses a button that opens the file picker, and picks a backup object or some text. */
export async function pickBackup(app, contents, button = 'Import backup') {
  const chooser = app.page.waitForEvent('filechooser');
  await app.press(button);
  const text =
    typeof contents === 'string' ? contents : JSON.stringify(contents);
  await (
    await chooser
  ).setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text)
  });
}

/** From Settings › Data. */
export async function importBackup(app, contents) {
  await pickBackup(app, contents);
  await app.press('Import');
  await expect(app.dialog).toBeHidden(WHILE_IMPORTING);
}

/** In place of `app.start`: a fresh install, restored from a backup at first run, on `path`. */
export async function startWithBackup(app, contents, path = '/') {
  await app.page.goto(path);
  await pickBackup(app, contents, 'Restore a backup');
  await app.press('Import');
  await expect(app.button('Continue')).toBeHidden(WHILE_IMPORTING);
}

/** Presses a button, and returns the name and text of the file that it saves. */
export async function download(app, button) {
  const started = app.page.waitForEvent('download');
  await app.press(button);
  const file = await started;
  return {
    name: file.suggestedFilename(),
    text: await readFile(await file.path(), 'utf8')
  };
}

/** From Settings › Data. */
export const exportBackup = async app =>
  JSON.parse((await download(app, 'Export backup')).text);
