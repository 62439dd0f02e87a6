import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { WEB_DIR } from '@shoal/server/paths';
import { build } from 'esbuild';
import { exportApp } from './expo';
import { ROOT } from './production';

const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function buildServer(): Promise<void> {
  const outdir = join(ROOT, 'server/dist');
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/main.ts', 'server/src/daily.ts'],
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    // The workspace is TypeScript, so it goes into the bundle while the packages stay outside.
    alias: { '@shoal/core': './core/src' },
  });
}

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  for (const [ending, pack] of Object.entries(COMPRESSORS))
    await writeFile(`${path}.${ending}`, await pack(bytes));
}

await buildServer();
await exportApp(WEB_DIR, '--platform', 'web');
const names = await readdir(WEB_DIR, { recursive: true });
await Promise.all(
  names.filter((name) => /\.(js|css|ttf)$/.test(name)).map((name) => compress(join(WEB_DIR, name))),
);
