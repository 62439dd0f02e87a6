import { compactDailyHours } from '@shoal/server/reports/weekly-hours';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MARCH, march, timesheet } from '../support/pay';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const date = fc.constantFrom(march(1), march(2), march(3), march(9));
const status = fc.constantFrom('draft', 'submitted', 'approved', 'rejected');

/** A statement, and its parameters after the assignment's id. */
const write = fc.oneof(
  fc.tuple(
    fc.constant(`
      insert into time_entries (assignment_id, company_id, client_id, entered_by, work_date, status, hours)
      select id, company_id, gen_random_uuid(), talent_id, $2, $3, hours
      from assignments, unnest('{0.25, 1.5}'::numeric[]) hours where id = $1`),
    date,
    status,
  ),
  fc.tuple(
    fc.constant('update time_entries set status = $3 where assignment_id = $1 and work_date <= $2'),
    date,
    status,
  ),
  fc.tuple(
    fc.constant(
      'update time_entries set work_date = $3, hours = 2 where assignment_id = $1 and work_date = $2',
    ),
    date,
    date,
  ),
  fc.tuple(fc.constant('delete from time_entries where assignment_id = $1 and work_date = $2'), date),
);

test("after any writes, a company's summary equals the one that is summed from its entries", async () => {
  const { employer, assignment } = await timesheet(shoal);
  await fc.assert(
    fc.asyncProperty(fc.array(write), fc.boolean(), async (writes, isCompacted) => {
      for (const [statement, ...values] of writes) await shoal.query(statement, [assignment.id, ...values]);
      if (isCompacted)
        await Promise.all([compactDailyHours(shoal.runtime), compactDailyHours(shoal.runtime)]);
      const expected = await employer.get('/reports/summary', { ...MARCH, assignment_id: assignment.id });
      expect(await employer.get('/reports/summary', MARCH)).toEqual(expected);
    }),
    { numRuns: 40, endOnFailure: true },
  );
});

test('the daily job leaves one row for a date', async () => {
  const { assignment, approveTime } = await timesheet(shoal);
  await approveTime(march(9), '2');
  await approveTime(march(9), '3');
  await shoal.runDailyJob();
  const rows = await shoal.query('select status, hours from daily_hours where company_id = $1', [
    assignment.company_id,
  ]);
  expect(rows).toEqual([{ status: 'approved', hours: '5.00' }]);
});
