export const openThread = (person, other) => person.post('/threads', { user_id: other.id });

/** Creates a company admin, a member of the company's pool, and their empty thread. */
export async function createChatFixture(shoal) {
  const fixture = await shoal.sourcing();
  return { ...fixture, thread: await openThread(fixture.employer, fixture.worker) };
}

export async function sendMessage(sender, thread, body, fields = {}) {
  const { message } = await sender.emitEvent('message:send', { thread_id: thread.id, body, ...fields });
  return message;
}

export const markRead = (reader, thread, seq) =>
  reader.emitEvent('message:read', { thread_id: thread.id, seq });

export const listMessages = (person, thread) => person.all(`/threads/${thread.id}/messages`);

export const getUnreadCount = async (person) => (await person.get('/messages/unread')).count;

export const removeMember = (staff, pool, member) =>
  staff.put(`/pools/${pool.id}/members/${member.id}`, { status: 'removed' });

/** Inserts "Message 1" to "Message `messageCount`" into an empty thread, already read. */
export async function insertMessages(shoal, thread, sender, messageCount) {
  await shoal.query(
    `with inserted as (
       insert into messages (thread_id, seq, sender_id, body, read_at)
       select $1, seq, $2, 'Message ' || seq, now() from generate_series(1, $3::int) seq),
     members as (update thread_members set read_seq = $3, active_at = now() where thread_id = $1)
     update threads set last_seq = $3, last_message_at = now() where id = $1`,
    [thread.id, sender.id, messageCount],
  );
}
