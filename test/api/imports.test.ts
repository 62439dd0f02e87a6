import { expect, test } from 'vitest';
import { buildCsv, createImporter } from '../support/imports';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const ANA = 'ana@example.com,Ana Silva,Porto,Welding:4,2027-02-15';
const AMBIGUOUS_FILE = buildCsv('ana@example.com,Ana Silva,,,03/04/2027');
const FILE_WITH_PROBLEMS = buildCsv(
  ANA,
  'ANA@example.com,Ana,,,',
  'nobody,Bo Lind,,,',
  'cy@example.com,Cy,,Welding:9,',
);
const MULTI_BATCH_FILE = buildCsv(
  ...Array.from({ length: 1500 }, (_, index) => `p${index}@example.com,Ana,,,`),
);

test('nobody is stored in the pool or mailed before Confirm', async () => {
  const { uploadFile, listMembers } = await createImporter(shoal);
  await uploadFile(buildCsv('unconfirmed@example.com,Ana,,,'));
  await shoal.settle();
  expect(await listMembers()).toEqual([]);
  expect(shoal.mailbox.unread.map(({ recipient }) => recipient)).not.toContain('unconfirmed@example.com');
});

test('the preview gives each problem with its line', async () => {
  const { uploadFile } = await createImporter(shoal);
  expect((await uploadFile(FILE_WITH_PROBLEMS)).rows).toMatchObject([
    { line: 2, problem: null },
    { line: 3, problem: 'This address repeats line 2.' },
    { line: 4, problem: '“nobody” is not an e-mail address.' },
    { line: 5, problem: '“Welding:9” needs a level from 1 to 5.' },
  ]);
});

test('Confirm is rejected until the order of ambiguous dates is chosen', async () => {
  const { uploadFile, confirmImport } = await createImporter(shoal);
  const error = await refusal(confirmImport(await uploadFile(AMBIGUOUS_FILE)));
  expect(error).toMatchObject({ status: 422, fields: { date_order: expect.stringContaining('03/04/2027') } });
});

test.each([
  ['day_first', '2027-04-03'],
  ['month_first', '2027-03-04'],
])('%s reads 03/04/2027 as %s', async (date_order, available_from) => {
  const { admin, uploadFile } = await createImporter(shoal);
  const { id } = await uploadFile(AMBIGUOUS_FILE);
  expect((await admin.patch(`/imports/${id}`, { date_order })).rows).toMatchObject([{ available_from }]);
});

test('remapping columns validates the rows again', async () => {
  const { admin, uploadFile } = await createImporter(shoal);
  const preview = await uploadFile('Who,Reach at\nAna Silva,ana@example.com');
  expect(preview.problem_count).toBe(1);
  expect(
    await admin.patch(`/imports/${preview.id}`, { column_fields: ['display_name', 'email'] }),
  ).toMatchObject({
    problem_count: 0,
    rows: [{ display_name: 'Ana Silva', problem: null }],
  });
});

test('an imported person is searchable as invited', async () => {
  const { admin, importFile } = await createImporter(shoal);
  await importFile(buildCsv(ANA));
  const { items } = await admin.post('/talent/search', { skills: [{ name: 'welding', min_level: 4 }] });
  expect(items).toMatchObject([{ display_name: 'Ana Silva', invited: true, fit: { missing: [] } }]);
});

test('another company cannot read an imported person', async () => {
  const { importPerson } = await createImporter(shoal);
  const [invitee, otherAdmin] = await Promise.all([importPerson(), shoal.admin()]);
  expect(await refusal(otherAdmin.get(`/talent/${invitee.id}`))).toMatchObject({ status: 404 });
});

test('another company cannot reach an import or an export', async () => {
  const { pool, uploadFile } = await createImporter(shoal);
  const [{ id }, otherAdmin] = await Promise.all([uploadFile(buildCsv(ANA)), shoal.admin()]);
  const responses = await statuses([
    otherAdmin.upload(`/pools/${pool.id}/imports`, buildCsv(ANA)),
    otherAdmin.get(`/pools/${pool.id}/imports`),
    otherAdmin.get(`/pools/${pool.id}/members.csv`),
    otherAdmin.get(`/imports/${id}`),
    otherAdmin.get(`/imports/${id}/failed-rows.csv`),
    otherAdmin.patch(`/imports/${id}`, {}),
    otherAdmin.post(`/imports/${id}/confirm`),
    otherAdmin.delete(`/imports/${id}`),
  ]);
  expect(new Set(responses)).toEqual(new Set([404]));
});

test('the same file twice changes nothing', async () => {
  const { admin, pool, importFile, listMembers } = await createImporter(shoal);
  const readState = () => Promise.all([listMembers(), admin.get(`/pools/${pool.id}/members.csv`)]);
  await importFile(buildCsv(ANA));
  const expectedState = await readState();
  expect(await importFile(buildCsv(ANA))).toMatchObject({ added_count: 0, existing_count: 1 });
  expect(await readState()).toEqual(expectedState);
});

test("a later file updates the company's record, except where its cells are empty", async () => {
  const { admin, importFile, importPerson } = await createImporter(shoal);
  const { id, email } = await importPerson();
  await importFile(buildCsv(`${email},Zoë Berg,,Painting:1,`));
  expect(await admin.get(`/talent/${id}`)).toMatchObject({
    display_name: 'Zoë Berg',
    city: 'Graz',
    skills: [{ name: 'Painting', level: 1 }],
    available_from: '2027-02-15',
  });
});

test('concurrent imports and repeated confirms store each person once', async () => {
  const { admin, pool, uploadFile, confirmImport } = await createImporter(shoal);
  const [first, second] = await Promise.all([uploadFile(MULTI_BATCH_FILE), uploadFile(MULTI_BATCH_FILE)]);
  await Promise.all([first, first, second].map(confirmImport));
  await shoal.settle();
  expect(await admin.get(`/pools/${pool.id}`)).toMatchObject({ invited_count: 1500 });
});

test('a confirmed import cannot be remapped or discarded', async () => {
  const { admin, importFile } = await createImporter(shoal);
  const { id } = await importFile(buildCsv(ANA));
  expect(await statuses([admin.patch(`/imports/${id}`, {}), admin.delete(`/imports/${id}`)])).toEqual([
    409, 409,
  ]);
});

test('the failed rows can be corrected and imported again', async () => {
  const { admin, importFile } = await createImporter(shoal);
  const { id } = await importFile(FILE_WITH_PROBLEMS);
  const failedRows = await admin.get(`/imports/${id}/failed-rows.csv`);
  const corrected = failedRows.replace(',nobody,', ',bo@example.com,').replace(',Welding:9,', ',Welding:5,');
  expect(await importFile(corrected)).toMatchObject({ added_count: 2, existing_count: 1, problem_count: 0 });
});

test('the template is a valid file', async () => {
  const { admin, uploadFile } = await createImporter(shoal);
  expect(await uploadFile(await admin.get('/import-template.csv'))).toMatchObject({
    row_count: 1,
    problem_count: 0,
  });
});

test('the import reads an export back', async () => {
  const { admin, pool, uploadFile } = await createImporter(shoal);
  const profile = {
    display_name: '=Zoë "Z" Müller',
    city: 'Porto; Gaia',
    headline: '+10 years, offshore',
    available_from: '2027-03-04',
    hours_per_week: 0,
    remote_ok: true,
    skills: [
      { name: 'Health, safety (2)', level: 5 },
      { name: 'C++', level: 1 },
    ],
  };
  const member = await shoal.member(pool, profile);
  const { rows } = await uploadFile(await admin.get(`/pools/${pool.id}/members.csv`));
  expect(rows).toMatchObject([{ ...profile, email: member.user.email, problem: null }]);
});

test('the export omits people who only asked to join', async () => {
  const { admin, pool } = await createImporter(shoal, { is_open: false });
  const requester = await shoal.member(pool);
  expect(await admin.get(`/pools/${pool.id}/members.csv`)).not.toContain(requester.user.email);
});

test('a finished import retains only its failed rows', async () => {
  const { importFile } = await createImporter(shoal);
  const { id } = await importFile(FILE_WITH_PROBLEMS);
  const rows = await shoal.query('select line from import_rows where import_id = $1 order by line', [id]);
  expect(rows).toEqual([{ line: 3 }, { line: 4 }, { line: 5 }]);
});

test.each([
  ['an unconfirmed preview', 2, 'hour', 'uploadFile'],
  ['a finished import', 7, 'day', 'importFile'],
])('%s is deleted after %i %ss', async (_, amount, unit, action) => {
  const importer = await createImporter(shoal);
  const { id } = await importer[action](FILE_WITH_PROBLEMS);
  shoal.advanceClock(amount, unit);
  await shoal.runDailyJob();
  expect(await refusal(importer.admin.get(`/imports/${id}`))).toMatchObject({ status: 404 });
});
