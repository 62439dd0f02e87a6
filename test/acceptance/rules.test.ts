import { accountRoutes } from '@shoal/core/contract/accounts';
import { applicationRoutes } from '@shoal/core/contract/applications';
import { approvalRoutes } from '@shoal/core/contract/approvals';
import { assignmentRoutes } from '@shoal/core/contract/assignments';
import { entryRoutes } from '@shoal/core/contract/entries';
import { fileRoutes } from '@shoal/core/contract/files';
import { jobRoutes } from '@shoal/core/contract/jobs';
import { newsRoutes } from '@shoal/core/contract/news';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { poolRoutes } from '@shoal/core/contract/pools';
import { reportRoutes } from '@shoal/core/contract/reports';
import { searchRoutes } from '@shoal/core/contract/search';
import { describe, expect, test } from 'vitest';
import {
  createAdmin,
  createAssignmentFixture,
  createMember,
  createPool,
  createPoolFixture,
  createTalent,
  logExpense,
  logHours,
  publishJob,
  submitWeekOf,
} from '../support/api-fixtures';
import { day, newAddress, photo } from '../support/cast';
import { startServers } from './servers';

describe.each(await startServers())('$name', ({ server }) => {
  test('a wrong sign-in code returns 401', async () => {
    const client = server.createClient(null);
    const email = newAddress();
    await client.call(accountRoutes.requestCode, { email });

    await expect(client.call(accountRoutes.verifyCode, { email, code: 'wrong' })).rejects.toMatchObject({
      status: 401,
      fields: { code: expect.any(String) },
    });
  });

  test('a token returns 401 after sign-out', async () => {
    const talent = await createTalent(server);

    await talent.call(accountRoutes.signOut, {});

    await expect(talent.call(accountRoutes.me, {})).rejects.toMatchObject({ status: 401 });
  });

  test('a staff route returns 403 to talent', async () => {
    await expect(createPool(await createTalent(server))).rejects.toMatchObject({ status: 403 });
  });

  test('a closed pool admits a talent only after approval', async () => {
    const admin = await createAdmin(server);
    const { id } = await createPool(admin, { is_open: false });
    const talent = await createTalent(server);
    expect(await talent.call(poolRoutes.join, { id })).toMatchObject({ status: 'requested' });

    await admin.call(poolRoutes.setMember, { id, user_id: talent.id, status: 'member' });

    expect(await talent.call(poolRoutes.get, { id })).toMatchObject({ status: 'member' });
  });

  test('a job returns 404 to a talent outside its pools', async () => {
    const { admin, pool } = await createPoolFixture(server);
    const { id } = await publishJob(admin, pool);
    const nonMember = await createTalent(server);

    await expect(nonMember.call(jobRoutes.get, { id })).rejects.toMatchObject({ status: 404 });
  });

  test('a search ranks members by fit', async () => {
    const { admin, pool } = await createPoolFixture(server);
    await createMember(server, pool, { skills: [{ name: 'Rigging', level: 3 }] });

    const { items } = await admin.call(searchRoutes.search, { skills: [{ name: 'Rigging', min_level: 2 }] });

    expect(items.map(({ fit }) => fit.score)).toEqual([100, 30]);
  });

  test('a pipeline move from a stale stage returns 409', async () => {
    const { admin, pool, talent } = await createPoolFixture(server);
    const job = await publishJob(admin, pool);
    const { id } = await talent.call(applicationRoutes.expressInterest, { id: job.id });
    await admin.call(pipelineRoutes.move, { id, from_stage: 'interested', stage: 'shortlisted' });

    await expect(
      admin.call(pipelineRoutes.move, { id, from_stage: 'interested', stage: 'offered' }),
    ).rejects.toMatchObject({ status: 409 });
  });

  test('an assignment cannot end before its last entry', async () => {
    const { admin, talent, assignment } = await createAssignmentFixture(server);
    await logHours(talent, assignment, '8', day(-1));

    await expect(
      admin.call(assignmentRoutes.update, { id: assignment.id, end_date: day(-2) }),
    ).rejects.toMatchObject({ status: 422, fields: { end_date: expect.stringContaining('has an entry') } });
  });

  test('an expense of 40 is accepted with an uploaded receipt', async () => {
    const { talent, assignment } = await createAssignmentFixture(server);
    const uri = `data:image/jpeg;base64,${(await photo().toBuffer()).toString('base64')}`;
    const { url } = await talent.call(
      fileRoutes.upload,
      {},
      { file: { uri, name: 'taxi.jpeg', type: 'image/jpeg' } },
    );

    const expense = await logExpense(talent, assignment, '40', { receipt_url: url });

    expect(expense).toMatchObject({ amount: '40.00', receipt_url: url });
  });

  test('a submitted entry cannot be deleted', async () => {
    const { talent, assignment } = await createAssignmentFixture(server);
    const entry = await logHours(talent, assignment, '8');
    await submitWeekOf(talent, entry);

    await expect(talent.call(entryRoutes.deleteTime, { id: entry.id })).rejects.toMatchObject({
      status: 422,
    });
  });

  test('a member sees a post only once it is published', async () => {
    const { admin, pool, talent } = await createPoolFixture(server);
    const { id } = await admin.call(newsRoutes.create, {
      title: 'New dock',
      body: 'It opens in May.',
      pool_ids: [pool.id],
    });
    expect(await talent.call(newsRoutes.list, {})).toMatchObject({ items: [] });

    await admin.call(newsRoutes.publish, { id });

    expect(await talent.call(newsRoutes.list, {})).toMatchObject({ items: [{ title: 'New dock' }] });
  });

  test('approved hours stay in the report, anonymised, after the account is deleted', async () => {
    const { admin, talent, assignment } = await createAssignmentFixture(server);
    const entry = await logHours(talent, assignment, '7.5');
    await submitWeekOf(talent, entry);
    await admin.call(approvalRoutes.decide, { time_entry_ids: [entry.id], decision: 'approve' });

    await talent.call(accountRoutes.deleteMe, {});

    const { items } = await admin.call(reportRoutes.lines, { from: day(-7), to: day() });
    expect(items).toMatchObject([{ talent_name: 'Deleted user', hours: '7.50', pay: '150.00' }]);
  });
});
