import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { ACKNOWLEDGEMENT_TIMEOUT_MS, unwrapAcknowledgement } from '@shoal/core/contract/socket';
import { expect, onTestFinished } from 'vitest';
import { day } from './cast';
import { listMessages, openThread } from './chat';
import { waitForEmptyQueue } from './deployment';
import { approve } from './pay';

/** Keeps each writer under the rate limits for uploads and messages. */
const MAX_WRITE_COUNT = 250;
const WRITE_INTERVAL_MS = 150;
const RETRY_INTERVAL_MS = 250;
const MAX_ATTEMPTS = 240;

export const createPdfContent = (byteCount = 100) => `%PDF-1.4\n${randomUUID()}`.padEnd(byteCount);

/** Each writer stores one record through `retry`, and returns the acknowledged result. */
async function createWriters(server, { employer, worker, assignment, pool, thread }, retry) {
  const socket = await worker.connect();

  async function approveEntry(entry) {
    await approve(employer, entry).catch((error) => {
      // A 409 means that an earlier attempt was committed and its response was lost.
      if (error.status !== 409) throw error;
    });
  }

  async function sendMessage(payload) {
    const response = await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('message:send', payload);
    return unwrapAcknowledgement(response).message;
  }

  return {
    async entries(index) {
      const fields = { client_id: randomUUID(), work_date: day(-1 - (index % 30)), hours: '1' };
      const entry = await retry(() => server.logTime(worker, assignment, fields));
      await retry(() => worker.post(`/assignments/${assignment.id}/submit`, { week_of: entry.work_date }));
      await retry(() => approveEntry(entry));
      return entry;
    },
    messages(index) {
      const payload = { thread_id: thread.id, body: `Message ${index}`, client_id: randomUUID() };
      return retry(() => sendMessage(payload));
    },
    async posts(index) {
      const fields = { title: `Post ${index}`, body: 'The yard opens at seven.', pool_ids: [pool.id] };
      const draft = await retry(() => employer.post('/news', fields));
      return retry(() => employer.post(`/news/${draft.id}/publish`));
    },
    async uploads() {
      const content = createPdfContent();
      const { url } = await retry(() => worker.upload('/files', content));
      return { url, content };
    },
  };
}

const getTitles = (records) => records.map(({ title }) => title).sort();
const countMatches = (texts, pattern) => texts.filter((text) => pattern.test(text)).length;

async function expectWritesStoredOnce({ worker, thread }, { entries, messages, posts, uploads }) {
  const storedEntries = await worker.all('/time-entries');
  expect(storedEntries.map(({ id, status }) => `${id} ${status}`).sort()).toEqual(
    entries.map(({ id }) => `${id} approved`).sort(),
  );
  expect(await listMessages(worker, thread)).toEqual(messages);
  expect(getTitles(await worker.all('/news'))).toEqual(getTitles(posts));
  for (const { url, content } of uploads) expect(await worker.request('GET', url)).toBe(content);
}

async function expectNoticesDeliveredOnce(mailbox, { worker, employer }, { entries, posts }) {
  const workerTitles = getTitles(await worker.all('/notices'));
  expect(workerTitles.filter((title) => title.startsWith('Post '))).toEqual(getTitles(posts));
  expect(countMatches(workerTitles, /1 entry approved/)).toBe(entries.length);
  expect(countMatches(getTitles(await employer.all('/notices')), /submitted a week/)).toBe(entries.length);

  // SMTP delivery is at least once: a fault after the server has accepted a mail causes a second copy.
  const subjects = mailbox.unread
    .filter(({ recipient }) => recipient === employer.user.email)
    .map(({ subject }) => subject);
  expect(countMatches(subjects, /submitted a week/)).toBeGreaterThanOrEqual(entries.length);
}

/** Runs four concurrent writers against `server`. Like the app, they retry after a 503 or a missing response. */
export async function startLoad(server) {
  const fixture = await server.working();
  fixture.thread = await openThread(fixture.employer, fixture.worker);
  const acknowledged = { entries: [], messages: [], posts: [], uploads: [] };
  let isStopping = false;
  let isTestFinished = false;
  onTestFinished(() => void (isStopping = isTestFinished = true));

  async function retry(sendRequest) {
    for (let attempt = 1; ; attempt++) {
      try {
        return await sendRequest();
      } catch (error) {
        const isTemporary = error.status === undefined || error.status === 503;
        if (!isTemporary || attempt === MAX_ATTEMPTS || isTestFinished) throw error;
        await setTimeout(RETRY_INTERVAL_MS);
      }
    }
  }

  async function runWriter([name, write]) {
    for (let index = 0; index < MAX_WRITE_COUNT && !isStopping; index++) {
      acknowledged[name].push(await write(index));
      await setTimeout(WRITE_INTERVAL_MS);
    }
  }

  /** Waits until each of the named writers has had two more writes acknowledged. */
  async function waitForProgress(writerNames = Object.keys(acknowledged)) {
    const targetCounts = writerNames.map((name) => [name, acknowledged[name].length + 2]);
    for (const [name, targetCount] of targetCounts) {
      await expect
        .poll(() => acknowledged[name].length, { message: name })
        .toBeGreaterThanOrEqual(targetCount);
    }
  }

  const writers = await createWriters(server, fixture, retry);
  const writerResults = Promise.allSettled(Object.entries(writers).map(runWriter));
  await waitForProgress();

  /** Stops the writers, then asserts that each acknowledged write and each of its notices exists exactly once. */
  async function stopAndVerify() {
    isStopping = true;
    expect((await writerResults).filter(({ status }) => status === 'rejected')).toEqual([]);
    await waitForEmptyQueue(server);
    await expectWritesStoredOnce(fixture, acknowledged);
    await expectNoticesDeliveredOnce(server.mailbox, fixture, acknowledged);
  }

  return { waitForProgress, stopAndVerify };
}
