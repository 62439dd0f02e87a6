import { describe, expect, test } from 'vitest';
import { day, TERMS } from '../support/cast';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

async function candidates(count, openings) {
  const employer = await shoal.admin();
  const pool = await shoal.pool(employer);
  const job = await shoal.openJob(employer, pool, { openings });
  const people = await Promise.all(Array.from({ length: count }, () => shoal.member(pool)));
  const path = `/jobs/${job.id}/pipeline`;
  const entries = await Promise.all(people.map(({ id }) => employer.post(path, { talent_id: id })));
  const terms = { ...TERMS, approver_id: employer.id };
  return {
    employer,
    job,
    people,
    entries,
    hire: ({ id }, changes = {}, staff = employer) =>
      staff.post(`/pipeline/${id}/hire`, { ...terms, ...changes }),
    hireCrew: (crew) => employer.post(`${path}/hires`, { ...terms, entry_ids: crew.map(({ id }) => id) }),
    undo: ({ id }) => employer.delete(`/pipeline/${id}/hire`),
    async state() {
      const { status, filled, funnel } = await employer.get(`/jobs/${job.id}`);
      return {
        status,
        filled,
        hired: funnel.hired,
        assignments: (await employer.all('/assignments')).length,
      };
    },
  };
}

const NOBODY_HIRED = { status: 'open', filled: 0, hired: 0, assignments: 0 };
const titles = async (person) => (await person.all('/notices')).map(({ title }) => title);

describe('hiring', () => {
  test('check 4: the hire for the only opening fills the job, and a second is refused', async () => {
    const { entries, hire, state } = await candidates(2, 1);
    expect(await hire(entries[0])).toMatchObject({ status: 'active', hourly_rate: '20.00' });
    expect(await refusal(hire(entries[1]))).toMatchObject({
      status: 422,
      message: expect.stringContaining('filled'),
    });
    expect(await state()).toEqual({ status: 'filled', filled: 1, hired: 1, assignments: 1 });
  });

  test('the race for the last opening has one winner', async () => {
    const { employer, entries, hire, state } = await candidates(6, 1);
    const staff = [employer, await shoal.recruiter(employer)];
    const race = entries.map((entry, index) => hire(entry, {}, staff[index % 2]));
    expect(await statuses(race)).toEqual([200, 422, 422, 422, 422, 422]);
    expect(await state()).toEqual({ status: 'filled', filled: 1, hired: 1, assignments: 1 });
  });

  test('a double tap hires once', async () => {
    const { entries, hire, state } = await candidates(1, 3);
    expect(await statuses([hire(entries[0]), hire(entries[0])])).toEqual([200, 409]);
    expect(await state()).toEqual({ status: 'open', filled: 1, hired: 1, assignments: 1 });
  });

  test('a crew is hired whole or not at all', async () => {
    const { entries, hireCrew, state } = await candidates(3, 2);
    expect(await refusal(hireCrew(entries))).toMatchObject({ message: 'This job has room for only 2 more.' });
    expect(await state()).toEqual(NOBODY_HIRED);
    await hireCrew(entries.slice(1));
    expect(await state()).toEqual({ status: 'filled', filled: 2, hired: 2, assignments: 2 });
  });

  test('bad terms are refused by their field', async () => {
    const { entries, hire, state } = await candidates(1, 1);
    const stranger = await shoal.admin();
    const bad = {
      end_date: day(-61),
      hourly_rate: '0',
      currency: 'EURO',
      approver_id: stranger.id,
      time_zone: 'Mars',
    };
    for (const [field, value] of Object.entries(bad)) {
      const { status, fields } = await refusal(hire(entries[0], { [field]: value }));
      expect([status, Object.keys(fields)]).toEqual([422, [field]]);
    }
    expect(await state()).toEqual(NOBODY_HIRED);
  });

  test('a job that is not open takes no hire', async () => {
    const { job, entries, hire } = await candidates(1, 1);
    await shoal.query(`update jobs set status = 'closed' where id = $1`, [job.id]);
    expect(await refusal(hire(entries[0]))).toMatchObject({ message: 'Only an open job can be hired for.' });
  });

  test('someone who cannot sign in is not hired', async () => {
    const { people, entries, hire } = await candidates(2, 2);
    await shoal.query('update users set email = null where id = $1', [people[0].id]);
    await shoal.query('update users set email = null, deleted_at = now() where id = $1', [people[1].id]);
    expect((await refusal(hire(entries[0]))).message).toContain('Inês Araújo has not joined Shoal yet');
    expect((await refusal(hire(entries[1]))).message).toContain('deleted their account');
  });

  test('the talent and the approver are told', async () => {
    const { employer, people, entries, hire } = await candidates(1, 1);
    const approver = await shoal.recruiter(employer);
    await hire(entries[0], { approver_id: approver.id });
    expect(await titles(people[0])).toContain('You are hired: Hull welder');
    expect(await titles(approver)).toContain('You are the approver for Inês Araújo');
  });
});

describe('undoing a hire', () => {
  test('gives the opening back once, and puts the card where it was', async () => {
    const { employer, people, entries, hire, undo, state } = await candidates(1, 1);
    const path = `/pipeline/${entries[0].id}`;
    await employer.patch(path, { from_stage: 'sourced', stage: 'shortlisted' });
    await hire(entries[0]);
    expect(await statuses([undo(entries[0]), undo(entries[0])])).toEqual([200, 409]);
    expect(await state()).toEqual(NOBODY_HIRED);
    expect(await employer.get(path)).toMatchObject({ stage: 'shortlisted', assignment_id: null });
    expect(await titles(people[0])).toContain('Your hire was cancelled: Hull welder');
  });

  test.each(['logTime', 'logExpense'])('is refused after %s, even for a draft', async (log) => {
    const { people, entries, hire, undo, state } = await candidates(1, 1);
    await shoal[log](people[0], await hire(entries[0]));
    expect(await refusal(undo(entries[0]))).toMatchObject({ status: 422 });
    expect(await state()).toMatchObject({ filled: 1, hired: 1, assignments: 1 });
  });

  test('never wins together with a first entry', async () => {
    const { people, entries, hire, undo } = await candidates(1, 1);
    const assignment = await hire(entries[0]);
    const outcome = await statuses([undo(entries[0]), shoal.logTime(people[0], assignment)]);
    expect([
      [200, 404],
      [200, 422],
    ]).toContainEqual(outcome);
  });
});
