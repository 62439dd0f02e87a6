import { join } from 'node:path';
import { bundleParsers } from '../../tools/bundle-server';
import { ROOT } from '../../tools/production';

/** Bundles the file parsers, which an in-process server runs as child processes. */
export async function setup(project) {
  const parserDirectory = join(ROOT, 'server/.cache/test-parsers');
  await bundleParsers(parserDirectory);
  project.provide('parserDirectory', parserDirectory);
}
