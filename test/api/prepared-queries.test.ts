import { deriveParameter } from '@shoal/server/platform/db/placeholders';
import { definePreparedQuery } from '@shoal/server/platform/db/prepared';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { startShoal } from '../support/server';

const { db } = (await startShoal()).runtime;

test('inputs of one shape share a statement, and each has its own values', async () => {
  const build = vi.fn(({ caller, count }) => sql`select ${caller.id}::text as id, ${count}::int as count`);
  const query = definePreparedQuery(build);
  expect(await query(db, { caller: { id: 'first' }, count: 1 })).toEqual([{ id: 'first', count: 1 }]);
  expect(await query(db, { caller: { id: 'second' }, count: 2 })).toEqual([{ id: 'second', count: 2 }]);
  expect(build).toHaveBeenCalledOnce();
});

test.each([
  { role: 'admin' },
  { limit: 5 },
  { flag: true },
  { flag: false },
  { text: '' },
  { count: 0 },
  { cursor: null },
])('the builder receives %j unchanged', async (input) => {
  const build = vi.fn(() => sql`select`);
  await definePreparedQuery(build)(db, input);
  expect(build.mock.calls[0][0]).toEqual(input);
});

test.each(["'; select 1 --", '$0', '\\'])(
  'the text %s is a parameter, and never part of the statement',
  async (text) => {
    const query = definePreparedQuery(
      (input) => sql`select ${input.text}::text as text, current_query() as statement`,
    );
    expect(await query(db, { text })).toEqual([
      { text, statement: 'select $1::text as text, current_query() as statement' },
    ]);
  },
);

test('a derived parameter is computed at each execution', async () => {
  const query = definePreparedQuery(
    ({ text }) => sql`select ${deriveParameter(text, ({ length }) => length)}::int as length`,
  );
  expect([await query(db, { text: 'a' }), await query(db, { text: 'abc' })]).toEqual([
    [{ length: 1 }],
    [{ length: 3 }],
  ]);
});

test('a statement that was built outside a transaction runs inside one', async () => {
  const query = definePreparedQuery(() => sql`select current_setting('transaction_read_only') as read_only`);
  await query(db, {});
  expect(await db.transaction((tx) => query(tx, {}), { accessMode: 'read only' })).toEqual([
    { read_only: 'on' },
  ]);
});
