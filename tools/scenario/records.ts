import { randomUUID } from 'node:crypto';
import { approvalRoutes } from '@shoal/core/contract/approvals';
import { entryRoutes } from '@shoal/core/contract/entries';
import { eventRoutes } from '@shoal/core/contract/events';
import { fileRoutes } from '@shoal/core/contract/files';
import { jobRoutes } from '@shoal/core/contract/jobs';
import { moderationRoutes, threadRoutes } from '@shoal/core/contract/messages';
import { newsRoutes } from '@shoal/core/contract/news';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { poolRoutes } from '@shoal/core/contract/pools';
import type { Route, Sent } from '@shoal/core/contract/route';
import { found } from '@shoal/core/errors';
import sharp from 'sharp';
import type { Client } from '../client';
import type { CompanyFixture } from './company';
import {
  ASSIGNMENT_TERMS,
  EVENT_FIELDS,
  EXPENSE_FIELDS,
  JOB_FIELDS,
  POOL_FIELDS,
  POST_FIELDS,
  TIME_FIELDS,
} from './fields';

// The `create` functions add records through the API, and return their ids.

type Overrides<R extends Route> = Partial<Sent<R>>;

export function buildImage(): Promise<Buffer> {
  return sharp({ create: { width: 40, height: 20, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

/** Returns the URL of the file. */
export async function uploadImage(uploader: Client): Promise<string> {
  return (await uploader.upload(fileRoutes.upload.path, await buildImage())).url;
}

export async function createPool(
  { admin }: CompanyFixture,
  overrides?: Overrides<typeof poolRoutes.create>,
): Promise<string> {
  return (await admin.call(poolRoutes.create, { ...POOL_FIELDS, ...overrides })).id;
}

export async function createDraftJob(
  { admin, poolId }: CompanyFixture,
  overrides?: Overrides<typeof jobRoutes.create>,
): Promise<string> {
  return (await admin.call(jobRoutes.create, { ...JOB_FIELDS, pool_ids: [poolId], ...overrides })).id;
}

export async function createOpenJob(
  fixture: CompanyFixture,
  overrides?: Overrides<typeof jobRoutes.create>,
): Promise<string> {
  return (await fixture.admin.call(jobRoutes.publish, { id: await createDraftJob(fixture, overrides) })).id;
}

export async function createPipelineEntry(
  { admin }: CompanyFixture,
  jobId: string,
  talentId: string,
): Promise<string> {
  return (await admin.call(pipelineRoutes.add, { id: jobId, talent_id: talentId })).id;
}

/** Creates an open job with `owner` in its pipeline as sourced. */
export async function createCandidate(fixture: CompanyFixture): Promise<{ jobId: string; entryId: string }> {
  const jobId = await createOpenJob(fixture);
  return { jobId, entryId: await createPipelineEntry(fixture, jobId, fixture.owner.id) };
}

export async function createAssignment(
  { admin, approver }: CompanyFixture,
  pipelineEntryId: string,
  overrides?: Overrides<typeof pipelineRoutes.hire>,
): Promise<string> {
  const terms = { ...ASSIGNMENT_TERMS, approver_id: approver.id, ...overrides };
  return (await admin.call(pipelineRoutes.hire, { ...terms, id: pipelineEntryId })).id;
}

/** The entry is a draft if `author` is talent, and submitted if `author` is staff. */
export async function createTimeEntry(
  author: Client,
  assignmentId: string,
  overrides?: Overrides<typeof entryRoutes.addTime>,
): Promise<string> {
  const fields = { ...TIME_FIELDS, assignment_id: assignmentId, client_id: randomUUID(), ...overrides };
  return (await author.call(entryRoutes.addTime, fields)).id;
}

export async function createExpense(
  author: Client,
  assignmentId: string,
  overrides?: Overrides<typeof entryRoutes.addExpense>,
): Promise<string> {
  const fields = { ...EXPENSE_FIELDS, assignment_id: assignmentId, client_id: randomUUID(), ...overrides };
  return (await author.call(entryRoutes.addExpense, fields)).id;
}

export async function createApprovedEntry(
  approver: Client,
  assignmentId: string,
  overrides?: Overrides<typeof entryRoutes.addTime>,
): Promise<string> {
  const id = await createTimeEntry(approver, assignmentId, overrides);
  await approver.call(approvalRoutes.decide, { time_entry_ids: [id], decision: 'approve' });
  return id;
}

export async function createEvent(
  { admin, poolId }: CompanyFixture,
  overrides?: Overrides<typeof eventRoutes.create>,
): Promise<string> {
  return (await admin.call(eventRoutes.create, { ...EVENT_FIELDS, pool_id: poolId, ...overrides })).id;
}

export async function createDraftPost(
  author: Client,
  poolId: string,
  overrides?: Overrides<typeof newsRoutes.create>,
): Promise<string> {
  return (await author.call(newsRoutes.create, { ...POST_FIELDS, pool_ids: [poolId], ...overrides })).id;
}

export async function createPublishedPost(
  author: Client,
  poolId: string,
  overrides?: Overrides<typeof newsRoutes.create>,
): Promise<string> {
  return (await author.call(newsRoutes.publish, { id: await createDraftPost(author, poolId, overrides) })).id;
}

/** The message is from `recruiter` to `owner`. */
export async function createMessage(
  { recruiter, owner }: CompanyFixture,
  body = 'Are you free on Monday?',
): Promise<string> {
  const thread = await recruiter.call(threadRoutes.open, { user_id: owner.id });
  return (await recruiter.emitEvent('message:send', { thread_id: thread.id, body })).message.id;
}

export async function createMessageReport(fixture: CompanyFixture, reason = 'Spam'): Promise<string> {
  await fixture.owner.call(moderationRoutes.report, { id: await createMessage(fixture), reason });
  const { items } = await fixture.admin.call(moderationRoutes.list, { limit: 1 });
  return found(items[0], 'report').id;
}
