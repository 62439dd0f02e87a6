import { accountRoutes } from '@shoal/core/contract/accounts';
import { approvalRoutes } from '@shoal/core/contract/approvals';
import { entryRoutes } from '@shoal/core/contract/entries';
import { eventRoutes } from '@shoal/core/contract/events';
import { jobRoutes } from '@shoal/core/contract/jobs';
import { threadRoutes } from '@shoal/core/contract/messages';
import { noticeRoutes } from '@shoal/core/contract/notices';
import { poolRoutes } from '@shoal/core/contract/pools';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  createAdmin,
  createAssignmentFixture,
  createMember,
  createPool,
  createPoolFixture,
  createTalent,
  hireTalent,
  logExpense,
  logHours,
  openConnection,
  publishJob,
  sendDirectMessage,
  submitWeekOf,
} from '../support/api-fixtures';
import { EVENT, getCoordinatesAtDistance } from '../support/events';
import { FakeDevice, OFFLINE, ONLINE, RESPONSE_LOST } from '../support/queue/fake-device';
import { day } from '../support/sample-data';
import { startServers } from './servers';

describe.each(await startServers())('$name', ({ server }) => {
  async function listNoticeTitles(user) {
    await server.waitForTasks();
    const { items } = await user.call(noticeRoutes.list, {});
    return items.map(({ title }) => title);
  }

  test('check 1: a talent who has completed onboarding with two skills is in no pool', async () => {
    const skills = [
      { name: 'Welding', level: 4 },
      { name: 'Rigging', level: 2 },
    ];

    const talent = await createTalent(server, { skills });

    expect(await talent.call(accountRoutes.me, {})).toMatchObject({ role: 'talent' });
    expect(await talent.call(poolRoutes.list, { own: true })).toEqual({ items: [], next_cursor: null });
  });

  test('check 2: a talent in the city of a new open pool sees it and joins immediately', async () => {
    const pool = await createPool(await createAdmin(server), { city: 'Aveiro' });
    const talent = await createTalent(server, { city: 'Aveiro' });

    expect(await talent.call(poolRoutes.list, {})).toMatchObject({ items: [{ id: pool.id }] });
    expect(await talent.call(poolRoutes.join, { id: pool.id })).toMatchObject({ status: 'member' });
  });

  test('check 3: one of two skills, available and in the same city, is a fit of 65', async () => {
    const { admin, pool, talent } = await createPoolFixture(server);
    const skills = [
      { name: 'Welding', min_level: 3 },
      { name: 'Rigging', min_level: 2 },
    ];
    const { id } = await publishJob(admin, pool, { skills });

    const { fit } = await talent.call(jobRoutes.get, { id });

    expect(fit).toMatchObject({ score: 65, matched: [{ name: 'Welding' }], missing: [{ name: 'Rigging' }] });
  });

  test('check 4: the hire for the only opening fills the job', async () => {
    const { admin, job } = await createAssignmentFixture(server);

    expect(await admin.call(jobRoutes.get, { id: job.id })).toMatchObject({ status: 'filled', filled: 1 });
  });

  test('check 4: a second hire for a filled job is rejected', async () => {
    const { admin, pool, job } = await createAssignmentFixture(server);
    const secondCandidate = await createMember(server, pool);

    await expect(hireTalent(admin, job, secondCandidate)).rejects.toMatchObject({
      status: 422,
      message: 'This job is filled: it has no openings left.',
    });
  });

  test('check 5: 20 h and then 5 h on one day is over 24 hours', async () => {
    const { talent, assignment } = await createAssignmentFixture(server);
    await logHours(talent, assignment, '20');

    await expect(logHours(talent, assignment, '5')).rejects.toMatchObject({
      status: 422,
      fields: { hours: 'That takes the day over 24 hours, to 25.' },
    });
  });

  test('check 6: two entries added offline sync exactly once, even if a response is lost', async () => {
    const { talent, assignment } = await createAssignmentFixture(server);
    const device = new FakeDevice();
    device.transport = OFFLINE;
    const queue = device.openQueue({ userId: talent.id, call: talent.call });
    onTestFinished(() => queue.stop());
    await queue.addEntry(assignment.id, { work_date: day(-1), hours: '8.00', note: '' });
    await queue.addEntry(assignment.id, { work_date: day(-2), hours: '6.00', note: '' });

    device.transport = RESPONSE_LOST;
    await queue.syncRecords();
    device.transport = ONLINE;
    await queue.syncRecords();

    const { items } = await talent.call(entryRoutes.listTime, {});
    expect(items.map(({ hours }) => hours)).toEqual(['8.00', '6.00']);
    expect(queue.state.getState().records).toEqual([]);
  });

  test('check 7: an expense of 40 without a receipt is rejected', async () => {
    const { talent, assignment } = await createAssignmentFixture(server);

    await expect(logExpense(talent, assignment, '40')).rejects.toMatchObject({
      status: 422,
      fields: { receipt_url: 'A receipt is required above 25 EUR.' },
    });
  });

  describe('a submitted entry', () => {
    async function createSubmittedEntry() {
      const { admin, talent, assignment } = await createAssignmentFixture(server);
      const entry = await logHours(talent, assignment, '8');
      await submitWeekOf(talent, entry);
      const rejectEntry = (reason?) =>
        admin.call(approvalRoutes.decide, { time_entry_ids: [entry.id], decision: 'reject', reason });
      return { talent, entry, rejectEntry };
    }

    test('check 8: cannot be rejected without a reason', async () => {
      const { rejectEntry } = await createSubmittedEntry();

      await expect(rejectEntry()).rejects.toMatchObject({
        status: 422,
        fields: { reason: 'A reason is required to reject.' },
      });
    });

    test('check 8: shows to the talent as rejected, with the reason', async () => {
      const { talent, rejectEntry } = await createSubmittedEntry();

      await rejectEntry('The yard closed at noon.');

      const { items } = await talent.call(entryRoutes.listTime, {});
      expect(items).toMatchObject([{ status: 'rejected', reject_reason: 'The yard closed at noon.' }]);
    });

    test('check 8: can be edited once rejected, which makes it a draft', async () => {
      const { talent, entry, rejectEntry } = await createSubmittedEntry();
      await rejectEntry('The yard closed at noon.');

      const editedEntry = await talent.call(entryRoutes.changeTime, { id: entry.id, hours: '4' });

      expect(editedEntry).toMatchObject({ status: 'draft', hours: '4.00' });
    });
  });

  test('check 9: an event with a 10 km radius notifies a member 5 km away and not one 30 km away', async () => {
    const { admin, pool, talent: nearMember } = await createPoolFixture(server);
    const farMember = await createMember(server, pool);
    await nearMember.call(accountRoutes.updateMe, getCoordinatesAtDistance(5));
    await farMember.call(accountRoutes.updateMe, getCoordinatesAtDistance(30));

    await admin.call(eventRoutes.create, { ...EVENT, pool_id: pool.id, radius_km: 10 });

    expect(await listNoticeTitles(nearMember)).toContain('New event: Open evening');
    expect(await listNoticeTitles(farMember)).not.toContain('New event: Open evening');
  });

  test("check 10: a message reaches the recipient's connection and thread", async () => {
    const { admin, talent } = await createPoolFixture(server);
    const connection = await openConnection(server, admin);
    onTestFinished(connection.close);
    const receivedMessage = new Promise((resolve) => connection.on('message:new', resolve));

    const message = await sendDirectMessage(server, talent, admin, 'Is the yard open on Friday?');

    expect(await receivedMessage).toMatchObject({
      sender_id: talent.id,
      body: 'Is the yard open on Friday?',
    });
    expect(await admin.call(threadRoutes.history, { id: message.thread_id })).toMatchObject({
      items: [message],
    });
  });

  test('check 11: the daily job notifies the talent and the approver three days before the start', async () => {
    const { admin, talent } = await createAssignmentFixture(server, { start_date: day(3) });

    await server.runDailyJob();

    expect(await listNoticeTitles(talent)).toContain('Hull welder starts in 3 days');
    expect(await listNoticeTitles(admin)).toContain('Inês Araújo’s assignment starts in 3 days');
  });
});
