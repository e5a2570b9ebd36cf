import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { announce, run } from './run';
import { installSystemPackage } from './system-package';

const programNames = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const usualPlaces = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export function findBrowser(): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = programNames.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return (
    process.env.CHROMIUM_PATH ??
    [...onPath, ...usualPlaces, chromium.executablePath()].find(existsSync)
  );
}

/** One already on the machine; else the system's package, where we may install it; else Playwright's. */
export async function ensureBrowser(): Promise<string> {
  if (!findBrowser()) await installSystemPackage('chromium');
  if (!findBrowser()) {
    announce("Installing Playwright's Chromium");
    await run('npx playwright install chromium');
  }
  return findBrowser() ?? chromium.executablePath();
}
