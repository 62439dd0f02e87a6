import { describe, expect, test } from 'vitest';
import { photo } from '../support/cast';
import { listNoticeTitles } from '../support/events';
import { refusal } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const listPostTitles = async (user, query = {}) => (await user.all('/news', query)).map(({ title }) => title);

async function createDraftFixture() {
  const { employer, pool, worker } = await shoal.sourcing();
  const fields = { title: 'New ferries', body: 'Three more.', pool_ids: [pool.id] };
  const { id } = await employer.post('/news', fields);
  return { employer, pool, worker, fields, path: `/news/${id}` };
}

async function createPublishedFixture() {
  const fixture = await createDraftFixture();
  await fixture.employer.post(`${fixture.path}/publish`);
  await shoal.settle();
  return fixture;
}

describe('a draft', () => {
  test('is listed for staff only', async () => {
    const { employer, worker } = await createDraftFixture();
    expect(await listPostTitles(employer, { status: 'draft' })).toEqual(['New ferries']);
    expect(await listPostTitles(worker, { status: 'draft' })).toEqual([]);
  });

  test('returns 404 to a member', async () => {
    const { worker, path } = await createDraftFixture();
    expect(await refusal(worker.get(path))).toMatchObject({ status: 404 });
  });

  test("cannot target another company's pool", async () => {
    const { employer, fields, path } = await createDraftFixture();
    const otherPool = await shoal.pool(await shoal.admin());
    expect(await refusal(employer.put(path, { ...fields, pool_ids: [otherPool.id] }))).toMatchObject({
      status: 422,
      fields: { pool_ids: expect.any(String) },
    });
  });

  test('cannot be published without a pool', async () => {
    const { employer, fields, path } = await createDraftFixture();
    await employer.put(path, { ...fields, pool_ids: [] });
    expect(await refusal(employer.post(`${path}/publish`))).toMatchObject({
      status: 422,
      fields: { pool_ids: expect.any(String) },
    });
  });

  test('cannot be pinned', async () => {
    const { employer, path } = await createDraftFixture();
    expect(await refusal(employer.put(`${path}/pin`, { pinned: true }))).toMatchObject({ status: 422 });
  });

  test('can be deleted', async () => {
    const { employer, path } = await createDraftFixture();
    await employer.delete(path);
    expect(await listPostTitles(employer)).toEqual([]);
  });
});

describe('a published post', () => {
  test('notifies a member of two of its pools once', async () => {
    const { employer, worker, pool, fields, path } = await createDraftFixture();
    const secondPool = await shoal.pool(employer, { name: 'Offshore' });
    await worker.post(`/pools/${secondPool.id}/join`);
    await employer.put(path, { ...fields, pool_ids: [pool.id, secondPool.id] });
    await employer.post(`${path}/publish`);
    expect(await listNoticeTitles(shoal, worker, 'news')).toEqual(['New ferries']);
  });

  test('notifies once after two concurrent publish requests', async () => {
    const { employer, worker, path } = await createDraftFixture();
    await Promise.all([employer.post(`${path}/publish`), employer.post(`${path}/publish`)]);
    expect(await listNoticeTitles(shoal, worker, 'news')).toEqual(['New ferries']);
  });

  test('is unread until the member marks it read', async () => {
    const { worker, path } = await createPublishedFixture();
    expect(await worker.get(path)).toMatchObject({ unread: true });
    await worker.post(`${path}/read`);
    expect(await worker.get(path)).toMatchObject({ unread: false });
  });

  test('counts each recipient and each reader once', async () => {
    const { employer, worker, pool, path } = await createDraftFixture();
    await shoal.member(pool);
    await employer.post(`${path}/publish`);
    await shoal.settle();
    await Promise.all([worker.post(`${path}/read`), worker.post(`${path}/read`)]);
    expect(await employer.get(`${path}/readership`)).toEqual({ reached: 2, read: 1 });
  });

  test('precedes newer posts across pages when it is pinned', async () => {
    const { employer, worker, fields, path } = await createPublishedFixture();
    for (const title of ['Second', 'Third']) {
      const { id } = await employer.post('/news', { ...fields, title });
      await employer.post(`/news/${id}/publish`);
    }
    await employer.put(`${path}/pin`, { pinned: true });
    expect(await listPostTitles(worker, { limit: 1 })).toEqual(['New ferries', 'Third', 'Second']);
  });

  test('cannot be deleted', async () => {
    const { employer, path } = await createPublishedFixture();
    expect(await refusal(employer.delete(path))).toMatchObject({ status: 422 });
  });

  test('cannot lose its last pool', async () => {
    const { employer, fields, path } = await createPublishedFixture();
    expect(await refusal(employer.put(path, { ...fields, pool_ids: [] }))).toMatchObject({ status: 422 });
  });

  test('returns 409 for an edit of a stale revision', async () => {
    const { employer, fields, path } = await createPublishedFixture();
    await employer.put(path, { ...fields, revision: 0 });
    expect(await refusal(employer.put(path, { ...fields, revision: 0 }))).toMatchObject({ status: 409 });
  });

  test('leaves the feed and the inbox when it is taken down', async () => {
    const { employer, worker, path } = await createPublishedFixture();
    await employer.delete(`${path}/publish`);
    expect(await listPostTitles(worker)).toEqual([]);
    expect(await listNoticeTitles(shoal, worker, 'news')).toEqual([]);
  });
});

describe('a pool added to a published post', async () => {
  const { employer, worker, pool, fields, path } = await createPublishedFixture();
  const addedPool = await shoal.pool(employer, { name: 'Offshore' });
  const addedMember = await shoal.member(addedPool);
  await employer.put(path, { ...fields, pool_ids: [pool.id, addedPool.id] });

  test('leaves the members of both pools with one notice each', async () => {
    expect(await listNoticeTitles(shoal, worker, 'news')).toEqual(['New ferries']);
    expect(await listNoticeTitles(shoal, addedMember, 'news')).toEqual(['New ferries']);
  });

  test('is not named to non-members', async () => {
    expect(await worker.get(path)).toMatchObject({ pool_names: ['Yard crew'] });
  });

  test('matches the `pool_id` filter for its members only', async () => {
    expect(await listPostTitles(addedMember, { pool_id: addedPool.id })).toEqual(['New ferries']);
    expect(await listPostTitles(worker, { pool_id: addedPool.id })).toEqual([]);
  });
});

describe("a post's image", () => {
  async function createImageFixture() {
    const fixture = await createPublishedFixture();
    const { url } = await fixture.employer.upload('/files', await photo().toBuffer());
    const attachFile = (editor, image_url) => editor.put(fixture.path, { ...fixture.fields, image_url });
    return { ...fixture, url, attachFile };
  }

  test('is served to members only while the post is published', async () => {
    const { employer, worker, path, url, attachFile } = await createImageFixture();
    await attachFile(employer, url);
    expect((await worker.fetch('GET', url)).status).toBe(200);
    await employer.delete(`${path}/publish`);
    expect((await worker.fetch('GET', url)).status).toBe(404);
  });

  test('cannot be a PDF', async () => {
    const { employer, attachFile } = await createImageFixture();
    const pdf = await employer.upload('/files', '%PDF-1.4\n%%EOF\n');
    expect(await refusal(attachFile(employer, pdf.url))).toMatchObject({ status: 422 });
  });

  test("cannot be another user's upload", async () => {
    const { employer, url, attachFile } = await createImageFixture();
    expect(await refusal(attachFile(await shoal.recruiter(employer), url))).toMatchObject({ status: 422 });
  });

  test("is kept through a colleague's edit", async () => {
    const { employer, url, attachFile } = await createImageFixture();
    await attachFile(employer, url);
    expect(await attachFile(await shoal.recruiter(employer), url)).toMatchObject({ image_url: url });
  });
});

describe('access', async () => {
  const { employer, worker, path } = await createPublishedFixture();
  const otherPoolMember = await shoal.member(await shoal.pool(employer, { name: 'Office' }));
  const otherEmployer = await shoal.admin();

  test.each([
    ['a member of another pool reads the post', 404, () => otherPoolMember.get(path)],
    ['a member of another pool marks it read', 404, () => otherPoolMember.post(`${path}/read`)],
    ['another company reads the post', 404, () => otherEmployer.get(path)],
    ['another company takes it down', 404, () => otherEmployer.delete(`${path}/publish`)],
    ['a member takes it down', 403, () => worker.delete(`${path}/publish`)],
  ])('%s: %i', async (_name, status, sendRequest) => {
    expect(await refusal(sendRequest())).toMatchObject({ status });
  });
});
