const UPDATE_CHECK_INTERVAL_MS = 30 * 60_000;
const NAVIGATION_POLL_INTERVAL_MS = 200;
const FIRST_PAINT_TIMEOUT_MS = 15_000;
const MISSING_SCRIPT_KEY = 'shoal.missing-script';

/** A reload at a screen change cannot discard unsaved input. */
function reloadOnNextNavigation(currentPath: string): void {
  if (location.pathname === currentPath)
    setTimeout(() => reloadOnNextNavigation(currentPath), NAVIGATION_POLL_INTERVAL_MS);
  else location.reload();
}

/** A tab opened before a release requests chunks that now return 404. Reloads once per URL, so it cannot loop. */
async function reloadIfScriptIsMissing({ target }: Event): Promise<void> {
  if (!(target instanceof HTMLScriptElement) || sessionStorage.getItem(MISSING_SCRIPT_KEY) === target.src)
    return;
  const response = await fetch(target.src, { method: 'HEAD' }).catch(() => null);
  if (response?.status !== 404) return;
  sessionStorage.setItem(MISSING_SCRIPT_KEY, target.src);
  location.reload();
}

function reloadOnNewRelease(container: ServiceWorkerContainer): void {
  let hasUserInteracted = false;
  for (const eventName of ['pointerdown', 'keydown', 'input']) {
    window.addEventListener(eventName, () => (hasUserInteracted = true), { capture: true, once: true });
  }

  let hasController = container.controller !== null;
  container.addEventListener('controllerchange', () => {
    // The first controller serves the release that is already running.
    if (!hasController) hasController = true;
    else if (hasUserInteracted) reloadOnNextNavigation(location.pathname);
    else location.reload();
  });
}

/** Resolves at the first contentful paint, or after `FIRST_PAINT_TIMEOUT_MS` in a tab that does not paint. */
function waitForFirstPaint(): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, FIRST_PAINT_TIMEOUT_MS);
    new PerformanceObserver((entries) => {
      if (entries.getEntriesByName('first-contentful-paint').length > 0) resolve();
    }).observe({ type: 'paint', buffered: true });
  });
}

async function registerServiceWorker(container: ServiceWorkerContainer): Promise<void> {
  reloadOnNewRelease(container);
  // Registration starts the precache, which would compete with the first screen's chunks and fonts.
  await waitForFirstPaint();
  await container.register('/service-worker.js');
  const registration = await container.ready;
  // `update` rejects while offline; the next trigger retries it.
  const checkForUpdate = (): void => void registration.update().catch(() => undefined);
  setInterval(checkForUpdate, UPDATE_CHECK_INTERVAL_MS);
  window.addEventListener('online', checkForUpdate);
  document.addEventListener('visibilitychange', checkForUpdate);
}

/** Precaches the web app so that it opens offline, and reloads it when a new release is deployed. */
export function watchAppUpdates(): void {
  window.addEventListener('error', (event) => void reloadIfScriptIsMissing(event), { capture: true });
  // Without a service worker (no HTTPS, or blocked by the browser) the app needs a connection to open.
  if ('serviceWorker' in navigator) registerServiceWorker(navigator.serviceWorker).catch(() => undefined);
}
