import sharp from 'sharp';
import { expect, test } from 'vitest';
import { day, photo } from '../support/cast';
import { refusal } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const { employer, worker, assignment } = await shoal.working();

const statusOf = async (person, url) => (await person.fetch('GET', url)).status;

test('a sideways photo is stored upright, without its EXIF', async () => {
  const sideways = await photo(40, 20).withMetadata({ orientation: 6 }).toBuffer();
  const { url } = await worker.upload('/files', sideways);
  const stored = await sharp(await (await worker.fetch('GET', url)).arrayBuffer()).metadata();
  expect(stored).toMatchObject({ format: 'jpeg', width: 20, height: 40 });
  expect(stored.exif).toBeUndefined();
});

test('a file is judged by its content, not its name', async () => {
  expect(await refusal(worker.upload('/files', '<script></script>', 'receipt.jpg'))).toMatchObject({
    status: 422,
    fields: { file: 'Choose a JPEG, PNG, WebP or PDF file.' },
  });
});

test('a file over the limit is refused by name of the limit', async () => {
  const tooBig = Buffer.alloc(10 * 1024 * 1024 + 1);
  expect(await refusal(worker.upload('/files', tooBig))).toMatchObject({
    status: 413,
    message: 'A file can have at most 10 MB.',
  });
});

test('a truncated image gets a 422', async () => {
  const truncated = (await photo(400, 400).toBuffer()).subarray(0, 400);
  expect(await refusal(worker.upload('/files', truncated))).toMatchObject({
    status: 422,
    fields: { file: 'This image is damaged. Take or save it again.' },
  });
});

test('an image over 50 megapixels gets a 413 that names the limit', async () => {
  expect(await refusal(worker.upload('/files', await photo(8000, 6300).toBuffer()))).toMatchObject({
    status: 413,
    message: 'An image can have at most 50 megapixels.',
  });
});

test('the 301st upload of a day gets a 429 that names the limit', async () => {
  const user = await shoal.signIn();
  const image = await photo().toBuffer();
  for (let uploadCount = 0; uploadCount < 300; uploadCount++) await user.upload('/files', image);
  expect(await refusal(user.upload('/files', image))).toMatchObject({
    status: 429,
    message: 'You can upload 300 files a day. Try again tomorrow.',
  });
});

test('a receipt is served to those who may see its expense', async () => {
  const { url } = await worker.upload('/files', await photo().toBuffer());
  await shoal.logExpense(worker, assignment, { amount: 40, receipt_url: url });
  expect(await statusOf(employer, url)).toBe(404);

  await worker.post(`/assignments/${assignment.id}/submit`, { week_of: day(-1) });
  expect(await statusOf(employer, url)).toBe(200);
  expect(await statusOf(await shoal.admin(), url)).toBe(404);
  expect(await statusOf(await shoal.talent(), url)).toBe(404);
  expect(await statusOf(shoal.nobody, url)).toBe(401);
});

test('only its uploader can attach a file', async () => {
  const { url } = await employer.upload('/files', await photo().toBuffer());
  expect(await refusal(shoal.logExpense(worker, assignment, { receipt_url: url }))).toMatchObject({
    status: 422,
    fields: { receipt_url: 'Attach a file that you have uploaded.' },
  });
});
