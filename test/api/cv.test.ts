import { readdir } from 'node:fs/promises';
import { MB } from '@shoal/core/limits';
import { expect, test } from 'vitest';
import { photo } from '../support/cast';
import {
  buildDocx,
  buildPaddedPdf,
  buildScannedPdf,
  buildTextPdf,
  CV_LINES,
  DOCX_BUILDERS,
} from '../support/documents';
import { refusal } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const uploadCv = (user, bytes) => user.upload('/me/cv', bytes, 'cv');

test.each(Object.entries({ PDF: buildTextPdf, ...DOCX_BUILDERS }))(
  'every layout gives the same suggestions: %s',
  async (_, buildDocument) => {
    expect(await uploadCv(await shoal.signIn(), await buildDocument(CV_LINES))).toEqual({
      headline: 'Coded welder for hulls and pipework',
      skills: ['TIG welding', 'Welding', 'Rigging', 'C++', 'AutoCAD'].map((name) => ({ name })),
      certifications: [{ name: 'First aid', issuer: 'Red Cross', expires_on: '2098-03-01' }],
    });
  },
);

test("a job's skill is suggested only to talent who can see the job", async () => {
  const [{ employer, pool, worker }, nonMember] = await Promise.all([shoal.sourcing(), shoal.talent()]);
  const skill = { name: 'Ballast Tank Repair' };
  await shoal.openJob(employer, pool, { skills: [{ ...skill, min_level: 2 }] });
  const pdf = await buildTextPdf(CV_LINES);

  expect((await uploadCv(worker, pdf)).skills).toContainEqual(skill);
  expect((await uploadCv(nonMember, pdf)).skills).not.toContainEqual(skill);
});

test('nothing from a CV is stored', async () => {
  const talent = await shoal.talent();
  const originalProfile = await talent.get('/me/profile');
  await uploadCv(talent, await buildTextPdf(CV_LINES));

  expect(await talent.get('/me/profile')).toEqual(originalProfile);
  expect(await readdir(shoal.settings.FILES_DIR)).toEqual([]);
});

test.each([
  ['a scan', buildScannedPdf, /no text.*scan/],
  ['a photo', () => photo().toBuffer(), /PDF or a Word file/],
  ['an empty file', () => '', /PDF or a Word file/],
  ['a truncated PDF', async () => (await buildTextPdf(CV_LINES)).subarray(0, 300), /damaged/],
  ['a DOCX with malformed XML', () => buildDocx('<w:p><w:r></w:p'), /damaged/],
])('%s gets a 422 that names the cause', async (_, buildFile, expectedMessage) => {
  expect(await refusal(uploadCv(await shoal.signIn(), await buildFile()))).toMatchObject({
    status: 422,
    fields: { file: expect.stringMatching(expectedMessage) },
  });
});

test.each([
  ['a PDF of 31 pages', () => buildTextPdf(CV_LINES, 31)],
  ['a DOCX of 80,000 characters', () => DOCX_BUILDERS.paragraphs(['Welding '.repeat(10_000)])],
  ['a PDF that decompresses to 300 MB', () => buildPaddedPdf(300 * MB)],
  ['a DOCX of three million paragraphs', () => buildDocx('<w:p/>'.repeat(3_000_000))],
])('%s gets a 413 that names the limits', async (_, buildFile) => {
  expect(await refusal(uploadCv(await shoal.signIn(), await buildFile()))).toMatchObject({
    status: 413,
    message: expect.stringContaining('30 pages and 60,000 characters'),
  });
});
