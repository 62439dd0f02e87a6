import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { createCsvFile } from '@shoal/server/platform/csv';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCsv } from '../support/pay';

const COLUMNS = { cell: (value) => value, after: () => 'end' };
const readBack = async (value) => readCsv(await text(createCsvFile('a.csv', COLUMNS, [[value]]).body));

test.each(['=1+1', '+351 22 000', '-2+3', '@SUM(A1)', '\tx', '\nx', '\rx', '-1\n=1'])(
  '%j stays text',
  async (value) => {
    expect(await readBack(value)).toEqual([{ cell: `'${value}`, after: 'end' }]);
  },
);

test.each(['-16.00', -3, '7.50'])('%j stays a number', async (value) => {
  expect(await readBack(value)).toEqual([{ cell: String(value), after: 'end' }]);
});

test('any other text comes back as it was, in one cell', () => {
  const awkward = fc.string({ unit: fc.constantFrom('"', ',', ';', '\r', '\n', '\t', ' ', 'ë', '=') });
  return fc.assert(
    fc.asyncProperty(awkward, async (rest) => {
      expect(await readBack(`a${rest}`)).toEqual([{ cell: `a${rest}`, after: 'end' }]);
    }),
  );
});

test('reads no further than its reader has', async () => {
  let read = 0;
  function* batches() {
    for (; read < 1000; read++) yield ['x'.repeat(100_000)];
  }
  const { body } = createCsvFile('a.csv', COLUMNS, batches());
  await once(body, 'readable');
  await setImmediate();
  expect(read).toBeLessThan(3);
});

test('a value that repeats in consecutive rows is escaped in each of them', async () => {
  const rows = readCsv(await text(createCsvFile('a.csv', COLUMNS, [['=1', '=1', null, '=1']]).body));
  expect(rows.map(({ cell }) => cell)).toEqual(["'=1", "'=1", '', "'=1"]);
});
