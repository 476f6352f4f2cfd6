import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { env } from 'node:process';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable'
];

function usualPlaces() {
  const { PROGRAMFILES, LOCALAPPDATA } = env;
  const windowsFolders = [PROGRAMFILES, env['PROGRAMFILES(X86)'], LOCALAPPDATA];
  return [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    '/opt/google/chrome/chrome',
    '/snap/bin/chromium',
    ...windowsFolders.flatMap(folder =>
      folder ? [join(folder, 'Google/Chrome/Application/chrome.exe')] : []
    )
  ];
}

/**
 * The path of an installed Chromium or Chrome, for Playwright's `executablePath`.
 * Undefined when there is none, which makes Playwright use its own download.
 * @returns {string | undefined}
 */
export function findBrowser() {
  const { CHROME_PATH, PATH = '' } = env;
  if (CHROME_PATH) {
    if (existsSync(CHROME_PATH)) return CHROME_PATH;
    throw new Error(`CHROME_PATH names ${CHROME_PATH}, which does not exist.`);
  }
  const folders = PATH.split(delimiter).filter(Boolean);
  const onPath = COMMANDS.flatMap(name => folders.map(dir => join(dir, name)));
  return [...onPath, ...usualPlaces()].find(path => existsSync(path));
}
