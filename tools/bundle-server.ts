import { build } from 'esbuild';
import { ROOT } from './production';

export async function bundleEntryPoints(entryPoints: string[], outdir: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints,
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

/** `outputDirectory` must be inside server/, so that the bundles resolve its packages. */
export function bundleParsers(outputDirectory: string): Promise<void> {
  return bundleEntryPoints(
    ['server/src/parsers/document.ts', 'server/src/parsers/spreadsheet.ts'],
    outputDirectory,
  );
}
