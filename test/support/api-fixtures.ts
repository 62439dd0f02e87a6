import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@shoal/core/contract/accounts';
import { companyRoutes } from '@shoal/core/contract/companies';
import { entryRoutes } from '@shoal/core/contract/entries';
import { jobRoutes } from '@shoal/core/contract/jobs';
import { threadRoutes } from '@shoal/core/contract/messages';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { poolRoutes } from '@shoal/core/contract/pools';
import { profileRoutes } from '@shoal/core/contract/profiles';
import { dateOf } from '@shoal/core/rules/entries';
import { day, JOB, newAddress, PROFILE, TERMS } from './sample-data';

// These fixtures use only the app's `ApiClient` and `RealtimeConnection`, so `server` is the in-memory or the real one.

/** Returns a new account without a role: its `ApiClient`, with its `id` and `token`. */
export async function createAccount(server, email = newAddress()) {
  const anonymousClient = server.createClient(null);
  await anonymousClient.call(accountRoutes.requestCode, { email });
  const code = await server.getSignInCode(email);
  const { access_token, user } = await anonymousClient.call(accountRoutes.verifyCode, { email, code });
  return { ...server.createClient(access_token), id: user.id, email, token: access_token };
}

export async function createTalent(server, profile = {}) {
  const talent = await createAccount(server);
  await talent.call(profileRoutes.save, { ...PROFILE, ...profile });
  return talent;
}

export async function createAdmin(server) {
  const admin = await createAccount(server);
  await admin.call(companyRoutes.create, {
    name: 'Douro Marine',
    display_name: 'Marta Reis',
    currency: 'EUR',
  });
  return admin;
}

export async function createRecruiter(server, admin) {
  const recruiter = await createAccount(server);
  const { id } = await admin.call(companyRoutes.invite, { email: recruiter.email });
  await recruiter.call(companyRoutes.accept, { id, display_name: 'Rui Costa' });
  return recruiter;
}

export function createPool(staff, fields = {}) {
  return staff.call(poolRoutes.create, { name: 'Yard crew', city: 'Porto', is_open: true, ...fields });
}

export async function createMember(server, pool, profile = {}) {
  const talent = await createTalent(server, profile);
  await talent.call(poolRoutes.join, { id: pool.id });
  return talent;
}

export async function publishJob(staff, pool, fields = {}) {
  const { id } = await staff.call(jobRoutes.create, { ...JOB, pool_ids: [pool.id], ...fields });
  return staff.call(jobRoutes.publish, { id });
}

export async function hireTalent(staff, job, talent, terms = {}) {
  const { id } = await staff.call(pipelineRoutes.add, { id: job.id, talent_id: talent.id });
  return staff.call(pipelineRoutes.hire, { ...TERMS, id, approver_id: staff.id, ...terms });
}

/** Creates a company with one pool and one member. */
export async function createPoolFixture(server) {
  const admin = await createAdmin(server);
  const pool = await createPool(admin);
  return { admin, pool, talent: await createMember(server, pool) };
}

/** Extends `createPoolFixture` with a job for which the member is hired on `terms`. */
export async function createAssignmentFixture(server, terms = {}) {
  const { admin, pool, talent } = await createPoolFixture(server);
  const job = await publishJob(admin, pool);
  return { admin, pool, talent, job, assignment: await hireTalent(admin, job, talent, terms) };
}

export function logHours(talent, assignment, hours, work_date = day(-1)) {
  return talent.call(entryRoutes.addTime, {
    assignment_id: assignment.id,
    client_id: randomUUID(),
    work_date,
    hours,
  });
}

export function logExpense(talent, { id, currency }, amount, fields = {}) {
  const origin = { assignment_id: id, client_id: randomUUID() };
  return talent.call(entryRoutes.addExpense, {
    ...origin,
    spent_on: day(-1),
    amount,
    currency,
    category: 'meals',
    ...fields,
  });
}

export function submitWeekOf(talent, entry) {
  return talent.call(entryRoutes.submitWeek, { id: entry.assignment_id, week_of: dateOf(entry) });
}

/** Resolves once connected. The caller closes the connection. */
export async function openConnection(server, user) {
  const connection = server.createConnection(user.token);
  await new Promise((resolve) => {
    connection.on('connect', resolve);
    connection.open();
  });
  return connection;
}

/** Sends `body` in the thread of the two users, which is created if necessary. */
export async function sendDirectMessage(server, sender, recipient, body) {
  const thread = await sender.call(threadRoutes.open, { user_id: recipient.id });
  const connection = await openConnection(server, sender);
  const { message } = await connection
    .send('message:send', { thread_id: thread.id, body })
    .finally(connection.close);
  return message;
}
