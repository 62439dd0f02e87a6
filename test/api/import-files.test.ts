import { constants, deflateRawSync } from 'node:zlib';
import { LIMITS, MB } from '@shoal/core/limits';
import { unzipSync, Zip } from 'fflate';
import { describe, expect, test } from 'vitest';
import { photo } from '../support/cast';
import { buildCsv, buildXlsx, createImporter } from '../support/imports';
import { refusal } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const { admin, pool, uploadFile } = await createImporter(shoal);

const TABLE = [
  ['Email', 'Name', 'City', 'Skills', 'Available from'],
  ['zoe@example.com', 'Zoë Müller', 'Köln', 'Welding:4, C#', '2027-02-15'],
  ['joao@example.com', 'João O’Neil', 'Évora', '', '2027-03-01'],
];
const [HEADER, ...DATA_ROWS] = TABLE;

const EXPECTED_ROWS = [
  {
    email: 'zoe@example.com',
    display_name: 'Zoë Müller',
    city: 'Köln',
    skills: [
      { name: 'Welding', level: 4 },
      { name: 'C#', level: 3 },
    ],
    available_from: '2027-02-15',
    problem: null,
  },
  {
    email: 'joao@example.com',
    display_name: 'João O’Neil',
    city: 'Évora',
    skills: [],
    available_from: '2027-03-01',
    problem: null,
  },
];

function formatTable(rows, delimiter = ',', newline = '\r\n') {
  const quoteCell = (cell) => (cell.includes(delimiter) ? `"${cell}"` : cell);
  return rows.map((cells) => cells.map(quoteCell).join(delimiter) + newline).join('');
}

const rowsWithDateCells = DATA_ROWS.map((cells) => cells.with(4, new Date(cells[4])));

test.each(
  Object.entries({
    commas: formatTable(TABLE),
    semicolons: formatTable(TABLE, ';'),
    'pipes and carriage returns': formatTable(TABLE, '|', '\r'),
    'a UTF-8 byte-order mark': `\uFEFF${formatTable(TABLE)}`,
    'UTF-16 and tabs': Buffer.from(`\uFEFF${formatTable(TABLE, '\t')}`, 'utf16le'),
    'a title and empty rows': formatTable(
      [['Crew list'], [], HEADER, ['', '', '', '', ''], ...DATA_ROWS],
      ';',
    ),
    'reordered columns': formatTable(TABLE.map((cells) => cells.toReversed())),
    'XLSX date cells': await buildXlsx([HEADER, ...rowsWithDateCells]),
    'an XLSX cover sheet': await buildXlsx([['Read me first']], TABLE),
  }),
)('a file with %s gives the same rows as a clean one', async (_, content) => {
  expect((await uploadFile(content)).rows).toMatchObject(EXPECTED_ROWS);
});

test.each([
  ['title lines above two columns', 'Crew list\nPorto, January\nEmail;Name\na@example.com;Ana Reis'],
  ['commas in its only skills cell', 'Email;Name;Skills\na@example.com;Ana Reis;Welding, Rigging, C#, SQL'],
  [
    'two skills in every row',
    'Crew\nEmail;Name;Skills\na@example.com;Ana Reis;C, SQL\nb@example.com;Bo Ek;C#, SQL',
  ],
])('the semicolon delimiter is found in a file with %s', async (_, content) => {
  const { rows } = await uploadFile(content);
  expect(rows[0]).toMatchObject({ email: 'a@example.com', display_name: 'Ana Reis' });
});

describe.each([
  { encoding: 'windows-1252', nameBytes: 'Jo\xE3o O\x92Neil', expectedName: 'João O’Neil' },
  { encoding: 'windows-1250', nameBytes: '\xA3ukasz Dvo\xF8\xE1k', expectedName: 'Łukasz Dvořák' },
  { encoding: 'macintosh', nameBytes: 'Zo\x91 M\x9Fller', expectedName: 'Zoë Müller' },
  { encoding: 'shift_jis', nameBytes: '\x8E\x52\x93\x63', expectedName: '山田' },
])('a CSV in $encoding', ({ encoding, nameBytes, expectedName }) => {
  const content = Buffer.from(buildCsv(`a@example.com,${nameBytes},,,`), 'latin1');

  test('is read in that encoding', async () => {
    const { rows } = await admin.upload(`/pools/${pool.id}/imports?encoding=${encoding}`, content);
    expect(rows).toMatchObject([{ display_name: expectedName }]);
  });

  test('is rejected if no encoding is given', async () => {
    expect(await refusal(uploadFile(content))).toMatchObject({
      status: 422,
      fields: { encoding: expect.stringContaining('Choose its encoding') },
    });
  });
});

test('a UTF-8 file that contains U+FFFD is not taken for another encoding', async () => {
  expect(await uploadFile(buildCsv('a@example.com,Ana,K\uFFFDln,,'))).toMatchObject({ row_count: 1 });
});

test('line numbers are those of a spreadsheet, after empty lines and multi-line cells', async () => {
  const { rows } = await uploadFile(
    `\n${buildCsv('a@example.com,Ana,,"Welding\nRigging",', '', ',,,,', 'b@example.com,Bo,,,')}`,
  );
  expect(rows.map(({ line }) => line)).toEqual([3, 6]);
});

const validXlsx = await buildXlsx(TABLE);
const buildRows = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => `p${index}@example.com,Ana,,,`).join('\n');

/** The sheet decompresses to 1 GB. Repeating one flushed deflate block avoids compressing that much here. */
function buildZipBomb() {
  const chunks = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  const block = deflateRawSync(Buffer.alloc(MB, '<c/>'), { finishFlush: constants.Z_FULL_FLUSH });
  for (const [filename, content] of Object.entries(unzipSync(validXlsx))) {
    const blockCount = filename.endsWith('sheet1.xml') ? 1024 : 0;
    const entry = { filename, compression: 8, crc: 0, size: blockCount * MB + content.length };
    archive.add(entry);
    entry.ondata(null, Buffer.concat([...Array(blockCount).fill(block), deflateRawSync(content)]), true);
  }
  archive.end();
  return Buffer.concat(chunks);
}

test.each([
  ['an empty file', () => '', /is empty/],
  ['a header alone', () => buildXlsx([HEADER]), /no people/],
  ['a letter', () => 'Please write to ana@example.com', /No column of e-mail addresses/],
  ['a file without addresses', () => 'Name,City\nAna,Porto', /has no e-mail addresses/],
  ['an image', () => photo().toBuffer(), /Choose a CSV/],
  ['a truncated XLSX', () => validXlsx.subarray(0, validXlsx.length / 2), /CSV or an Excel file/],
  [
    'an unclosed quotation mark',
    () => buildCsv('a@example.com,"Ana,,,', 'b@example.com,Bo,,,'),
    /^Line 2: .*quotation mark/,
  ],
  ['one row too many', () => buildCsv(buildRows(LIMITS.importRows + 1)), /at most 50,000 rows/],
  ['one column too many', () => `${';'.repeat(LIMITS.importColumns)}a@example.com`, /at most 200 columns/],
  ['20 MB of separators', () => ';'.repeat(LIMITS.importBytes - 1), /has no e-mail addresses/],
  ['a zip bomb', buildZipBomb, /holds too much/],
])('%s is rejected with its cause', async (_, buildContent, expectedMessage) => {
  expect(await refusal(uploadFile(await buildContent()))).toMatchObject({
    status: 422,
    fields: { file: expect.stringMatching(expectedMessage) },
  });
});

test('a file over 20 MB answers 413', async () => {
  const error = await refusal(uploadFile(Buffer.alloc(LIMITS.importBytes + 1)));
  expect(error).toMatchObject({ status: 413, message: 'A file can have at most 20 MB.' });
});

test('a preview has the first 200 rows, and the problems of later rows', async () => {
  const preview = await uploadFile(buildCsv(buildRows(250), 'nobody,Bo,,,'));
  expect(preview.rows).toHaveLength(200);
  expect(preview).toMatchObject({ row_count: 251, problem_count: 1, problem_rows: [{ line: 252 }] });
});
