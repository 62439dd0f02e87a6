import { gzipSync } from 'node:zlib';
import { KB, MB } from '@shoal/core/limits';
import { afterAll, describe, expect, test } from 'vitest';
import { readResidentMegabytes } from '../../tools/process-memory';
import { startProduction } from '../../tools/production';
import { castFor, JOB, newAddress, PROFILE } from '../support/cast';
import { getInputFields, ROUTES } from '../support/contract';
import { buildBlankPng } from '../support/images';
import { prepareSite } from '../support/site';

const MAX_HEAP_MEGABYTES = 128;
const MAX_RESIDENT_MEGABYTES = 350;
const MEMORY_POLL_INTERVAL_MS = 100;

const site = await prepareSite({ isMigrated: true });
const server = await startProduction({
  ...site.settings,
  NODE_OPTIONS: `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
});
const shoal = castFor(server.url, site);
const { employer, pool, worker } = await shoal.sourcing();

// The heap limit does not cover buffers or the image decoder, so the resident set is sampled as well.
const residentMegabyteSamples = [];
const memoryPoller = setInterval(
  () => residentMegabyteSamples.push(readResidentMegabytes(server)),
  MEMORY_POLL_INTERVAL_MS,
);
afterAll(async () => {
  clearInterval(memoryPoller);
  await Promise.allSettled(residentMegabyteSamples);
  await server.stop();
});

const expectLimitError = (request, status, limitText) =>
  expect(request).rejects.toMatchObject({ status, message: expect.stringContaining(limitText) });

const buildSkills = (skillCount) =>
  Array.from({ length: skillCount }, (_, index) => ({ name: `Skill ${index}`, level: 3, min_level: 3 }));

describe('a JSON body', () => {
  test.each([256 * KB, 64 * MB])('with %i bytes of text is rejected', async (byteCount) => {
    await expectLimitError(worker.patch('/me', { city: 'a'.repeat(byteCount) }), 413, '256 KB');
  });

  test('that decompresses to over 256 KB is rejected', async () => {
    const request = {
      method: 'POST',
      headers: { 'Content-Encoding': 'gzip' },
      body: gzipSync(Buffer.alloc(64 * MB)),
    };
    expect((await fetch(`${server.url}/v1/auth/code`, request)).status).toBe(413);
  });
});

describe('an upload', () => {
  test('of exactly 10 MB is accepted', async () => {
    expect(await worker.upload('/files', Buffer.alloc(10 * MB, '%PDF-1.4\n'))).toHaveProperty('url');
  });

  test.each([10 * MB + 1, 64 * MB])('of %i bytes is rejected', async (byteCount) => {
    await expectLimitError(worker.upload('/files', Buffer.alloc(byteCount)), 413, '10 MB');
  });

  test('of another type is rejected whatever its name', async () => {
    await expectLimitError(worker.upload('/files', '<svg/>', 'a.png'), 422, 'JPEG, PNG, WebP or PDF');
  });
});

describe('a small image file', () => {
  test('that decodes to 400 megapixels is rejected', async () => {
    const image = await buildBlankPng(20_000, 20_000, 'monochrome');
    await expectLimitError(worker.upload('/files', image), 413, '50 megapixels');
  });

  test('that is a million pixels wide is rejected', async () => {
    const image = await buildBlankPng(1_000_000, 49, 'monochrome');
    await expectLimitError(worker.upload('/files', image), 413, '20,000 pixels');
  });

  test('that decodes to 49 interlaced megapixels is rejected', async () => {
    const image = await buildBlankPng(7000, 7000, 'monochrome', { isInterlaced: true });
    await expectLimitError(worker.upload('/files', image), 413, '16 megapixels');
  });

  test('that decodes to exactly 50 megapixels is accepted', async () => {
    expect(await worker.upload('/files', await buildBlankPng(10_000, 5000, 'rgba'))).toHaveProperty('url');
  });
});

describe('an import', () => {
  const uploadSpreadsheet = (content) => employer.upload(`/pools/${pool.id}/imports`, content, 'people.csv');

  test('of over 20 MB is rejected', async () => {
    await expectLimitError(uploadSpreadsheet(Buffer.alloc(20 * MB + 1)), 413, '20 MB');
  });

  test('of 50,001 rows is rejected', async () => {
    await expectLimitError(
      uploadSpreadsheet(`Email,Name${'\na@example.com,Ana'.repeat(50_001)}`),
      422,
      '50,000 rows',
    );
  });
});

describe('skills', () => {
  test('a profile accepts 100', async () => {
    expect((await worker.put('/me/profile', { ...PROFILE, skills: buildSkills(100) })).skills).toHaveLength(
      100,
    );
  });

  test('a profile rejects 101', async () => {
    await expectLimitError(
      worker.put('/me/profile', { ...PROFILE, skills: buildSkills(101) }),
      422,
      '100 skills',
    );
  });

  test('a job accepts 30', async () => {
    expect((await shoal.openJob(employer, pool, { skills: buildSkills(30) })).skills).toHaveLength(30);
  });

  test('a job rejects 31', async () => {
    await expectLimitError(
      employer.post('/jobs', { ...JOB, pool_ids: [], skills: buildSkills(31) }),
      422,
      '30 skills',
    );
  });
});

describe('a list', () => {
  test('rejects a page of 201', async () => {
    await expectLimitError(employer.get('/jobs', { limit: 201 }), 422, '200');
  });

  test('always takes a cursor and a limit', () => {
    const listRoutes = ROUTES.filter(({ output }) => output.shape?.items);
    expect(listRoutes).not.toEqual([]);
    for (const route of listRoutes)
      expect(Object.keys(getInputFields(route)), route.path).toEqual(
        expect.arrayContaining(['cursor', 'limit']),
      );
  });
});

test("a talent's 51st new thread of a day is rejected", async () => {
  await shoal.query(
    `insert into threads (member_ids, started_by)
     select array[least($1, other_id), greatest($1, other_id)], $1::uuid
     from (select gen_random_uuid() as other_id from generate_series(1, 50)) others`,
    [worker.id],
  );
  await expectLimitError(worker.post('/threads', { user_id: employer.id }), 429, '50');
});

describe('sign-in codes', () => {
  test('the 11th of an hour for one address is rejected', async () => {
    const email = newAddress();
    for (let codeCount = 0; codeCount < 10; codeCount++) await shoal.signIn(email);
    await expectLimitError(shoal.signIn(email), 429, '10 codes an hour');
  });

  test('the 601st of an hour for one network address is rejected', async () => {
    await shoal.query(`update rate_limits set points = 599 where key like 'codes_per_network:%'`);
    await shoal.signIn();
    await expectLimitError(shoal.signIn(), 429, '600 codes an hour');
  });
});

test('a socket that sends an event over 256 KB is disconnected', async () => {
  const socket = await worker.connect();
  const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));
  socket.emit('message:send', { body: 'a'.repeat(256 * KB) });
  expect(await disconnection).toMatch(/^transport/);
});

test(`the process stays under ${MAX_RESIDENT_MEGABYTES} MB throughout`, async () => {
  expect(Math.max(...(await Promise.all(residentMegabyteSamples)))).toBeLessThan(MAX_RESIDENT_MEGABYTES);
});
