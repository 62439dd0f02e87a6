import { startServer } from '@shoal/server/server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createChatFixture, getUnreadCount, listMessages, sendMessage } from '../support/chat';
import { startShoal } from '../support/server';

const shoal = await startShoal();

describe('delivery', () => {
  test('check 10: a message reaches the sockets of both members', async () => {
    const { employer, worker, thread } = await createChatFixture(shoal);
    const [senderSocket, recipientSocket] = await Promise.all([worker.connect(), employer.connect()]);

    const message = await sendMessage(worker, thread, ' Olá 👋 ');

    expect(message).toMatchObject({
      thread_id: thread.id,
      seq: 1,
      sender_id: worker.id,
      body: 'Olá 👋',
      read_at: null,
    });
    await expect.poll(() => senderSocket.heard('message:new')).toEqual([message]);
    await expect.poll(() => recipientSocket.heard('message:new')).toEqual([message]);
  });

  test('a message does not reach another member of the pool', async () => {
    const { pool, worker, thread } = await createChatFixture(shoal);
    const otherSocket = await (await shoal.member(pool)).connect();

    await sendMessage(worker, thread, 'Private');
    // A round trip on the socket flushes any event that was emitted before it.
    await otherSocket.emitWithAck('message:read', {});

    expect(otherSocket.heard('message:new')).toEqual([]);
  });

  test('a message over the 8,000-byte NOTIFY limit reaches a socket on another server', async () => {
    const secondServer = await startServer(shoal.parts);
    onTestFinished(() => secondServer.stop());
    const { employer, worker, thread } = await createChatFixture(shoal);
    const recipientSocket = await employer.connect(`http://127.0.0.1:${secondServer.port}`);
    const body = '海'.repeat(4000);

    await sendMessage(worker, thread, body);

    await expect.poll(() => recipientSocket.heard('message:new')).toMatchObject([{ body }]);
  });

  test('a message sent without an acknowledgement callback is stored', async () => {
    const { worker, thread } = await createChatFixture(shoal);
    const socket = await worker.connect();

    socket.emit('message:send', { thread_id: thread.id, body: 'Hello' });

    await expect.poll(() => listMessages(worker, thread)).toMatchObject([{ body: 'Hello' }]);
  });
});

describe('client_id', () => {
  test('concurrent sends with one client_id store one message', async () => {
    const { employer, worker, thread } = await createChatFixture(shoal);

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => sendMessage(worker, thread, 'Once', { client_id: 'same' })),
    );

    expect(responses).toEqual(Array(4).fill(responses[0]));
    expect(await getUnreadCount(employer)).toBe(1);
  });

  test('two senders can use the same client_id', async () => {
    const { employer, worker, thread } = await createChatFixture(shoal);
    await sendMessage(worker, thread, 'Question', { client_id: 'same' });

    expect(await sendMessage(employer, thread, 'Answer', { client_id: 'same' })).toMatchObject({
      seq: 2,
      body: 'Answer',
    });
  });
});

describe('ordering', () => {
  const BODIES = Array.from({ length: 20 }, (_, index) => String(index));

  async function sendPipelined(sender, thread) {
    const socket = await sender.connect();
    await Promise.all(
      BODIES.map((body) => socket.emitWithAck('message:send', { thread_id: thread.id, body })),
    );
  }

  test('pipelined sends on one socket keep their order', async () => {
    const { worker, thread } = await createChatFixture(shoal);

    await sendPipelined(worker, thread);

    expect((await listMessages(worker, thread)).map(({ body }) => body)).toEqual(BODIES);
  });

  test('concurrent senders get consecutive sequence numbers', async () => {
    const { employer, worker, thread } = await createChatFixture(shoal);

    await Promise.all([sendPipelined(worker, thread), sendPipelined(employer, thread)]);

    const expectedSeqs = Array.from({ length: 40 }, (_, index) => index + 1);
    expect((await listMessages(worker, thread)).map(({ seq }) => seq)).toEqual(expectedSeqs);
  });

  test('moving the clock back does not reorder messages', async () => {
    const { worker, thread } = await createChatFixture(shoal);
    await sendMessage(worker, thread, 'First');
    shoal.advanceClock(-1, 'hour');
    await sendMessage(worker, thread, 'Second');

    expect(await listMessages(worker, thread)).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
  });
});

describe('validation', () => {
  test.each([
    ['blank', '   '],
    ['4,001 characters long', 'x'.repeat(4001)],
    ['a string with a NUL', 'a\0b'],
    ['a number', 7],
  ])('a body that is %s gets a 422 for the body field', async (_, body) => {
    const { worker, thread } = await createChatFixture(shoal);

    await expect(sendMessage(worker, thread, body)).rejects.toMatchObject({
      status: 422,
      fields: { body: expect.any(String) },
    });
  });

  test.each([null, 'hello', { thread_id: 'x', body: 'Hi' }])('the payload %j gets a 422', async (payload) => {
    const worker = await shoal.talent();

    await expect(worker.emitEvent('message:send', payload)).rejects.toMatchObject({ status: 422 });
  });

  test('an unknown event gets a 404 and leaves the socket usable', async () => {
    const { worker, thread } = await createChatFixture(shoal);
    const socket = await worker.connect();

    expect(await socket.emitWithAck('message:edit', {})).toMatchObject({ error: { status: 404 } });
    expect(await socket.emitWithAck('message:send', { thread_id: thread.id, body: 'Hi' })).toMatchObject({
      message: { seq: 1 },
    });
  });
});

describe('access', () => {
  test('a user without a role gets a 403', async () => {
    const { thread } = await createChatFixture(shoal);

    await expect(sendMessage(await shoal.signIn(), thread, 'Hi')).rejects.toMatchObject({ status: 403 });
  });

  test('an open socket gets a 401 once its session has expired', async () => {
    const { worker, thread } = await createChatFixture(shoal);
    const socket = await worker.connect();
    shoal.advanceClock(31, 'day');

    expect(await socket.emitWithAck('message:send', { thread_id: thread.id, body: 'Hi' })).toMatchObject({
      error: { status: 401 },
    });
  });

  test('message 601 within a minute gets a 429 that names the limit', async () => {
    const { worker, thread } = await createChatFixture(shoal);
    await sendMessage(worker, thread, 'Message 1');
    await shoal.query("update rate_limits set points = 599 where key like 'messages:%'");
    await sendMessage(worker, thread, 'Message 600');

    await expect(sendMessage(worker, thread, 'Message 601')).rejects.toMatchObject({
      status: 429,
      message: expect.stringContaining('600'),
    });
  });
});
