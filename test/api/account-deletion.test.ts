import { fileIdOf } from '@shoal/core/contract/files';
import { describe, expect, test } from 'vitest';
import { day, photo, PROFILE, TERMS } from '../support/cast';
import { openThread, sendMessage } from '../support/chat';
import { EVENT } from '../support/events';
import { approve, reject, undo } from '../support/pay';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const REPORT_PERIOD = { from: day(-30), to: day(0) };

const uploadPhoto = async (user) => (await user.upload('/files', await photo().toBuffer())).url;

const sendDirectMessage = async (sender, recipient, body) =>
  sendMessage(sender, await openThread(sender, recipient), body);

/** Scans every row of every table, including the job queue's schema, for the regular expression `pattern`. */
async function findTablesMatching(pattern) {
  const tables = await shoal.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const scans = tables.map(
    ({ name }) => `select '${name}' as name from ${name} record where record::text ~* $1`,
  );
  const rows = await shoal.query(scans.join(' union '), [pattern]);
  return rows.map(({ name }) => name.replace('public.', '')).sort();
}

/** Leaves a sign-in mail pending in the job queue, as an SMTP outage would. */
async function enqueuePendingCode(email) {
  await shoal.nobody.post('/auth/code', { email });
  await shoal.settle();
  await shoal.query(
    `select graphile_worker.add_job('mail_sign_in_code', json_build_object('email', $1::text),
       run_at => now() + interval '1 hour', job_key => 'mail_sign_in_code:' || address_hash)
     from sign_in_codes`,
    [email],
  );
}

/** Creates a talent who has data in every area, with their name and address in each free-text field. */
async function createActiveTalent(display_name) {
  const employer = await shoal.admin();
  const pool = await shoal.pool(employer);
  const talent = await shoal.member(pool, { display_name });
  const signature = `${display_name.toUpperCase()} <${talent.user.email}>`;
  const byline = `${display_name} <${talent.user.email}>`;
  const certifications = [{ name: 'First aid', issuer: signature, file_url: await uploadPhoto(talent) }];
  await talent.put('/me/profile', { ...PROFILE, display_name, headline: signature, certifications });
  await talent.patch('/me', { lat: 41.15, lng: -8.61 });
  await talent.patch('/me/alerts', { topic: 'news', channel: 'email', enabled: false });
  const closedPool = await shoal.pool(employer, { is_open: false });
  await talent.post(`/pools/${closedPool.id}/join`);
  await employer.post('/company/invitations', { email: talent.user.email });

  const event = await employer.post('/events', {
    ...EVENT,
    pool_id: pool.id,
    title: `Farewell to ${display_name}`,
    description: byline,
  });
  await talent.put(`/events/${event.id}/rsvp`, { answer: 'going' });
  const post = await employer.post('/news', {
    title: `Welcome, ${display_name}`,
    body: byline,
    pool_ids: [pool.id],
  });
  await employer.post(`/news/${post.id}/publish`);
  await talent.post(`/news/${post.id}/read`);

  const jobs = [
    await shoal.openJob(employer, pool),
    await shoal.openJob(employer, pool, { description: byline }),
  ];
  for (const job of jobs) {
    await talent.post(`/jobs/${job.id}/interest`);
    const [pipelineEntry] = await employer.all(`/jobs/${job.id}/pipeline`);
    await employer.post(`/pipeline/${pipelineEntry.id}/notes`, { body: signature });
  }
  const assignment = await shoal.hire(employer, jobs[0], talent, { end_date: day(2) });
  const logTime = () => shoal.logTime(talent, assignment, { hours: '2', note: signature });
  const [approvedEntry, rejectedEntry, deletedEntry] = [await logTime(), await logTime(), await logTime()];
  await talent.delete(`/time-entries/${deletedEntry.id}`);
  await talent.post(`/assignments/${assignment.id}/submit`, { week_of: day(-1) });
  await reject(employer, signature, approvedEntry, rejectedEntry);
  await talent.patch(`/time-entries/${approvedEntry.id}`, { note: `Corrected by ${signature}` });
  await talent.post(`/assignments/${assignment.id}/submit`, { week_of: day(-1) });
  await approve(employer, approvedEntry);
  await employer.post('/pay-runs', { through: day(-1) });

  await sendDirectMessage(employer, talent, `Hello ${signature}`);
  const message = await sendDirectMessage(talent, employer, signature);
  await employer.post(`/messages/${message.id}/report`, { reason: signature });
  await employer.put(`/blocks/${talent.id}`);
  await shoal.runDailyJob();
  await enqueuePendingCode(talent.user.email);
  return { employer, talent };
}

describe('deleting a talent account', () => {
  test('removes the name and address from every table, including the job queue', async () => {
    const { talent } = await createActiveTalent('Xiomara Quenneville');
    const pattern = `Xiomara|Quenneville|${talent.user.email}`;
    expect(await findTablesMatching(pattern)).toEqual(
      expect.arrayContaining([
        'graphile_worker._private_jobs',
        'entry_history',
        'messages',
        'notices',
        'users',
      ]),
    );
    await talent.delete('/me');
    expect(await findTablesMatching(pattern)).toEqual([]);
  });

  test('leaves the user id only in tables of retained records', async () => {
    const { employer, talent } = await createActiveTalent('Ines Vidal');
    await talent.delete('/me');
    // A search drains the index backlog.
    await employer.post('/talent/search', {});
    expect(await findTablesMatching(talent.id)).toEqual([
      'assignments',
      'entry_history',
      'graphile_worker._private_jobs',
      'pipeline_entries',
      'pipeline_moves',
      'thread_members',
      'threads',
      'time_entries',
      'users',
    ]);
  });

  test('keeps report and pay run totals under "Deleted user"', async () => {
    const { employer, talent } = await createActiveTalent('Ines Vidal');
    const [payRun] = await employer.all('/pay-runs');
    await talent.delete('/me');
    const expectedLines = [{ talent_name: 'Deleted user', hours: '2.00', pay: '40.00' }];
    expect(await employer.all('/reports', REPORT_PERIOD)).toMatchObject(expectedLines);
    expect(await employer.all(`/pay-runs/${payRun.id}/lines`)).toMatchObject(expectedLines);
  });

  test.each([
    ['Will', 'Will, we will meet William.', 'Deleted user, we will meet William.'],
    ['Inês de Sá', 'Inês, come to Rua de Cima.', 'Deleted user, come to Rua de Cima.'],
    ['J. (Jo) Li*', 'Hello j. (jo) li*', 'Hello Deleted user'],
  ])('redacts the name %j in the received message %j', async (display_name, body, expectedBody) => {
    const employer = await shoal.admin();
    const talent = await shoal.member(await shoal.pool(employer), { display_name });
    const { thread_id } = await sendDirectMessage(employer, talent, body);
    await talent.delete('/me');
    expect(await employer.all(`/threads/${thread_id}/messages`)).toMatchObject([{ body: expectedBody }]);
  });

  test("cannot change a company's text through the name of a member whom it never hired", async () => {
    const { employer, pool } = await shoal.sourcing();
    const job = await shoal.openJob(employer, pool, { description: 'Night shift only.' });
    const member = await shoal.member(pool, { display_name: 'Night shift' });
    await member.delete('/me');
    expect(await employer.get(`/jobs/${job.id}`)).toMatchObject({ description: 'Night shift only.' });
  });

  test.each(['of the', 'Of The'])(
    "cannot change an employer's text through the name %j",
    async (display_name) => {
      const { employer, pool, worker } = await shoal.working();
      const description = 'Repair of the hull.';
      const job = await shoal.openJob(employer, pool, { description });
      await worker.put('/me/profile', { ...PROFILE, display_name });
      await worker.delete('/me');
      expect(await employer.get(`/jobs/${job.id}`)).toMatchObject({ description });
    },
  );

  test('keeps the published addresses that only contain the deleted one', async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    const { email } = worker.user;
    const otherAddresses = `maria.${email}, ${email}.br`;
    const job = await shoal.openJob(employer, pool, { description: `${otherAddresses} or ${email}.` });
    await worker.delete('/me');
    const { description } = await employer.get(`/jobs/${job.id}`);
    expect(description).toBe(`${otherAddresses} or Deleted user.`);
  });

  test('keeps a published name that another hired person shares', async () => {
    const { employer, pool, worker } = await shoal.working();
    const description = `Ask ${PROFILE.display_name}.`;
    const job = await shoal.openJob(employer, pool, { description });
    await shoal.hire(employer, job, await shoal.member(pool));
    await worker.delete('/me');
    expect(await employer.get(`/jobs/${job.id}`)).toMatchObject({ description });
  });

  test('keeps the receipts of approved expenses only', async () => {
    const { employer, worker, assignment } = await shoal.working();
    const logExpense = async () =>
      shoal.logExpense(worker, assignment, { receipt_url: await uploadPhoto(worker) });
    const [approvedExpense, submittedExpense] = [await logExpense(), await logExpense()];
    await worker.post(`/assignments/${assignment.id}/submit`, { week_of: day(-1) });
    await approve(employer, approvedExpense);
    await worker.delete('/me');
    await shoal.settle();

    expect(await employer.all('/expenses', { assignment_id: assignment.id })).toMatchObject([
      { id: approvedExpense.id },
    ]);
    await expect(employer.get(`/files/${fileIdOf(approvedExpense.receipt_url)}`)).resolves.toBeTruthy();
    await expect(shoal.runtime.fileStore.read(fileIdOf(submittedExpense.receipt_url))).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });

  test.each([
    { status: 'active', terms: {} },
    { status: 'scheduled', terms: { start_date: day(5) } },
  ])('ends an assignment that is $status and notifies its approver', async ({ terms }) => {
    const { employer, worker, assignment } = await shoal.working(terms);
    await worker.delete('/me');
    const [latestNotice] = await employer.all('/notices');
    expect(await employer.get(`/assignments/${assignment.id}`)).toMatchObject({
      status: 'ended',
      is_frozen: true,
    });
    expect(latestNotice.title).toBe('An assignment has ended early: Hull welder');
  });

  test("keeps today's approved entry within the assignment dates", async () => {
    const { employer, worker, assignment } = await shoal.working();
    await approve(employer, await shoal.logTime(employer, assignment, { work_date: day(0) }));
    await worker.delete('/me');
    expect(await employer.get(`/assignments/${assignment.id}`)).toMatchObject({ end_date: day(0) });
  });

  test('stops staff from adding entries to the assignment', async () => {
    const { employer, worker, assignment } = await shoal.working();
    await worker.delete('/me');
    await expect(shoal.logTime(employer, assignment)).rejects.toMatchObject({ status: 422 });
  });

  test.each([
    ['a pay run', ({ employer }) => employer.post('/pay-runs', { through: day(0) })],
    ['an undone approval', ({ employer, entry }) => undo(employer, 'Wrong day', entry)],
    [
      'a new rate',
      ({ employer, assignment }) =>
        employer.post(`/assignments/${assignment.id}/rates`, { hourly_rate: '25', from_date: day(-1) }),
    ],
  ])('stops %s from creating a notice for the account', async (_, performAction) => {
    const { employer, worker, assignment } = await shoal.working();
    const entry = await shoal.logTime(employer, assignment);
    await approve(employer, entry);
    await worker.delete('/me');

    await performAction({ employer, assignment, entry });

    expect(await shoal.query('select title from notices where user_id = $1', [worker.id])).toEqual([]);
  });

  test("stops staff from changing the assignment's dates", async () => {
    const { employer, worker, assignment } = await shoal.working();
    await worker.delete('/me');
    const request = employer.patch(`/assignments/${assignment.id}`, { end_date: day(9) });
    await expect(request).rejects.toHaveProperty('fields.end_date');
  });

  test('leaves no pipeline entry once staff undo the hire', async () => {
    const { employer, worker, job } = await shoal.working();
    const [pipelineEntry] = await employer.all(`/jobs/${job.id}/pipeline`);
    await worker.delete('/me');

    await employer.delete(`/pipeline/${pipelineEntry.id}/hire`);

    expect(await employer.all(`/jobs/${job.id}/pipeline`)).toEqual([]);
  });

  test('concurrently with a hire leaves no running assignment', async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    const job = await shoal.openJob(employer, pool);
    const { id } = await employer.post(`/jobs/${job.id}/pipeline`, { talent_id: worker.id });
    const [deletion, hire] = await Promise.allSettled([
      worker.delete('/me'),
      employer.post(`/pipeline/${id}/hire`, { ...TERMS, approver_id: employer.id }),
    ]);
    expect(deletion.status).toBe('fulfilled');
    expect(hire.reason?.status ?? 200).toBeLessThan(500);
    expect(await employer.all('/assignments', { status: 'active' })).toEqual([]);
  });

  test('is previewed with counts of the work that would be lost', async () => {
    const { employer, worker, assignment } = await shoal.working();
    await shoal.logTime(employer, assignment);
    await shoal.logTime(worker, assignment);
    await shoal.logExpense(worker, assignment);
    expect(await worker.get('/me/deletion')).toEqual({
      running_assignments: 1,
      waiting_entries: 1,
      unsubmitted_entries: 2,
    });
  });

  test('frees the address for a new, empty account', async () => {
    const talent = await shoal.talent();
    await talent.delete('/me');
    const { user } = await shoal.signIn(talent.user.email);
    expect(user).toMatchObject({ role: null, display_name: '' });
    expect(user.id).not.toBe(talent.id);
  });
});

describe('deleting a staff account', () => {
  test('removes the name and address from every table', async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    const recruiter = await shoal.recruiter(employer, 'Thaddeus Vanterpool');
    const job = await shoal.openJob(recruiter, pool);
    const assignment = await shoal.hire(recruiter, job, worker, { approver_id: employer.id });
    await employer.patch(`/assignments/${assignment.id}`, { approver_id: recruiter.id });
    await recruiter.post('/substitutes', {
      substitute_id: employer.id,
      start_date: day(0),
      end_date: day(3),
    });
    await approve(
      recruiter,
      await shoal.logTime(recruiter, assignment, { note: 'From Thaddeus Vanterpool' }),
    );
    const deletedEntry = await shoal.logTime(recruiter, assignment);
    await reject(recruiter, 'Duplicate', deletedEntry);
    await worker.delete(`/time-entries/${deletedEntry.id}`);
    await reject(recruiter, 'Call Thaddeus Vanterpool', await shoal.logExpense(recruiter, assignment));
    await recruiter.post(`/assignments/${assignment.id}/rates`, { hourly_rate: '22', from_date: day(1) });
    await sendDirectMessage(recruiter, worker, 'Welcome');
    await sendDirectMessage(worker, recruiter, `Thanks, Thaddeus Vanterpool`);
    await shoal.settle();

    await recruiter.delete(`/me?successor_id=${employer.id}`);
    expect(await findTablesMatching(`Thaddeus|Vanterpool|${recruiter.user.email}`)).toEqual([]);
  });

  test('requires a successor for the only admin', async () => {
    const admin = await shoal.admin();
    await shoal.recruiter(admin);
    await expect(admin.delete('/me')).rejects.toHaveProperty('fields.successor_id');
  });

  test('closes the company of its last staff member', async () => {
    const { employer, worker } = await shoal.sourcing();
    await employer.delete('/me');
    expect(await worker.all('/pools', { own: true })).toEqual([]);
  });

  test('fails for the last staff member while an assignment is running', async () => {
    const { employer } = await shoal.working();
    await expect(employer.delete('/me')).rejects.toThrow('while an assignment is running');
  });
});

test('a user without a role can delete their account', async () => {
  const user = await shoal.signIn();
  await shoal.settle();
  await user.delete('/me');
  expect(await findTablesMatching(user.user.email)).toEqual([]);
});
