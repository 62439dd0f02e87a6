import { moderationRoutes } from '@shoal/core/contract/messages';
import { clientEvents } from '@shoal/core/contract/socket';
import { describe, expect, test } from 'vitest';
import { createMessage, createMessageReport, createTimeEntry } from '../../tools/scenario/records';
import { createScenarioOn } from '../support/contract';
import { Person } from '../support/person';
import { startShoal } from '../support/server';
import { CALLER_NAMES, SIGNED_IN, THREAD_MEMBERS } from './policies';

const shoal = await startShoal();
const scenario = await createScenarioOn(shoal);
const thread_id = scenario.threadId;

const SIGNED_IN_NAMES = CALLER_NAMES.filter((name) => SIGNED_IN[name] === 200);
const SIGNED_OUT_NAMES = CALLER_NAMES.filter((name) => SIGNED_IN[name] === 401);

const connectAs = (callerName) => new Person(shoal.url, scenario[callerName].token).connect();

test.each(SIGNED_OUT_NAMES)('the handshake rejects %s', async (callerName) => {
  await expect(connectAs(callerName)).rejects.toThrow('Sign in to continue.');
});

describe('client events', () => {
  const CASES = {
    'message:send': { payload: { thread_id, body: 'Hello' }, policy: THREAD_MEMBERS },
    'message:read': { payload: { thread_id, seq: 1 }, policy: THREAD_MEMBERS },
  };

  test('every event has a policy', () => {
    expect(Object.keys(CASES)).toEqual(Object.keys(clientEvents));
  });

  describe.each(Object.entries(CASES))('%s', (eventName, { payload, policy }) => {
    test.each(SIGNED_IN_NAMES)('follows its policy for %s', async (callerName) => {
      const socket = await connectAs(callerName);
      const { error } = await socket.emitWithAck(eventName, payload);
      expect(error?.status ?? 200).toBe(policy[callerName]);
    });
  });
});

describe('server events', () => {
  async function readNewMessage() {
    await createMessage(scenario);
    await scenario.owner.emitEvent('message:read', { thread_id, seq: 1000 });
  }

  async function removeNewMessage() {
    const id = await createMessageReport(scenario);
    await scenario.admin.call(moderationRoutes.handle, { id, outcome: 'removed' });
  }

  const CASES = [
    ['message:new', ['recruiter', 'owner'], () => createMessage(scenario)],
    ['message:read', ['recruiter', 'owner'], readNewMessage],
    ['message:removed', ['recruiter', 'owner'], removeNewMessage],
    ['notice:new', ['owner'], () => createTimeEntry(scenario.admin, scenario.assignmentId)],
  ];

  test.each(CASES)('%s reaches only %j', async (eventName, expectedRecipients, triggerEvent) => {
    await shoal.settle();
    const sockets = await Promise.all(SIGNED_IN_NAMES.map(connectAs));

    await triggerEvent();
    await shoal.settle();
    // An acknowledgement arrives after every event that the server sent earlier on the same socket.
    await Promise.all(sockets.map((socket) => socket.emitWithAck('unknown-event')));

    const recipients = SIGNED_IN_NAMES.filter((_, index) => sockets[index].heard(eventName).length > 0);
    expect(recipients).toEqual(expectedRecipients);
  });
});
