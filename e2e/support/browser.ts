import { findBrowser } from '../../scripts/browser.mjs';

export const BROWSER_OPTIONS = {
  executablePath: findBrowser(),
  args: ['--disable-gpu', '--disable-quic']
};
