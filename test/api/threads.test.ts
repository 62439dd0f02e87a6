import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  createChatFixture,
  listMessages,
  markRead,
  openThread,
  removeMember,
  sendMessage,
} from '../support/chat';
import { statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

describe('opening a thread', () => {
  let people;

  beforeAll(async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    const closedPool = await shoal.pool(employer, { name: 'Divers', is_open: false });
    people = {
      admin: employer,
      member: worker,
      otherMember: await shoal.member(pool),
      recruiter: await shoal.recruiter(employer),
      pendingMember: await shoal.member(closedPool),
      otherCompanyAdmin: await shoal.admin(),
      unknownUser: { id: randomUUID() },
    };
  });

  test.each([
    ['member', 'otherMember', 200],
    ['member', 'recruiter', 200],
    ['recruiter', 'otherMember', 200],
    ['admin', 'recruiter', 200],
    ['pendingMember', 'admin', 403],
    ['admin', 'pendingMember', 403],
    ['pendingMember', 'member', 403],
    ['otherCompanyAdmin', 'member', 403],
    ['member', 'otherCompanyAdmin', 403],
    ['otherCompanyAdmin', 'admin', 403],
    ['member', 'member', 422],
    ['member', 'unknownUser', 404],
  ])('%s to %s gets a %i', async (initiator, recipient, expectedStatus) => {
    expect(await statuses([openThread(people[initiator], people[recipient])])).toEqual([expectedStatus]);
  });

  test('concurrent requests from both members return one thread', async () => {
    const { employer, worker } = await shoal.sourcing();

    const threads = await Promise.all(
      [1, 2, 3].flatMap(() => [openThread(worker, employer), openThread(employer, worker)]),
    );

    expect(new Set(threads.map(({ id }) => id)).size).toBe(1);
  });
});

describe('after removal from the pool', () => {
  async function createRemovedMemberFixture() {
    const fixture = await createChatFixture(shoal);
    const message = await sendMessage(fixture.worker, fixture.thread, 'Before', { client_id: 'first' });
    await removeMember(fixture.employer, fixture.pool, fixture.worker);
    return { ...fixture, message };
  }

  test('neither member can send', async () => {
    const { employer, worker, thread } = await createRemovedMemberFixture();

    expect(
      await statuses([sendMessage(worker, thread, 'After'), sendMessage(employer, thread, 'After')]),
    ).toEqual([403, 403]);
    expect(await worker.get(`/threads/${thread.id}`)).toMatchObject({ closed_reason: 'not_connected' });
  });

  test('the history stays readable', async () => {
    const { worker, thread, message } = await createRemovedMemberFixture();

    expect(await listMessages(worker, thread)).toEqual([message]);
  });

  test('a retry of an earlier message is still acknowledged', async () => {
    const { worker, thread, message } = await createRemovedMemberFixture();

    expect(await sendMessage(worker, thread, 'Before', { client_id: 'first' })).toEqual(message);
  });

  test('a pipeline entry keeps the right to message', async () => {
    const { employer, pool, worker, thread } = await createChatFixture(shoal);
    const job = await shoal.openJob(employer, pool);
    await worker.post(`/jobs/${job.id}/interest`);
    await removeMember(employer, pool, worker);

    expect(
      await statuses([sendMessage(worker, thread, 'Any news?'), sendMessage(employer, thread, 'Soon.')]),
    ).toEqual([200, 200]);
  });
});

test("a member's colleague gets a 404 from every thread operation", async () => {
  const { employer, thread } = await createChatFixture(shoal);
  const colleague = await shoal.recruiter(employer);

  const requests = [
    colleague.get(`/threads/${thread.id}`),
    listMessages(colleague, thread),
    sendMessage(colleague, thread, 'Hello'),
    markRead(colleague, thread, 1),
  ];

  expect(await statuses(requests)).toEqual([404, 404, 404, 404]);
});

describe('the thread list', () => {
  test('an empty thread is listed only for the member who opened it', async () => {
    const { employer, worker } = await createChatFixture(shoal);

    expect(await employer.all('/threads')).toHaveLength(1);
    expect(await worker.all('/threads')).toEqual([]);
  });

  test('a thread has its unread count, last message and other member', async () => {
    const { employer, worker, thread } = await createChatFixture(shoal);
    await sendMessage(employer, thread, 'Welcome');

    expect(await worker.all('/threads')).toMatchObject([
      {
        unread_count: 1,
        last_message: { excerpt: 'Welcome' },
        other: { display_name: 'Marta Reis', company_name: 'Douro Marine' },
      },
    ]);
  });

  test.each([
    ['pages by most recent message', { limit: 1 }, ['Inês Araújo', 'Zoë Müller']],
    ['filters by unread', { unread: true }, ['Zoë Müller']],
    ['filters by name, ignoring accents', { q: 'ines' }, ['Inês Araújo']],
  ])('%s', async (_, query, expectedNames) => {
    const { employer, pool, thread } = await createChatFixture(shoal);
    const otherMember = await shoal.member(pool, { display_name: 'Zoë Müller' });
    await sendMessage(otherMember, await openThread(otherMember, employer), 'Hello');
    await sendMessage(employer, thread, 'Welcome');

    const threads = await employer.all('/threads', query);

    expect(threads.map(({ other }) => other.display_name)).toEqual(expectedNames);
  });
});

describe('the limit of 50 new threads a day', () => {
  async function openThreadsWithNewMembers(person, pool, memberCount) {
    const members = await shoal.query(
      `with new_users as (
         insert into users (email, role)
         select gen_random_uuid() || '@example.com', 'talent' from generate_series(1, $2::int) returning id)
       insert into pool_members (pool_id, user_id, status)
       select $1, id, 'member' from new_users returning user_id as id`,
      [pool.id, memberCount],
    );
    return statuses(members.map((member) => openThread(person, member)));
  }

  test("rejects a talent's thread 51", async () => {
    const { pool, worker } = await shoal.sourcing();

    expect(await openThreadsWithNewMembers(worker, pool, 51)).toEqual([...Array(50).fill(200), 429]);
  });

  test('resets after 24 hours', async () => {
    const { pool, worker } = await shoal.sourcing();
    await openThreadsWithNewMembers(worker, pool, 50);
    shoal.advanceClock(25, 'hour');

    expect(await openThreadsWithNewMembers(worker, pool, 1)).toEqual([200]);
  });

  test('does not apply to staff', async () => {
    const { employer, pool } = await shoal.sourcing();

    expect(await openThreadsWithNewMembers(employer, pool, 51)).toEqual(Array(51).fill(200));
  });
});
