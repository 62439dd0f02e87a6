import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, vi } from 'vitest';
import { Person } from './person';
import { day, JOB, newAddress, PROFILE, TERMS } from './sample-data';

export { day, JOB, newAddress, PROFILE, TERMS };

export const photo = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();

/** People and records for a test, all made through the API as users would make them. */
export function castFor(url, site) {
  const nobody = new Person(url);

  async function signIn(email = newAddress()) {
    await nobody.post('/auth/code', { email });
    const code = await site.mailbox.takeCode(email.trim().toLowerCase());
    const { access_token, user } = await nobody.post('/auth/verify', { email, code });
    return Object.assign(new Person(url, access_token), { user });
  }

  async function talent(profile = {}) {
    const person = await signIn();
    await person.put('/me/profile', { ...PROFILE, ...profile });
    return person.refresh();
  }

  /** The admin of a new company. */
  async function admin(company = {}) {
    const person = await signIn();
    await person.post('/companies', {
      name: 'Douro Marine',
      display_name: 'Marta Reis',
      currency: 'EUR',
      ...company,
    });
    return person.refresh();
  }

  async function recruiter(invitedBy, display_name = 'Rui Costa') {
    const person = await signIn();
    const { id } = await invitedBy.post('/company/invitations', { email: person.user.email });
    await person.post(`/invitations/${id}/accept`, { display_name });
    return person.refresh();
  }

  const pool = (staff, fields = {}) =>
    staff.post('/pools', { name: 'Yard crew', city: 'Porto', is_open: true, ...fields });

  /** A new talent who has joined that pool. */
  async function member({ id }, profile = {}) {
    const person = await talent(profile);
    await person.post(`/pools/${id}/join`);
    return person;
  }

  async function openJob(staff, { id }, fields = {}) {
    const draft = await staff.post('/jobs', { ...JOB, pool_ids: [id], ...fields });
    return staff.post(`/jobs/${draft.id}/publish`);
  }

  async function hire(staff, job, person, terms = {}) {
    const entry = await staff.post(`/jobs/${job.id}/pipeline`, { talent_id: person.id });
    return staff.post(`/pipeline/${entry.id}/hire`, { ...TERMS, approver_id: staff.id, ...terms });
  }

  /** A new company with one pool and one member. */
  async function sourcing(company = {}) {
    const employer = await admin(company);
    const crew = await pool(employer);
    return { employer, pool: crew, worker: await member(crew) };
  }

  /** The same, with the member hired. */
  async function working(terms = {}, company = {}) {
    const scene = await sourcing(company);
    const job = await openJob(scene.employer, scene.pool);
    return { ...scene, job, assignment: await hire(scene.employer, job, scene.worker, terms) };
  }

  const logTime = (person, { id }, fields = {}) =>
    person.post('/time-entries', {
      assignment_id: id,
      client_id: randomUUID(),
      work_date: day(-1),
      hours: '8',
      ...fields,
    });

  const logExpense = (person, { id, currency }, fields = {}) =>
    person.post('/expenses', {
      assignment_id: id,
      client_id: randomUUID(),
      spent_on: day(-1),
      amount: '12',
      currency,
      category: 'meals',
      ...fields,
    });

  /** Waits until the job queue has done all that is due. */
  const settle = () =>
    vi.waitFor(
      async () =>
        expect(
          await site.query('select task_identifier from graphile_worker.jobs where run_at <= now()'),
        ).toEqual([]),
      { timeout: 30_000 },
    );

  return {
    ...site,
    url,
    nobody,
    signIn,
    talent,
    admin,
    recruiter,
    pool,
    member,
    openJob,
    hire,
    sourcing,
    working,
    logTime,
    logExpense,
    settle,
  };
}
