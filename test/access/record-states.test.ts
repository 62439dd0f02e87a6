import { expect, test } from 'vitest';
import { createScenarioOn } from '../support/contract';
import { startShoal } from '../support/server';
import {
  buildFilePolicy,
  CALLER_NAMES,
  COMPANY_DRAFT,
  MEMBERS_AND_STAFF,
  OWNER_AND_STAFF,
  OWNER_DRAFT,
} from './policies';

const shoal = await startShoal();
const scenario = await createScenarioOn(shoal);

/** Records whose audience differs from that of their route's sample. */
const CASES = [
  ['a draft job', `/v1/jobs/${scenario.draftJobId}`, COMPANY_DRAFT],
  ['a draft post', `/v1/news/${scenario.draftPostId}`, COMPANY_DRAFT],
  ['the history of draft hours', `/v1/time-entries/${scenario.draftTimeEntryId}/history`, OWNER_DRAFT],
  ['the history of a draft expense', `/v1/expenses/${scenario.draftExpenseId}/history`, OWNER_DRAFT],
  [
    "a removed member's profile",
    `/v1/talent/${scenario.removedMember.id}`,
    { ...OWNER_DRAFT, owner: 404, removedMember: 200 },
  ],
  ['the file of a certification', scenario.certificationFileUrl, buildFilePolicy(OWNER_AND_STAFF)],
  ['the receipt of a draft expense', scenario.draftReceiptUrl, buildFilePolicy(OWNER_DRAFT)],
  ['the image of a post', scenario.postImageUrl, buildFilePolicy(MEMBERS_AND_STAFF)],
  ['the image of a draft post', scenario.draftPostImageUrl, buildFilePolicy(COMPANY_DRAFT)],
];

test.each(CASES)('%s is readable only by its audience', async (_description, url, policy) => {
  const statuses = {};
  for (const name of CALLER_NAMES) statuses[name] = (await scenario[name].fetch('GET', url)).status;
  expect(statuses).toEqual(policy);
});

test('a job shows talent only the pools that they are in', async () => {
  const { employer, pool, worker } = await shoal.sourcing();
  const otherPool = await shoal.pool(employer);
  const job = await shoal.openJob(employer, pool, { pool_ids: [pool.id, otherPool.id] });
  expect((await worker.get(`/jobs/${job.id}`)).pool_ids).toEqual([pool.id]);
});

test('the 24-hour error does not tell staff the total of draft hours', async () => {
  const { employer, worker, assignment } = await shoal.working();
  await shoal.logTime(worker, assignment, { hours: '7.25' });
  await expect(shoal.logTime(employer, assignment, { hours: '24' })).rejects.toMatchObject({
    fields: { hours: 'That takes the day over 24 hours.' },
  });
});
