import { describe, expect, test } from 'vitest';
import { day } from '../support/cast';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

/** One company with an assignment for each name, running between those days from today. */
async function crew(periods) {
  const employer = await shoal.admin();
  const pool = await shoal.pool(employer);
  const job = await shoal.openJob(employer, pool, { openings: 10 });
  const hires = [];
  for (const [display_name, [start, end]] of Object.entries(periods)) {
    const worker = await shoal.member(pool, { display_name });
    const assignment = await shoal.hire(employer, job, worker, {
      start_date: day(start),
      end_date: day(end),
    });
    hires.push({ ...assignment, worker });
  }
  const names = async (query) =>
    (await employer.all('/assignments', query)).map(({ talent_name }) => talent_name);
  return { employer, pool, hires, names };
}

describe('the list', () => {
  test('filters by status, job, approver and name', async () => {
    const { employer, pool, hires, names } = await crew({
      Ana: [-9, -1],
      Bé: [-9, 9],
      Caio: [0, 0],
      Dora: [1, 5],
    });
    const colleague = await shoal.recruiter(employer);
    await employer.patch(`/assignments/${hires[3].id}`, { approver_id: colleague.id });

    expect(await names({ limit: 3 })).toEqual(['Bé', 'Dora', 'Caio', 'Ana']);
    expect(await names({ status: 'ended' })).toEqual(['Ana']);
    expect(await names({ status: 'active', limit: 1 })).toEqual(['Caio', 'Bé']);
    expect(await names({ status: 'scheduled' })).toEqual(['Dora']);
    expect(await names({ approver_id: colleague.id })).toEqual(['Dora']);
    expect(await names({ q: 'BE' })).toEqual(['Bé']);
    expect(await names({ job_id: (await shoal.openJob(employer, pool)).id })).toEqual([]);
    expect(await hires[0].worker.all('/assignments')).toMatchObject([{ talent_name: 'Ana' }]);
  });

  test("status follows from the dates in the assignment's own zone, with no daily job", async () => {
    const { employer } = await shoal.working({
      start_date: day(2),
      end_date: day(2),
      time_zone: 'Asia/Calcutta',
    });
    const moments = {
      scheduled: `${day(1)}T18:29Z`,
      active: `${day(1)}T18:30Z`,
      ended: `${day(2)}T18:30Z`,
    };
    for (const [status, instant] of Object.entries(moments)) {
      shoal.setClock(instant);
      expect(await employer.all('/assignments', { status })).toMatchObject([{ status }]);
    }
  });
});

describe('changing one', () => {
  test('its dates shrink up to an entry and not past it, and the talent is told', async () => {
    const { employer, worker, assignment } = await shoal.working();
    await shoal.logExpense(worker, assignment, { spent_on: day(-10) });
    await shoal.logTime(worker, assignment, { work_date: day(-2) });
    const change = (fields) => employer.patch(`/assignments/${assignment.id}`, fields);

    expect((await refusal(change({ start_date: day(-9) }))).fields).toHaveProperty('start_date');
    expect((await refusal(change({ end_date: day(-3) }))).fields).toHaveProperty('end_date');
    expect(await change({ start_date: day(-10), end_date: day(-2) })).toMatchObject({ status: 'ended' });
    expect(await change({})).toMatchObject({ start_date: day(-10), end_date: day(-2) });
    const told = (await worker.all('/notices')).filter(({ title }) => title === 'New dates: Hull welder');
    expect(told).toHaveLength(1);
  });

  test('an entry and a shrinking end cannot both win', async () => {
    const { employer, worker, assignment } = await shoal.working();
    const shrink = employer.patch(`/assignments/${assignment.id}`, { end_date: day(-5) });
    expect(await statuses([shrink, shoal.logTime(worker, assignment)])).toEqual([200, 422]);
  });

  test('only its own company changes it, to dates in order and an approver on the staff', async () => {
    const { employer, worker, assignment } = await shoal.working();
    const stranger = await shoal.admin();
    const path = `/assignments/${assignment.id}`;
    expect(await refusal(worker.patch(path, { end_date: day(90) }))).toMatchObject({ status: 403 });
    expect(await refusal(stranger.patch(path, { end_date: day(90) }))).toMatchObject({ status: 404 });
    expect((await refusal(employer.patch(path, { start_date: day(61) }))).fields).toHaveProperty('end_date');
    expect((await refusal(employer.patch(path, { approver_id: stranger.id }))).fields).toHaveProperty(
      'approver_id',
    );
  });

  test('an ended one whose approver has left runs again only with a new approver', async () => {
    const { employer, assignment } = await shoal.working({ end_date: day(-1) });
    const leaver = await shoal.recruiter(employer);
    const change = (fields) => employer.patch(`/assignments/${assignment.id}`, fields);
    await change({ approver_id: leaver.id });
    await shoal.query('update users set role = null, company_id = null where id = $1', [leaver.id]);

    expect((await refusal(change({ end_date: day(9) }))).fields).toHaveProperty('approver_id');
    expect(await change({ end_date: day(9), approver_id: employer.id })).toMatchObject({ status: 'active' });
  });
});

describe('changing many ends', () => {
  async function group(periods) {
    const { employer, hires } = await crew(periods);
    const assignment_ids = hires.map(({ id }) => id);
    return {
      hires,
      apply: (change, days, staff = employer) =>
        staff.post('/assignments/ends', { assignment_ids, change, end_date: day(days) }),
      ends: async () => (await employer.all('/assignments')).map(({ end_date }) => end_date),
    };
  }

  test('extending shortens nobody, and ending lengthens nobody', async () => {
    const { apply, ends } = await group({ Ana: [-9, 2], Bé: [-9, 40] });
    expect(await apply('extend', 20)).toEqual({ changed: 1 });
    expect(await apply('end', 30)).toEqual({ changed: 1 });
    expect(await ends()).toEqual([day(30), day(20)]);
    expect((await refusal(apply('extend', 20))).fields).toHaveProperty('end_date');
    expect(await refusal(apply('extend', 50, await shoal.admin()))).toMatchObject({ status: 404 });
  });

  test('one refusal names the person and changes nothing', async () => {
    const { hires, apply, ends } = await group({ Ana: [-9, 2], Bé: [-4, 40] });
    await shoal.logTime(hires[0].worker, hires[0]);
    expect((await refusal(apply('end', -2))).message).toMatch(/^Ana has an entry on/);
    expect((await refusal(apply('end', -5))).message).toMatch(/^Bé does not start until/);
    expect(await ends()).toEqual([day(40), day(2)]);
  });
});

test("an overlap is reported with this company's assignments only", async () => {
  const { employer, worker, assignment } = await shoal.working({ end_date: day(10) });
  const rival = await shoal.admin();
  await worker.post(`/pools/${(await shoal.pool(rival)).id}/join`);
  const overlaps = async (staff, start) =>
    (
      await staff.post('/assignments/overlaps', {
        talent_ids: [worker.id],
        start_date: day(start),
        end_date: day(50),
      })
    ).items;

  expect(await overlaps(employer, 10)).toMatchObject([{ id: assignment.id }]);
  expect(await overlaps(employer, 11)).toEqual([]);
  expect(await overlaps(rival, 10)).toEqual([]);
});
