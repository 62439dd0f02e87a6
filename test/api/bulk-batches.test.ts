import { expect, test } from 'vitest';
import { MARCH, march, readCsv, SPRING } from '../support/pay';
import { startShoal } from '../support/server';

const shoal = await startShoal();

/** More than two batches of assignments. */
const ASSIGNMENT_COUNT = 520;
const TALENT_NAMES = Array.from({ length: ASSIGNMENT_COUNT }, (_, index) => `Talent ${1000 + index}`);
/** 7.5 h at 10.03 is rounded to 75.23 for each assignment. */
const EXPECTED_TOTALS = { hours: '3900.00', pay: [{ currency: 'EUR', amount: '39119.60' }] };

/** Returns the admin of a company with one approved entry for each of `TALENT_NAMES`. */
async function createLargeCompany() {
  const { employer, assignment } = await shoal.working(SPRING);
  await shoal.query(
    `with talent as (
       insert into users (role, display_name, name_key)
       select 'talent', name, lower(name) from unnest($2::text[]) name returning id
     ), hires as (
       insert into assignments
         (company_id, job_id, talent_id, approver_id, start_date, end_date, hourly_rate, currency, time_zone)
       select company_id, job_id, talent.id, approver_id, start_date, end_date, 10.03, currency, time_zone
       from assignments, talent where assignments.id = $1 returning *
     )
     insert into time_entries (assignment_id, company_id, entered_by, client_id, work_date, hours, status)
     select id, company_id, talent_id, gen_random_uuid(), $3, 7.5, 'approved' from hires`,
    [assignment.id, TALENT_NAMES, march(9)],
  );
  return employer;
}

const getNames = (lines) => lines.map(({ talent_name }) => talent_name);

test("a report's totals include every batch", async () => {
  const admin = await createLargeCompany();
  expect(await admin.get('/reports/summary', MARCH)).toMatchObject(EXPECTED_TOTALS);
});

test.each(['/reports.csv', '/reports/entries.csv'])('%s lists every batch in name order', async (path) => {
  const admin = await createLargeCompany();
  expect(getNames(readCsv(await admin.get(path, MARCH)))).toEqual(TALENT_NAMES);
});

test("a pay run's totals include every batch", async () => {
  const admin = await createLargeCompany();
  expect(await admin.post('/pay-runs', { through: MARCH.to })).toMatchObject({
    people: ASSIGNMENT_COUNT,
    totals: EXPECTED_TOTALS,
  });
});

test('a pay run stores the lines of every batch in name order', async () => {
  const admin = await createLargeCompany();
  const run = await admin.post('/pay-runs', { through: MARCH.to });
  expect(getNames(await admin.all(`/pay-runs/${run.id}/lines`))).toEqual(TALENT_NAMES);
});

test("a preview's digest does not depend on the order of its lines", async () => {
  const admin = await createLargeCompany();
  const { digest } = await admin.get('/next-pay-run', { through: MARCH.to });
  await shoal.query(`update users set name_key = 'zoe' where display_name = $1`, [TALENT_NAMES[0]]);
  expect(await admin.get('/next-pay-run', { through: MARCH.to })).toMatchObject({ digest });
});
