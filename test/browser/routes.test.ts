import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, test } from 'vitest';
import { ROOT } from '../../tools/production';
import { DESKTOP, expect, findAxeViolations, openShoal } from '../support/browser';
import { createLongNameFixture } from '../support/long-names';
import { createNavigator, findOverflowingElements } from '../support/page-audit';
import { buildWebRoutes } from '../support/web-routes';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };
const AUDIT_TIMEOUT_MS = 400_000;

const shoal = await openShoal();
const fixture = await createLongNameFixture(shoal);

/** Visits every URL that `role` may open. Each finding is prefixed with its URL. */
async function auditRoutes(role, device) {
  const findings = { loadErrors: [], axeViolations: [], overflows: [], externalRequests: [] };
  const urls = Object.values(buildWebRoutes(fixture, role)).flatMap((route) =>
    route.roles.includes(role) ? route.urls : [],
  );
  const context = await shoal.createContext(fixture.users[role], device);
  const page = await context.newPage();
  const addFindings = (kind, messages) =>
    findings[kind].push(...messages.map((text) => `${page.url()} ${text}`));
  page.on('pageerror', (error) => addFindings('loadErrors', [error.stack]));
  page.on('request', (request) => {
    const isExternal = request.url().startsWith('http') && new URL(request.url()).origin !== shoal.url;
    if (isExternal) addFindings('externalRequests', [request.url()]);
  });
  // A request that the content policy blocks is reported on the console only.
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) addFindings('externalRequests', [message.text()]);
  });

  const navigateTo = createNavigator(page);
  await page.goto(urls[0]);
  await page.getByRole('heading', { level: 1 }).waitFor();
  for (const url of urls) {
    await navigateTo(url);
    if (!page.url().startsWith(shoal.url + url.split('?')[0])) addFindings('loadErrors', [`expected ${url}`]);
    addFindings(
      'loadErrors',
      await page.getByText(/did not load|was last loaded|^Not available$/).allTextContents(),
    );
    addFindings('overflows', await findOverflowingElements(page));
    addFindings('axeViolations', await findAxeViolations(page));
  }
  await context.close();
  return findings;
}

test('every route file in app/ has an entry in buildWebRoutes', async () => {
  const fileNames = await readdir(join(ROOT, 'app'), { recursive: true });
  const routeNames = fileNames
    .filter((name) => name.endsWith('.tsx') && !name.endsWith('_layout.tsx'))
    .map((name) => name.replace('.tsx', ''));

  expect(Object.keys(buildWebRoutes(fixture)).sort()).toEqual(routeNames.sort());
});

// An admin can open every route of a recruiter, so one of the two roles covers the desktop layouts.
describe.each([
  { role: 'anonymous', device: SMALL_PHONE },
  { role: 'newcomer', device: SMALL_PHONE },
  { role: 'talent', device: SMALL_PHONE },
  { role: 'recruiter', device: SMALL_PHONE },
  { role: 'admin', device: SMALL_PHONE },
  { role: 'talent', device: DESKTOP },
  { role: 'admin', device: DESKTOP },
])('every route, as $role at $device.viewport.width px', ({ role, device }) => {
  let findings;
  beforeAll(async () => {
    findings = await auditRoutes(role, device);
  }, AUDIT_TIMEOUT_MS);

  test('loads without an error', () => expect(findings.loadErrors).toEqual([]));

  test('has no axe violations', () => expect(findings.axeViolations).toEqual([]));

  test('fits the width of the viewport', () => expect(findings.overflows).toEqual([]));

  test('calls no other origin', () => expect(findings.externalRequests).toEqual([]));
});
