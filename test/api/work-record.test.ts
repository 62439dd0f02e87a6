import { expect, test } from 'vitest';
import { day, PROFILE } from '../support/cast';
import { startShoal } from '../support/server';

const shoal = await startShoal();

async function createApprovedWork(talent, { company, title, skillNames, entryHours }) {
  const employer = await shoal.admin({ name: company });
  const pool = await shoal.pool(employer);
  await talent.post(`/pools/${pool.id}/join`);
  const skills = skillNames.map((name) => ({ name, min_level: 1 }));
  const assignment = await shoal.hire(
    employer,
    await shoal.openJob(employer, pool, { title, skills }),
    talent,
  );
  // Entries that staff create start as submitted.
  const entries = await Promise.all(
    entryHours.map((hours) => shoal.logTime(employer, assignment, { hours })),
  );
  await employer.post('/approvals', { time_entry_ids: entries.map(({ id }) => id), decision: 'approve' });
  return { employer, assignment };
}

/** A talent with 16.20 approved hours at `employer` and 7.50 at another company. */
async function createFixture() {
  const talent = await shoal.talent();
  const { employer, assignment } = await createApprovedWork(talent, {
    company: 'Douro Marine',
    title: 'Hull welder',
    skillNames: ['Welding'],
    entryHours: ['6.4', '9.8'],
  });
  await createApprovedWork(talent, {
    company: 'Tejo Live',
    title: 'Stage builder',
    skillNames: ['Welding', 'Rigging'],
    entryHours: ['7:30'],
  });
  const getEmployerView = async () => (await employer.get(`/talent/${talent.id}`)).work_record;
  return { talent, employer, assignment, getEmployerView };
}

const SKILL_TOTALS = [
  { name: 'Welding', hours: '23.70' },
  { name: 'Rigging', hours: '7.50' },
];

test('a new talent has an empty record', async () => {
  const talent = await shoal.talent();
  expect(await talent.get('/me/work-record')).toEqual({
    hours: '0.00',
    assignments: [],
    skills: [],
    shared: false,
  });
});

test('approved hours are summed by required skill', async () => {
  const { talent } = await createFixture();
  expect((await talent.get('/me/work-record')).skills).toEqual(SKILL_TOTALS);
});

test('approved hours are summed by assignment', async () => {
  const { talent } = await createFixture();
  const { assignments } = await talent.get('/me/work-record');
  const hoursByCompany = Object.fromEntries(
    assignments.map(({ company_name, hours }) => [company_name, hours]),
  );
  expect(hoursByCompany).toEqual({ 'Douro Marine': '16.20', 'Tejo Live': '7.50' });
});

test('draft and submitted hours are excluded', async () => {
  const { talent, employer, assignment } = await createFixture();
  await shoal.logTime(talent, assignment, { work_date: day(-2) });
  await shoal.logTime(employer, assignment, { work_date: day(-3) });
  expect((await talent.get('/me/work-record')).hours).toBe('23.70');
});

test('a company sees only its own hours by default', async () => {
  const { getEmployerView } = await createFixture();
  expect(await getEmployerView()).toMatchObject({
    hours: '16.20',
    assignments: [{ job_title: 'Hull welder', hours: '16.20' }],
    skills: [{ name: 'Welding', hours: '16.20' }],
  });
});

test('sharing reveals the skill totals and nothing else', async () => {
  const { talent, getEmployerView } = await createFixture();
  const privateView = await getEmployerView();
  await talent.patch('/me/profile', { shares_work_record: true });
  expect(await getEmployerView()).toEqual({ ...privateView, skills: SKILL_TOTALS, shared: true });
});

test('sharing can be turned off again', async () => {
  const { talent, getEmployerView } = await createFixture();
  const privateView = await getEmployerView();
  await talent.patch('/me/profile', { shares_work_record: true });
  await talent.patch('/me/profile', { shares_work_record: false });
  expect(await getEmployerView()).toEqual(privateView);
});

test('saving the profile keeps shares_work_record', async () => {
  const talent = await shoal.talent();
  await talent.patch('/me/profile', { shares_work_record: true });
  await talent.put('/me/profile', PROFILE);
  expect((await talent.get('/me/work-record')).shared).toBe(true);
});
