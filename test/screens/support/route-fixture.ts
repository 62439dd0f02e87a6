import { applicationRoutes } from '@shoal/core/contract/applications';
import { approvalRoutes } from '@shoal/core/contract/approvals';
import { assignmentRoutes } from '@shoal/core/contract/assignments';
import { eventRoutes } from '@shoal/core/contract/events';
import { fileRoutes } from '@shoal/core/contract/files';
import { importRoutes, poolInvitationRoutes } from '@shoal/core/contract/imports';
import { moderationRoutes } from '@shoal/core/contract/messages';
import { newsRoutes } from '@shoal/core/contract/news';
import { payRunRoutes } from '@shoal/core/contract/payroll';
import { profileRoutes } from '@shoal/core/contract/profiles';
import {
  createAccount,
  createAssignmentFixture,
  createRecruiter,
  logExpense,
  logHours,
  publishJob,
  sendDirectMessage,
  submitWeekOf,
} from '../../support/api-fixtures';
import { EVENT } from '../../support/events';
import { day, PROFILE } from '../../support/sample-data';

async function uploadImage(user) {
  const file = { uri: 'file:///cache/photo.jpeg', name: 'photo.jpeg', type: 'image/jpeg' };
  const { url } = await user.call(fileRoutes.upload, {}, { file });
  return url;
}

/** Logs 8 paid, 6 approved and 5 submitted hours, and a submitted expense of 40. Returns the closed pay run. */
async function createWorkHistory({ admin, talent, assignment }) {
  const paidEntry = await logHours(talent, assignment, '8', day(-20));
  const approvedEntry = await logHours(talent, assignment, '6', day(-10));
  const submittedEntry = await logHours(talent, assignment, '5');
  await logExpense(talent, assignment, '40', { receipt_url: await uploadImage(talent) });
  for (const entry of [paidEntry, approvedEntry, submittedEntry]) await submitWeekOf(talent, entry);
  await admin.call(approvalRoutes.decide, {
    time_entry_ids: [paidEntry.id, approvedEntry.id],
    decision: 'approve',
  });
  return admin.call(payRunRoutes.close, { through: day(-20) });
}

/** Returns an unconfirmed import, and a confirmed one that has invited `invitee`. */
async function createImports(admin, pool, invitee) {
  const csv = `Email,Name,Skills\n${invitee.email},Zoë Müller,Rigging`;
  const file = { uri: `data:text/csv,${encodeURIComponent(csv)}`, name: 'crew.csv', type: 'text/csv' };
  const previewImport = await admin.call(importRoutes.create, { id: pool.id }, { file });
  const confirmedImport = await admin.call(importRoutes.create, { id: pool.id }, { file });
  await admin.call(importRoutes.confirm, { id: confirmedImport.id });
  const { items } = await invitee.call(poolInvitationRoutes.list, {});
  return { previewImport, confirmedImport, invitation: items[0] };
}

/** Fills `server` with one user of each role and one record of each kind. */
export async function createRouteFixture(server) {
  const { admin, talent, pool, assignment } = await createAssignmentFixture(server, { end_date: day(20) });
  const recruiter = await createRecruiter(server, admin);
  await admin.call(assignmentRoutes.update, { id: assignment.id, approver_id: recruiter.id });
  const payRun = await createWorkHistory({ admin, talent, assignment });

  const certification = { name: 'First aid', issuer: 'Red Cross', file_url: await uploadImage(talent) };
  await talent.call(profileRoutes.save, { ...PROFILE, certifications: [certification] });

  const skills = [
    { name: 'Welding', min_level: 3 },
    { name: 'Pipe fitting', min_level: 2 },
  ];
  const job = await publishJob(admin, pool, { title: 'Pipe fitter', skills });
  await talent.call(applicationRoutes.expressInterest, { id: job.id });

  const event = await admin.call(eventRoutes.create, { ...EVENT, pool_id: pool.id });
  await talent.call(eventRoutes.rsvp, { id: event.id, answer: 'going' });

  const postFields = {
    title: 'A new dry dock',
    body: 'It opens in May.',
    image_url: await uploadImage(admin),
  };
  const post = await admin.call(newsRoutes.create, { ...postFields, pool_ids: [pool.id] });
  await admin.call(newsRoutes.publish, { id: post.id });

  const adminMessage = await sendDirectMessage(server, admin, talent, 'Can you start at seven?');
  const recruiterMessage = await sendDirectMessage(server, recruiter, talent, 'Can you start at seven?');
  await talent.call(moderationRoutes.report, { id: recruiterMessage.id, reason: 'Sent at night.' });
  const threadIds = {
    talent: adminMessage.thread_id,
    admin: adminMessage.thread_id,
    recruiter: recruiterMessage.thread_id,
  };

  const users = { anonymous: null, 'no role': await createAccount(server), talent, recruiter, admin };
  return {
    users,
    pool,
    job,
    assignment,
    payRun,
    event,
    post,
    threadIds,
    ...(await createImports(admin, pool, talent)),
  };
}
