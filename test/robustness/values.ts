import { encodeCursor } from '@shoal/server/platform/db/keyset';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export const buildNestedJson = (depth) => '['.repeat(depth) + ']'.repeat(depth);

/** Values for any field, whatever its type. `undefined` omits the field. */
export const WRONG_TYPE_VALUES = [
  undefined,
  null,
  true,
  0,
  '',
  'text',
  [],
  {},
  [null],
  [[]],
  { length: 1e9 },
  JSON.parse(buildNestedJson(1000)),
];

const TEXTS = [
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\udc00',
  '\u0301',
  '\u200b',
  '\uffff',
  '\u202e',
  '\r\n\tx\r\ny',
  '-',
  '\\',
  '%_',
  '"',
  "'; drop table users; --",
  '(a | !b) & c:*',
  '{a,"b"}',
  '$1 $& \\u0000',
  '__proto__',
  'constructor',
];
/** The first four expand up to 18-fold under Unicode normalization. */
const FILLER_TEXTS = ['\ufdfa', '\u3316', '\u0130', '\ud7a3', 'a ', "'"];
const NUMBERS = [
  0,
  -1,
  0.01,
  80,
  90,
  -180,
  200,
  10_000,
  100_000,
  2 ** 31,
  2 ** 53 - 1,
  1e21,
  1e308,
  -1e308,
  5e-324,
];
const NUMERIC_TEXTS = [
  'NaN',
  'Infinity',
  '1e999',
  '0x10',
  '-0',
  '.',
  '.01',
  ':01',
  '1,000.00',
  '٣',
  '9'.repeat(30),
  `0.${'0'.repeat(27)}1`,
];
const DATES = ['0000-01-01', '1900-01-01', '2023-02-29', '2199-12-31', '9999-12-31', 'infinity'];
const INSTANTS = [
  '0000-01-01T00:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2016-12-31T23:59:60Z',
  '2199-12-31T23:59:59.999999999-23:59',
  '9999-12-31T23:59:59Z',
];

const VALUES_BY_FORMAT = {
  date: DATES,
  'date-time': INSTANTS,
  uuid: [NIL_UUID, '\0', "'"],
  email: ["o'brien+x@example.com", 'a@example.com\r\nBcc: b@example.com', `${'a'.repeat(240)}@example.com`],
};

const CURSOR_POSITIONS = [
  null,
  '9999-12-31',
  { score: -1e308, seq: 1e308 },
  ...['x', '\0', '9'.repeat(30)].flatMap((text) => [[text], [text, text], [text, text, text]]),
  ['infinity', NIL_UUID],
  ['1', 'infinity', NIL_UUID],
];

/** For strings whose grammar the schema does not describe. */
const VALUES_BY_FIELD_NAME = {
  cursor: ['\0', '!', ...CURSOR_POSITIONS.map(encodeCursor)],
  currency: ['jpy', 'KWD', 'CLF', 'XXX', 'ZZZ', '\0'],
  time_zone: ['Pacific/Kiritimati', 'Etc/GMT+12', 'Asia/Calcutta', 'europe/lisbon', 'Mars/Olympus', '\0'],
};

function listStringValues({ format, maxLength = 1000 }) {
  const longestTexts = FILLER_TEXTS.map((filler) => ''.padEnd(maxLength, filler));
  return VALUES_BY_FORMAT[format] ?? [...TEXTS, ...longestTexts, 'a'.repeat(maxLength + 1)];
}

/** For a spreadsheet cell, which has no declared type. */
export const CELL_VALUES = [
  ...listStringValues({ maxLength: 80 }),
  ...NUMBERS.map(String),
  ...NUMERIC_TEXTS,
  ...DATES,
];

/** Returns values of the type that `schema` declares, at and beyond its bounds. */
export function listBoundaryValues(fieldName, schema) {
  if (fieldName in VALUES_BY_FIELD_NAME) return VALUES_BY_FIELD_NAME[fieldName];
  const variants = schema.anyOf ?? [schema];
  if (variants.some(({ type }) => type === 'number' || type === 'integer'))
    return [...NUMBERS, ...NUMERIC_TEXTS];
  if (schema.anyOf) return variants.flatMap((variant) => listBoundaryValues(fieldName, variant));
  if (schema.enum) return [...schema.enum, 'constructor'];
  if (schema.type === 'string') return listStringValues(schema);
  if (schema.type === 'array') return [[], Array(1001).fill(NIL_UUID)];
  return schema.type === 'boolean' ? [true, false] : [null];
}
