import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { API_PREFIX } from '@shoal/core/contract/route';
import { MB } from '@shoal/core/limits';
import { PARSERS_DIR, WEB_DIR } from '@shoal/server/paths';
import { generateSW } from 'workbox-build';
import { bundleEntryPoints, bundleParsers } from './bundle-server';
import { exportApp } from './expo';
import { ROOT } from './production';

const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function buildServer(): Promise<void> {
  const outdir = join(ROOT, 'server/dist');
  await rm(outdir, { recursive: true, force: true });
  await bundleEntryPoints(['server/src/main.ts', 'server/src/daily.ts', 'server/src/backup.ts'], outdir);
  await bundleParsers(PARSERS_DIR);
}

/** Precaches every screen. API responses are excluded, because the app caches them per user. */
async function buildServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(WEB_DIR, 'service-worker.js'),
    globDirectory: WEB_DIR,
    globPatterns: ['**/*.{html,js,css,woff2,png,ico}'],
    // The default ignores node_modules, which is where Expo exports the router's images.
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 10 * MB,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [new RegExp(`^${API_PREFIX}/`)],
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  // A warning means that a file was not precached, so a screen would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  for (const [ending, pack] of Object.entries(COMPRESSORS))
    await writeFile(`${path}.${ending}`, await pack(bytes));
}

await buildServer();
await exportApp(WEB_DIR, '--platform', 'web');
await buildServiceWorker();
const names = await readdir(WEB_DIR, { recursive: true });
await Promise.all(
  names.filter((name) => /\.(js|css)$/.test(name)).map((name) => compress(join(WEB_DIR, name))),
);
