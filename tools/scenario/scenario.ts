import { basename } from 'node:path/posix';
import { applicationRoutes } from '@shoal/core/contract/applications';
import { companyRoutes } from '@shoal/core/contract/companies';
import { entryRoutes } from '@shoal/core/contract/entries';
import { eventRoutes } from '@shoal/core/contract/events';
import type { PoolInvitation } from '@shoal/core/contract/imports';
import { threadRoutes } from '@shoal/core/contract/messages';
import { payRunRoutes } from '@shoal/core/contract/payroll';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { poolRoutes } from '@shoal/core/contract/pools';
import { profileRoutes } from '@shoal/core/contract/profiles';
import { found } from '@shoal/core/errors';
import { type CompanyFixture, createCompanyFixture } from './company';
import { ENTRY_DATE, getDate, PAY_RUN_DATE, PROFILE_FIELDS } from './fields';
import { importUser } from './imports';
import {
  createApprovedEntry,
  createAssignment,
  createDraftJob,
  createDraftPost,
  createEvent,
  createExpense,
  createMessage,
  createMessageReport,
  createOpenJob,
  createPipelineEntry,
  createPublishedPost,
  createTimeEntry,
  uploadImage,
} from './records';
import { addRecruiter, type Environment, signIn, type UserClient } from './users';

type ProfileRecords = Record<'certificationFileUrl', string>;
type HiringRecords = Record<'jobId' | 'draftJobId' | 'pipelineEntryId' | 'assignmentId', string>;
type WorkRecords = Record<'timeEntryId' | 'expenseId' | 'receiptUrl' | 'payRunId', string>;
type DraftEntryRecords = Record<'draftTimeEntryId' | 'draftExpenseId' | 'draftReceiptUrl', string>;
type NewsRecords = Record<'postId' | 'postImageUrl' | 'draftPostId' | 'draftPostImageUrl', string>;
type EngagementRecords = Record<'eventId' | 'threadId' | 'inviteToken' | 'unsubscribeUrl', string>;

/** A company with one record of each kind, all created through the API. */
export interface Scenario
  extends
    CompanyFixture,
    ProfileRecords,
    HiringRecords,
    WorkRecords,
    DraftEntryRecords,
    NewsRecords,
    EngagementRecords {
  /** Wrote the news posts, was removed from the staff, and signed in again. */
  removedRecruiter: UserClient;
  /** The session that `removedRecruiter` had before the removal. */
  revokedSession: UserClient;
  /** A finished import, which created `poolInvitation` for `newUser`. */
  importId: string;
  poolInvitation: PoolInvitation;
}

async function saveOwnerProfile({ owner, markers }: CompanyFixture): Promise<ProfileRecords> {
  const file_url = await uploadImage(owner);
  await owner.call(profileRoutes.save, {
    ...PROFILE_FIELDS,
    display_name: markers.ownerName,
    headline: markers.ownerHeadline,
    skills: [...PROFILE_FIELDS.skills, { name: markers.ownerSkill, level: 5 }],
    certifications: [{ name: markers.ownerCertification, issuer: 'DNV', expires_on: getDate(10), file_url }],
  });
  return { certificationFileUrl: file_url };
}

/** `owner` is hired for one job and shortlisted for another. `pipelineEntryId` is of `peer`, who does not know of it. */
async function createHiringRecords(fixture: CompanyFixture): Promise<HiringRecords> {
  const { owner, peer, recruiter, markers } = fixture;
  const application = await owner.call(applicationRoutes.expressInterest, {
    id: await createOpenJob(fixture),
  });
  await recruiter.call(pipelineRoutes.move, {
    id: application.id,
    from_stage: 'interested',
    stage: 'shortlisted',
  });

  const jobId = await createOpenJob(fixture, { description: markers.jobDescription });
  const pipelineEntryId = await createPipelineEntry(fixture, jobId, peer.id);
  for (const id of [application.id, pipelineEntryId])
    await recruiter.call(pipelineRoutes.addNote, { id, body: markers.pipelineNote });

  const hiredEntryId = await createPipelineEntry(fixture, jobId, owner.id);
  return {
    jobId,
    pipelineEntryId,
    assignmentId: await createAssignment(fixture, hiredEntryId, { hourly_rate: markers.hourlyRate }),
    draftJobId: await createDraftJob(fixture, { title: markers.draftJobTitle }),
  };
}

async function createWorkRecords(
  { owner, admin, markers }: CompanyFixture,
  assignmentId: string,
): Promise<WorkRecords> {
  const note = markers.submittedEntryNote;
  await createApprovedEntry(admin, assignmentId, { note });
  await createApprovedEntry(admin, assignmentId, { work_date: PAY_RUN_DATE });
  const payRun = await admin.call(payRunRoutes.close, { through: PAY_RUN_DATE });

  const receiptUrl = await uploadImage(owner);
  const timeEntryId = await createTimeEntry(owner, assignmentId, { note });
  const expenseId = await createExpense(owner, assignmentId, { note, receipt_url: receiptUrl });
  await owner.call(entryRoutes.submitWeek, { id: assignmentId, week_of: ENTRY_DATE });
  return { timeEntryId, expenseId, receiptUrl, payRunId: payRun.id };
}

async function createDraftEntries(
  { owner, markers }: CompanyFixture,
  assignmentId: string,
): Promise<DraftEntryRecords> {
  // The date is in another week than `ENTRY_DATE`, so that submitting that week leaves these as drafts.
  const date = getDate(-21);
  const note = markers.draftEntryNote;
  const receipt_url = await uploadImage(owner);
  return {
    draftTimeEntryId: await createTimeEntry(owner, assignmentId, { work_date: date, note }),
    draftExpenseId: await createExpense(owner, assignmentId, { spent_on: date, note, receipt_url }),
    draftReceiptUrl: receipt_url,
  };
}

async function createNewsRecords(
  { poolId, markers }: CompanyFixture,
  author: UserClient,
): Promise<NewsRecords> {
  const [postImageUrl, draftPostImageUrl] = await Promise.all([uploadImage(author), uploadImage(author)]);
  return {
    postId: await createPublishedPost(author, poolId, { title: markers.postTitle, image_url: postImageUrl }),
    draftPostId: await createDraftPost(author, poolId, {
      title: markers.draftPostTitle,
      image_url: draftPostImageUrl,
    }),
    postImageUrl,
    draftPostImageUrl,
  };
}

async function createEngagementRecords(fixture: CompanyFixture): Promise<EngagementRecords> {
  const { owner, recruiter, admin, poolId, markers, mailbox } = fixture;
  const eventId = await createEvent(fixture, { title: markers.eventTitle });
  await owner.call(eventRoutes.rsvp, { id: eventId, answer: 'going' });

  await createMessageReport(fixture, markers.reportReason);
  await createMessage(fixture, markers.messageBody);
  const thread = await owner.call(threadRoutes.open, { user_id: recruiter.id });

  await admin.call(companyRoutes.invite, { email: markers.invitedEmail });
  const inviteLink = await admin.call(poolRoutes.createInviteLink, { id: poolId });
  const hireMail = await mailbox.take(owner.email, /You are hired/);
  const unsubscribeUrl = found(hireMail.text?.match(/\S+\/unsubscribe\S+/)?.[0], 'unsubscribe link');
  return { eventId, threadId: thread.id, inviteToken: basename(inviteLink.url), unsubscribeUrl };
}

/** Builds the scenario inside the company of `adminToken` if it is given, and otherwise in a new company. */
export async function createScenario(environment: Environment, adminToken?: string): Promise<Scenario> {
  const [fixture, newsAuthor] = await Promise.all([
    createCompanyFixture(environment, adminToken),
    signIn(environment),
  ]);
  const profileRecords = await saveOwnerProfile(fixture);
  const hiringRecords = await createHiringRecords(fixture);
  const newsRecords = await createNewsRecords(fixture, await addRecruiter(fixture.admin, newsAuthor));
  await fixture.admin.call(companyRoutes.removeStaff, { id: newsAuthor.id });
  const [engagementRecords, importRecords, removedRecruiter] = await Promise.all([
    createEngagementRecords(fixture),
    importUser(fixture.admin, fixture.poolId, fixture.newUser, fixture.markers.importedName),
    signIn(environment, newsAuthor.email),
  ]);
  return {
    ...fixture,
    ...profileRecords,
    ...hiringRecords,
    ...newsRecords,
    ...(await createWorkRecords(fixture, hiringRecords.assignmentId)),
    ...(await createDraftEntries(fixture, hiringRecords.assignmentId)),
    ...engagementRecords,
    ...importRecords,
    revokedSession: newsAuthor,
    removedRecruiter,
  };
}
