import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished, test } from 'vitest';
import { expect, openShoal, PHONE } from '../support/browser';

const shoal = await openShoal();

/** Proxies the web app. Browsers detect a release by the bytes of the service worker, which `deployRelease` changes. */
async function startReleaseProxy() {
  let releaseNumber = 1;
  const proxy = createServer(async (request, response) => {
    const upstream = await fetch(shoal.url + request.url);
    response.writeHead(upstream.status, { 'Content-Type': upstream.headers.get('Content-Type') });
    response.write(Buffer.from(await upstream.arrayBuffer()));
    response.end(request.url === '/service-worker.js' ? `\n// Release ${releaseNumber}` : undefined);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return { url: `http://127.0.0.1:${proxy.address().port}`, deployRelease: () => (releaseNumber += 1) };
}

async function openInstalledApp() {
  const proxy = await startReleaseProxy();
  const page = await shoal.open(null, `${proxy.url}/sign-in`, { ...PHONE, serviceWorkers: 'allow' });
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

  /** Deploys while the browser is offline, because reconnecting triggers the update check. */
  async function deployAndReconnect() {
    await page.context().setOffline(true);
    proxy.deployRelease();
    await page.context().setOffline(false);
  }
  return { page, deployAndReconnect };
}

test('an untouched page reloads after a new release', async () => {
  const { page, deployAndReconnect } = await openInstalledApp();
  await Promise.all([page.waitForEvent('load'), deployAndReconnect()]);
  expect(await page.evaluate(() => performance.getEntriesByType('navigation')[0].type)).toBe('reload');
});

test('a page with typed text reloads only at the next navigation', async () => {
  const { page, deployAndReconnect } = await openInstalledApp();
  await page.getByLabel('E-mail').fill('ines@example.com');
  await page.evaluate(() => void (window.previousController = navigator.serviceWorker.controller));
  await deployAndReconnect();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== window.previousController);
  await expect(page.getByLabel('E-mail')).toHaveValue('ines@example.com');

  await Promise.all([page.waitForEvent('load'), page.evaluate(() => history.pushState(null, '', '/work'))]);
});
