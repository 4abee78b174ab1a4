import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

function within(folders: (string | undefined)[], names: string[]): string[] {
  return names.flatMap(name => folders.flatMap(folder => folder ? [join(folder, name)] : []));
}

/** CHROME_PATH if set; otherwise an installed Chromium or Chrome, or the one that Playwright downloaded. */
export function findBrowser(): string | undefined {
  const { CHROME_PATH, PATH = '', PROGRAMFILES, LOCALAPPDATA } = process.env;
  if (CHROME_PATH && !existsSync(CHROME_PATH))
    throw new Error(`CHROME_PATH is ${CHROME_PATH}, which does not exist.`);

  return CHROME_PATH || [
    ...within([...PATH.split(delimiter), '/usr/bin'], ['chromium', 'google-chrome', 'google-chrome-stable', 'chromium-browser', 'chrome.exe']),
    ...within(['/Applications', join(homedir(), 'Applications')], ['Chromium.app/Contents/MacOS/Chromium', 'Google Chrome.app/Contents/MacOS/Google Chrome']),
    ...within([PROGRAMFILES, process.env['PROGRAMFILES(X86)'], LOCALAPPDATA], ['Chromium/Application/chrome.exe', 'Google/Chrome/Application/chrome.exe']),
    chromium.executablePath(),
  ].find(path => existsSync(path));
}

export const launchOptions = {
  get executablePath() {
    return findBrowser();
  },
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
    // Some of Chromium's own calls home outlive the flags above; with this, no name but localhost resolves.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.*, EXCLUDE ::1',
  ],
} satisfies LaunchOptions;
