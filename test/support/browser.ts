import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect as expectOfPage } from '@playwright/test';
import axe from 'axe-core';
import { afterAll, onTestFinished } from 'vitest';
import { DESKTOP, getContextOptions, launchChromium, PHONE } from '../../tools/chromium';
import { ROOT, startProduction } from '../../tools/production';
import { castFor } from './cast';
import { prepareSite } from './site';

const TIMEOUT_MS = 20_000;

export const expect = expectOfPage.configure({ timeout: TIMEOUT_MS });

export { DESKTOP, PHONE };

/** The production build on an empty database, and Chromium, for one test file. */
export async function openShoal(settings = {}) {
  const site = await prepareSite({ isMigrated: true });
  const showWarning = (line) => JSON.parse(line).level >= 40 && console.warn(line);
  const [server, browser] = await Promise.all([
    startProduction({ ...site.settings, ...settings }, showWarning),
    launchChromium(),
  ]);
  afterAll(() => Promise.all([browser.close(), server.stop()]));

  /** Creates an isolated browser context, signed in as `person` unless that is null. */
  async function createContext(person, device = DESKTOP) {
    const session = person && { access_token: person.token, user: person.user };
    const context = await browser.newContext({ ...getContextOptions(server.url, session), ...device });
    context.setDefaultTimeout(TIMEOUT_MS);
    return context;
  }

  /** Opens `path` in a new context that closes with the test. An uncaught error in it fails the test. */
  async function open(person, path, device = DESKTOP) {
    const context = await createContext(person, device);
    const errors = [];
    context.on('weberror', (failure) => errors.push(failure.error().stack));
    onTestFinished(async () => {
      await context.close();
      expect(errors).toEqual([]);
    });
    const page = await context.newPage();
    await page.goto(path);
    return page;
  }

  const env = { ...process.env, ...site.settings, PUBLIC_URL: server.url };
  const runDailyJob = () => promisify(execFile)('npm', ['run', 'daily'], { cwd: ROOT, env });

  return { ...castFor(server.url, site), createContext, open, runDailyJob };
}

export async function findAxeViolations(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join('\n')}`);
}

export async function expectAccessible(page) {
  expect(await findAxeViolations(page)).toEqual([]);
}
