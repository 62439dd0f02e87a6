import type { Session } from '@shoal/core/contract/accounts';
import { type Browser, type BrowserContextOptions, chromium } from 'playwright-core';
import which from 'which';

// The headless shell comes first, because it needs about a third less CPU than the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-sync'] });
}

export const PHONE = { viewport: { width: 390, height: 844 } };
export const DESKTOP = { viewport: { width: 1280, height: 800 } };

/** Options for a browser context in which the app at `serverUrl` starts with `session`, or signed out if it is null. */
export function getContextOptions(serverUrl: string, session: Session | null): BrowserContextOptions {
  const localStorage = [{ name: 'shoal.session', value: JSON.stringify({ state: { session }, version: 0 }) }];
  return {
    baseURL: serverUrl,
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
  };
}
