import { MAX_POSTING_OFFSETS } from '@shoal/server/search/schema';
import { expect, test } from 'vitest';
import { plainSearch } from '../../tools/plain-search';
import { day } from '../support/cast';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const employer = await shoal.admin();
const pool = await shoal.pool(employer);
const members = await shoal.query(
  `with new_users as (insert into users (role) select 'talent' from generate_series(1, $1) returning id),
   new_profiles as (
     insert into profiles (user_id, employment_status, hours_per_week, remote_ok)
     select id, 'contracting', 40, false from new_users)
   insert into pool_members (pool_id, user_id, status) select $2, id, 'member' from new_users returning user_id`,
  [2 * MAX_POSTING_OFFSETS, pool.id],
);
const memberIds = members.map(({ user_id }) => user_id);

/** Gives the skill `name` at `level` to the members from `startIndex` up to `endIndex`, and to no others. */
async function setHolders(name, level, startIndex, endIndex) {
  await shoal.query('delete from skills where name = $1 and level = $2', [name, level]);
  await shoal.query(
    'insert into skills (user_id, name, name_key, level) select unnest($1::uuid[]), $2, $2, $3',
    [memberIds.slice(startIndex, endIndex), name, level],
  );
}

async function countQualified(name) {
  return (await employer.post('/talent/count', { skills: [{ name, min_level: 1 }] })).qualified;
}

test('a posting keeps its people as it grows into a bitmap and shrinks again', async () => {
  for (const holderCount of [3, MAX_POSTING_OFFSETS, 7, MAX_POSTING_OFFSETS + 1, memberIds.length, 2]) {
    await setHolders('rigging', 3, 0, holderCount);
    expect(await countQualified('rigging')).toBe(holderCount);
  }
});

test('a search over a bitmap and a list of offsets gives the rows of the plain query', async () => {
  await setHolders('welding', 5, 5, 20);
  await setHolders('welding', 3, 37, memberIds.length);
  const skills = [{ name: 'welding', min_level: 3 }];
  const requirements = { skills, start_date: day(), city: null, remote: false };
  const { text, values } = plainSearch({ ...requirements, pool_ids: [pool.id], today: day(), limit: 100 });

  const { items } = await employer.post('/talent/search', { skills, limit: 100 });
  expect(items.map(({ talent_id, fit }) => ({ talent_id, score: fit.score }))).toEqual(
    await shoal.query(text, values),
  );
});

test.each([1, MAX_POSTING_OFFSETS + 1])(
  'a posting of %i people is deleted when they all leave it',
  async (holderCount) => {
    await setHolders('diving', 3, 0, holderCount);
    await countQualified('diving');
    await setHolders('diving', 3, 0, 0);
    await countQualified('diving');
    expect(await shoal.query(`select term from search_postings where term like '%diving%'`)).toEqual([]);
  },
);
