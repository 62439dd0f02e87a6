import { describe, expect, test } from 'vitest';
import { day, TERMS } from '../support/cast';
import { refusal } from '../support/person';
import { startShoal } from '../support/server';

const OVERTIME = { daily_hours: '8.00', weekly_hours: null, multiplier: '1.5' };

const shoal = await startShoal();

/** Hires Inês on the default terms, and Bruno on `secondTerms`. */
async function createCrew(secondTerms = {}) {
  const { employer, pool, worker, assignment } = await shoal.working();
  const secondWorker = await shoal.member(pool, { display_name: 'Bruno Dias' });
  const secondAssignment = await shoal.hire(
    employer,
    await shoal.openJob(employer, pool),
    secondWorker,
    secondTerms,
  );
  const assignment_ids = [assignment.id, secondAssignment.id];
  return {
    employer,
    worker,
    changeCrew: (path, fields = {}) => employer.post(`/assignments/${path}`, { assignment_ids, ...fields }),
    getAssignments: () => Promise.all(assignment_ids.map((id) => employer.get(`/assignments/${id}`))),
  };
}

describe('rates', () => {
  test('someone who starts after the date gets the rate from their first day', async () => {
    const { changeCrew, getAssignments } = await createCrew({ start_date: day(5) });
    await changeCrew('rates', { hourly_rate: '22,5', from_date: day(0) });
    expect(await getAssignments()).toMatchObject([
      { rates: [{ from_date: day(0), hourly_rate: '22.50' }] },
      { rates: [{ from_date: day(5), hourly_rate: '22.50' }] },
    ]);
  });

  test.each([
    { secondTerms: { end_date: day(-1) }, expected: 'Bruno Dias’s assignment ends before this date' },
    { secondTerms: { currency: 'USD' }, expected: 'different currencies' },
  ])('no rate changes after the error "$expected"', async ({ secondTerms, expected }) => {
    const { changeCrew, getAssignments } = await createCrew(secondTerms);
    const { message } = await refusal(changeCrew('rates', { hourly_rate: '22', from_date: day(0) }));
    expect(message).toContain(expected);
    expect(await getAssignments()).toMatchObject([{ rates: [] }, { rates: [] }]);
  });
});

describe('overtime', () => {
  test('is set on every assignment', async () => {
    const { changeCrew, getAssignments } = await createCrew();
    await changeCrew('overtime', OVERTIME);
    expect(await getAssignments()).toMatchObject([{ overtime: OVERTIME }, { overtime: OVERTIME }]);
  });

  test('is turned off on every assignment', async () => {
    const { changeCrew, getAssignments } = await createCrew();
    await changeCrew('overtime', OVERTIME);
    await changeCrew('overtime/removals');
    expect(await getAssignments()).toMatchObject([{ overtime: null }, { overtime: null }]);
  });

  test('sends no second notice for the same terms', async () => {
    const { worker, changeCrew } = await createCrew();
    await changeCrew('overtime', OVERTIME);
    expect(await changeCrew('overtime', OVERTIME)).toEqual({ changed: 0 });
    const notices = await worker.all('/notices');
    expect(notices.filter(({ title }) => title.startsWith('Your pay'))).toHaveLength(1);
  });
});

describe('approvers', () => {
  test('every assignment gets the new approver', async () => {
    const { employer, changeCrew, getAssignments } = await createCrew();
    const { id: approver_id } = await shoal.recruiter(employer);
    await changeCrew('approvers', { approver_id });
    expect(await getAssignments()).toMatchObject([{ approver_id }, { approver_id }]);
  });

  test('choosing the current approver changes nothing', async () => {
    const { employer, changeCrew } = await createCrew();
    expect(await changeCrew('approvers', { approver_id: employer.id })).toEqual({ changed: 0 });
  });

  test('the approver of a hired crew gets one notice', async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    const approver = await shoal.recruiter(employer);
    const job = await shoal.openJob(employer, pool, { openings: 2 });
    const pipelinePath = `/jobs/${job.id}/pipeline`;
    await employer.post(`${pipelinePath}/additions`, {
      talent_ids: [worker.id, (await shoal.member(pool)).id],
    });
    const entry_ids = (await employer.all(pipelinePath)).map(({ id }) => id);
    await employer.post(`${pipelinePath}/hires`, { ...TERMS, entry_ids, approver_id: approver.id });
    expect(await approver.all('/notices')).toMatchObject([
      { title: 'You are the approver for 2 assignments' },
    ]);
  });
});
