import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '../../tools/production';

/** String literals of dev/, which would survive minification. */
const DEV_LITERALS = [
  '/dev/logins',
  '/dev/mailbox',
  '/dev/push',
  'ines.araujo@example.com',
  'douro-marine.example',
  'Test logins',
  'Tejo Live',
  'a secret that only development ever uses',
];

async function readCode(directory) {
  const fileNames = await readdir(join(ROOT, directory), { recursive: true });
  const codeFileNames = fileNames.filter((name) => /\.(js|json|html|tsx?)$/.test(name));
  const contents = await Promise.all(
    codeFileNames.map((name) => readFile(join(ROOT, directory, name), 'utf8')),
  );
  return contents.join('\n');
}

const findDevLiterals = (code) => DEV_LITERALS.filter((literal) => code.includes(literal));

test('every literal in DEV_LITERALS occurs in dev/', async () => {
  expect(findDevLiterals(await readCode('dev'))).toEqual(DEV_LITERALS);
});

test.each([
  'server/dist',
  'dist/web',
  'dist/phones/_expo/static/js/ios',
  'dist/phones/_expo/static/js/android',
])('%s contains no literal of dev/', async (directory) => {
  const code = await readCode(directory);

  expect(code.includes('/auth/verify'), `${directory} is not a readable build`).toBe(true);
  expect(findDevLiterals(code)).toEqual([]);
});

test('the server bundle contains modules from core/ and server/ only', async () => {
  // esbuild precedes each module with a comment that holds its path.
  const moduleComments = (await readCode('server/dist')).matchAll(/^\/\/ (\w+)\/\S+\.ts$/gm);

  expect(new Set(Array.from(moduleComments, ([, directory]) => directory))).toEqual(
    new Set(['core', 'server']),
  );
});
