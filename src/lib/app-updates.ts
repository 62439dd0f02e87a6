const UPDATE_CHECK_INTERVAL_MS = 30 * 60_000;
const IDLE_CHECK_INTERVAL_MS = 2000;
const MISSING_SCRIPT_KEY = 'shoal.missing-script';

function hasUnsavedInput(): boolean {
  const fields = document.querySelectorAll<HTMLInputElement | HTMLTextAreaElement>('input, textarea');
  const isTyping = [...fields].some((field) => field.value !== '' || field === document.activeElement);
  return isTyping || document.querySelector('[role="dialog"]') !== null;
}

function reloadWhenIdle(): void {
  if (hasUnsavedInput()) setTimeout(reloadWhenIdle, IDLE_CHECK_INTERVAL_MS);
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

async function registerServiceWorker(container: ServiceWorkerContainer): Promise<void> {
  let previousController = container.controller;
  container.addEventListener('controllerchange', () => {
    // The first controller serves the release that is already running.
    if (previousController) reloadWhenIdle();
    previousController = container.controller;
  });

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
