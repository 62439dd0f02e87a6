import { describe, expect, test } from 'vitest';
import { listMessages, openThread, removeMember, sendMessage } from '../support/chat';
import { statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const BODY = 'Cheap safety cards';

/** `sender` has sent a message to `recipient`. Both are members of a pool of `admin`'s company. */
async function createMessageFixture() {
  const { employer: admin, pool, worker: recipient } = await shoal.sourcing();
  const sender = await shoal.member(pool, { display_name: 'Ivo Pinto' });
  const thread = await openThread(sender, recipient);
  return { admin, pool, recipient, sender, thread, message: await sendMessage(sender, thread, BODY) };
}

const reportMessage = (reporter, message) =>
  reporter.post(`/messages/${message.id}/report`, { reason: 'Forgery' });
const handleReport = (person, report, outcome) => person.patch(`/message-reports/${report.id}`, { outcome });

async function createReportFixture() {
  const fixture = await createMessageFixture();
  await reportMessage(fixture.recipient, fixture.message);
  const [report] = await fixture.admin.all('/message-reports');
  return { ...fixture, report };
}

async function listNoticeTitles(person) {
  const notices = await person.all('/notices');
  return notices.filter(({ topic }) => topic === 'messages').map(({ title }) => title);
}

describe('reporting a message', () => {
  test("the report is listed only for the pool's company", async () => {
    const { report } = await createReportFixture();
    const otherCompanyAdmin = await shoal.admin();

    expect(report).toMatchObject({
      body: BODY,
      sender_name: 'Ivo Pinto',
      reporter_name: 'Inês Araújo',
      reason: 'Forgery',
    });
    expect(await otherCompanyAdmin.all('/message-reports')).toEqual([]);
  });

  test('admins are notified and recruiters are not', async () => {
    const { admin, recipient, message } = await createMessageFixture();
    const recruiter = await shoal.recruiter(admin);

    await reportMessage(recipient, message);

    expect(await listNoticeTitles(admin)).toEqual(['A message was reported']);
    expect(await listNoticeTitles(recruiter)).toEqual([]);
  });

  test('reporting is idempotent', async () => {
    const { admin, recipient, message } = await createMessageFixture();

    await Promise.all([reportMessage(recipient, message), reportMessage(recipient, message)]);

    expect(await admin.all('/message-reports')).toHaveLength(1);
    expect(await listNoticeTitles(admin)).toHaveLength(1);
  });

  test('a message can be reported after its sender has left the pool', async () => {
    const { admin, pool, recipient, sender, message } = await createMessageFixture();
    await removeMember(admin, pool, sender);

    await reportMessage(recipient, message);

    expect(await admin.all('/message-reports')).toHaveLength(1);
  });

  test('only the recipient can report', async () => {
    const { admin, sender, message } = await createMessageFixture();

    await expect(reportMessage(admin, message)).rejects.toMatchObject({ status: 404 });
    await expect(reportMessage(sender, message)).rejects.toMatchObject({ status: 422 });
  });
});

describe('handling a report', () => {
  test("only the company's admins can handle it", async () => {
    const { admin, report } = await createReportFixture();

    await expect(handleReport(await shoal.recruiter(admin), report, 'dismissed')).rejects.toMatchObject({
      status: 403,
    });
    await expect(handleReport(await shoal.admin(), report, 'dismissed')).rejects.toMatchObject({
      status: 404,
    });
  });

  test.each([
    ['removed', ''],
    ['dismissed', BODY],
  ])('the outcome %s leaves the message body %j', async (outcome, expectedBody) => {
    const { admin, recipient, thread, report } = await createReportFixture();

    await handleReport(admin, report, outcome);

    expect(await listMessages(recipient, thread)).toMatchObject([{ body: expectedBody }]);
  });

  test.each([
    ['removed', ['A message of yours was removed']],
    ['dismissed', []],
  ])(
    'the outcome %s notifies the reporter, and sends %j to the sender',
    async (outcome, expectedSenderTitles) => {
      const { admin, recipient, sender, report } = await createReportFixture();

      await handleReport(admin, report, outcome);

      expect(await listNoticeTitles(recipient)).toEqual(['Your report was handled']);
      expect(await listNoticeTitles(sender)).toEqual(expectedSenderTitles);
    },
  );

  test('a removal is emitted to open sockets', async () => {
    const { admin, recipient, thread, report } = await createReportFixture();
    const socket = await recipient.connect();

    await handleReport(admin, report, 'removed');

    await expect.poll(() => socket.heard('message:removed')).toEqual([{ thread_id: thread.id, seq: 1 }]);
  });

  test('the report moves to the handled list with the original body', async () => {
    const { admin, report } = await createReportFixture();

    await handleReport(admin, report, 'removed');

    expect(await admin.all('/message-reports')).toEqual([]);
    expect(await admin.all('/message-reports', { handled: true })).toMatchObject([
      { outcome: 'removed', body: BODY, handled_by_name: 'Marta Reis' },
    ]);
  });

  test('repeating an outcome succeeds', async () => {
    const { admin, report } = await createReportFixture();

    expect(
      await statuses([handleReport(admin, report, 'removed'), handleReport(admin, report, 'removed')]),
    ).toEqual([200, 200]);
  });

  test('the second of two conflicting outcomes gets a 409', async () => {
    const { admin, report } = await createReportFixture();

    expect(
      await statuses([handleReport(admin, report, 'removed'), handleReport(admin, report, 'dismissed')]),
    ).toEqual([200, 409]);
  });
});

describe("a report about an admin's message", () => {
  async function createAdminMessageFixture() {
    const { employer: sender, worker: recipient } = await shoal.sourcing();
    const message = await sendMessage(sender, await openThread(sender, recipient), BODY);
    return { sender, recipient, message };
  }

  async function createTwoAdminFixture() {
    const { sender, recipient, message } = await createAdminMessageFixture();
    const otherAdmin = await shoal.recruiter(sender);
    await sender.patch(`/company/staff/${otherAdmin.id}`, { role: 'admin' });
    await reportMessage(recipient, message);
    const [report] = await otherAdmin.all('/message-reports');
    return { sender, report };
  }

  test('cannot be handled by that admin when there is another', async () => {
    const { sender, report } = await createTwoAdminFixture();
    await expect(handleReport(sender, report, 'dismissed')).rejects.toMatchObject({ status: 403 });
  });

  test('is hidden from that admin when there is another', async () => {
    const { sender } = await createTwoAdminFixture();
    expect(await sender.all('/message-reports')).toEqual([]);
    expect(await listNoticeTitles(sender)).toEqual([]);
  });

  test('is handled by that admin when there is no other', async () => {
    const { sender, recipient, message } = await createAdminMessageFixture();
    await reportMessage(recipient, message);
    const [report] = await sender.all('/message-reports');
    expect(await handleReport(sender, report, 'removed')).toMatchObject({ outcome: 'removed' });
  });
});
