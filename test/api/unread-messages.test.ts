import { sendUnreadReminders } from '@shoal/server/messages/unread';
import { describe, expect, test } from 'vitest';
import { createChatFixture, getUnreadCount, listMessages, markRead, sendMessage } from '../support/chat';
import { startShoal } from '../support/server';

const shoal = await startShoal();

/** `worker` has three unread messages from `employer`. */
async function createUnreadFixture() {
  const fixture = await createChatFixture(shoal);
  for (const body of ['Hello', 'The gate code is heron', 'See you there']) {
    await sendMessage(fixture.employer, fixture.thread, body);
  }
  return fixture;
}

describe('read marks', () => {
  test('messages count as unread for the recipient only', async () => {
    const { employer, worker } = await createUnreadFixture();

    expect(await getUnreadCount(worker)).toBe(3);
    expect(await getUnreadCount(employer)).toBe(0);
  });

  test('a read mark applies to the messages up to its seq', async () => {
    const { worker, thread } = await createUnreadFixture();

    await markRead(worker, thread, 2);

    expect((await listMessages(worker, thread)).map(({ read_at }) => read_at !== null)).toEqual([
      true,
      true,
      false,
    ]);
    expect(await getUnreadCount(worker)).toBe(1);
  });

  test('the sender is informed of a read mark', async () => {
    const { employer, worker, thread } = await createUnreadFixture();
    const senderSocket = await employer.connect();

    await markRead(worker, thread, 2);

    await expect
      .poll(() => senderSocket.heard('message:read'))
      .toEqual([{ thread_id: thread.id, user_id: worker.id, seq: 2 }]);
    expect(await employer.get(`/threads/${thread.id}`)).toMatchObject({ other_read_seq: 2 });
  });

  test('a read mark never decreases', async () => {
    const { worker, thread } = await createUnreadFixture();
    await markRead(worker, thread, 2);

    expect(await markRead(worker, thread, 1)).toMatchObject({ seq: 2 });
  });

  test('a read mark is clamped to the last message', async () => {
    const { worker, thread } = await createUnreadFixture();

    expect(await markRead(worker, thread, 900)).toMatchObject({ seq: 3 });
  });

  test('the unread count matches the messages after concurrent sends and read marks', async () => {
    const { employer, worker, thread } = await createChatFixture(shoal);
    const members = [worker, employer];
    const sendAndRead = (member) =>
      Promise.all([sendMessage(member, thread, 'Hi'), markRead(member, thread, 99)]);

    await Promise.all(Array(8).fill(members).flat().map(sendAndRead));

    for (const member of members) {
      const unreadMessages = (await listMessages(member, thread)).filter(
        ({ sender_id, read_at }) => sender_id !== member.id && !read_at,
      );
      expect(await getUnreadCount(member)).toBe(unreadMessages.length);
    }
  });
});

describe('reminders', () => {
  async function runRemindersAfter(minutes) {
    shoal.advanceClock(minutes, 'minute');
    await sendUnreadReminders.run(shoal.runtime);
  }

  const listReminders = async (person) =>
    (await person.all('/notices')).filter(({ topic }) => topic === 'messages');

  test('no reminder is sent within 10 minutes', async () => {
    const { worker } = await createUnreadFixture();

    await runRemindersAfter(5);

    expect(await listReminders(worker)).toEqual([]);
  });

  test('no reminder is sent for a thread that was read in time', async () => {
    const { worker, thread } = await createUnreadFixture();
    await markRead(worker, thread, 3);

    await runRemindersAfter(11);

    expect(await listReminders(worker)).toEqual([]);
  });

  test('the e-mail links to the thread instead of quoting it', async () => {
    const { worker, thread } = await createUnreadFixture();

    await runRemindersAfter(11);

    const mail = await shoal.mailbox.take(worker.user.email, /Marta Reis sent you 3 messages/);
    expect(mail.text).toContain(`https://shoal.example/messages/${thread.id}`);
    expect(mail.text + mail.html).not.toContain('heron');
  });

  test('a thread that stays unread gets only one reminder', async () => {
    const { employer, worker, thread } = await createUnreadFixture();
    await runRemindersAfter(11);

    await sendMessage(employer, thread, 'Still there?');
    await runRemindersAfter(11);

    expect(await listReminders(worker)).toHaveLength(1);
  });

  test('a thread that was read can get another reminder', async () => {
    const { employer, worker, thread } = await createUnreadFixture();
    await runRemindersAfter(11);
    await markRead(worker, thread, 3);

    await sendMessage(employer, thread, 'One more thing');
    await runRemindersAfter(11);

    expect(await listReminders(worker)).toHaveLength(2);
  });

  test('reading the thread marks its reminder read', async () => {
    const { worker, thread } = await createUnreadFixture();
    await runRemindersAfter(11);

    await markRead(worker, thread, 3);

    expect(await listReminders(worker)).toMatchObject([{ read_at: expect.any(String) }]);
  });
});
