import { detectFields, HEADER_ALIASES, remapColumns } from '@shoal/core/rules/imports/columns';
import { detectDateOrder, parseDateCell } from '@shoal/core/rules/imports/dates';
import { parseRow } from '@shoal/core/rules/imports/rows';
import { formatSkillsCell, parseSkillsCell } from '@shoal/core/rules/imports/skills';
import { findTable } from '@shoal/core/rules/imports/table';
import { matchKey } from '@shoal/core/rules/text';
import dayjs from 'dayjs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const TODAY = '2027-01-09';

const buildSheet = (...rows) => rows.map((cells, index) => ({ line: index + 1, cells }));

describe('columns', () => {
  const createHeaderArbitrary = (field) =>
    fc
      .tuple(
        fc.constantFrom(...HEADER_ALIASES[field]),
        fc.constantFrom(' ', '_', '-', ''),
        fc.constantFrom('', ':', ' *', ' (optional)'),
      )
      .chain(([alias, separator, suffix]) =>
        fc.mixedCase(fc.constant(alias.replaceAll(' ', separator) + suffix)),
      );
  const layout = fc
    .shuffledSubarray(['email', 'display_name', 'city', 'skills', 'available_from', 'headline'], {
      minLength: 6,
    })
    .chain((fields) => fc.tuple(fc.constant(fields), fc.tuple(...fields.map(createHeaderArbitrary))));

  test('every alias is recognized in any case, punctuation and order', () => {
    fc.assert(fc.property(layout, ([fields, headers]) => void expect(detectFields(headers)).toEqual(fields)));
  });

  test('the header is found under any title rows', () => {
    fc.assert(
      fc.property(layout, fc.array(fc.string({ minLength: 1 })), ([fields, headers], titles) => {
        const cells = fields.map((field) => (field === 'email' ? 'ana@example.com' : 'x'));
        const table = findTable(buildSheet(...titles.map((title) => [title]), headers, cells));
        expect(table.rows).toEqual([{ line: titles.length + 2, cells }]);
      }),
    );
  });

  test.each([
    [
      ['Name', 'Surname'],
      ['first_name', 'last_name'],
    ],
    [
      ['Vorname', 'Name'],
      ['first_name', 'last_name'],
    ],
    [
      ['First name', 'Full name'],
      ['first_name', 'display_name'],
    ],
    [
      ['Location', 'City'],
      [null, 'city'],
    ],
    [
      ['Skill 1', 'Skill 2', 'Company name'],
      ['skills', 'skills', null],
    ],
  ])('%j maps to %j', (headers, expectedFields) => {
    expect(detectFields(headers)).toEqual(expectedFields);
  });

  test('a file without a header loses no row', () => {
    const table = findTable(buildSheet(['Ana', 'ana@example.com'], ['Bo', 'bo@example.com']));
    expect(table).toMatchObject({
      columns: [{ field: null }, { field: 'email' }],
      rows: [{ line: 1 }, { line: 2 }],
    });
  });

  test('two columns cannot be mapped to one field', () => {
    expect(() => remapColumns([{}, {}], ['city', 'city'])).toThrow('Only one column can be “City”.');
  });
});

describe('dates', () => {
  const calendarDate = fc
    .integer({ min: 0, max: 20_000 })
    .map((days) => dayjs('2000-01-01').add(days, 'day'));
  const formatIso = (date) => date.format('YYYY-MM-DD');
  const NUMERIC_FORMATS = ['DD/MM/YYYY', 'D.M.YYYY', 'DD-MM-YY', 'MM/DD/YYYY', 'M/D/YY h:mm A'];

  test('an unambiguous spelling is read the same under any order', () => {
    const format = fc.constantFrom(
      'YYYY-MM-DD',
      'YYYY/M/D',
      'YYYYMMDD',
      'YYYY-MM-DD[T23:30:00-07:00]',
      'D MMM YYYY',
      'DD-MMM-YY',
      'dddd, MMMM D, YYYY',
    );
    fc.assert(
      fc.property(
        calendarDate,
        format,
        fc.constantFrom(null, 'day_first', 'month_first'),
        (date, pattern, order) => {
          expect(parseDateCell(date.format(pattern), order, TODAY)).toEqual({ value: formatIso(date) });
        },
      ),
    );
  });

  test('a column of numeric dates is read correctly or asked about, never misread', () => {
    fc.assert(
      fc.property(
        fc.array(calendarDate, { maxLength: 4 }),
        fc.constantFrom(...NUMERIC_FORMATS),
        (dates, pattern) => {
          const cells = dates.map((date) => date.format(pattern));
          const { order, ambiguousDate } = detectDateOrder(cells);
          if (ambiguousDate) expect(dates.filter((date) => date.date() > 12)).toEqual([]);
          else
            expect(cells.map((cell) => parseDateCell(cell, order, TODAY).value)).toEqual(
              dates.map(formatIso),
            );
        },
      ),
      { numRuns: 500 },
    );
  });

  test('a column that implies both orders is asked about', () => {
    expect(detectDateOrder(['13/01/2027', '01/13/2027'])).toEqual({
      order: null,
      ambiguousDate: '13/01/2027',
    });
  });

  test.each([
    ['1st of March 2027', '2027-03-01'],
    ['1. März 2027', '2027-03-01'],
    ['Sept. 3rd, 2027', '2027-09-03'],
    ['46433', '2027-02-15'],
    ['Immediately', TODAY],
  ])('%s is %s', (cell, value) => {
    expect(parseDateCell(cell, null, TODAY)).toEqual({ value });
  });

  test.each([
    '2027-02-29',
    '31/04/2027',
    '13/13/2027',
    'March 2027',
    '2027',
    '1 Jui 2027',
    '0001-01-01',
    'soon',
  ])('%s is a problem', (cell) => {
    expect(parseDateCell(cell, null, TODAY).problem).toContain('is not a date');
  });
});

describe('skills', () => {
  const createSkillListArbitrary = (name) =>
    fc.uniqueArray(fc.record({ name, level: fc.integer({ min: 1, max: 5 }) }), {
      selector: (skill) => matchKey(skill.name),
    });

  test('any separator and level notation gives the same skills', () => {
    const name = fc.constantFrom(
      'C',
      'C#',
      'C++',
      'CI/CD',
      'Python 3',
      'Welding (MIG, TIG)',
      'ISO 9001:2015',
      '焊接',
    );
    const separator = fc.constantFrom(',', ', ', ';', ' | ', '\n', ' / ', ' • ');
    const notation = fc.constantFrom(':#', ': #', '=#', ' (#)', ' - #', ' (level #)', ' [#]', ' (#/5)');
    fc.assert(
      fc.property(createSkillListArbitrary(name), separator, notation, (skills, delimiter, suffix) => {
        const cell = skills.map((skill) => skill.name + suffix.replace('#', skill.level)).join(delimiter);
        expect(parseSkillsCell(cell)).toEqual({ value: skills });
      }),
      { numRuns: 500 },
    );
  });

  test('parsing is the inverse of formatting, for any name', () => {
    const name = fc
      .string()
      .map((text) => text.replace(/ +/g, ' ').trim())
      .filter(Boolean);
    fc.assert(
      fc.property(
        createSkillListArbitrary(name),
        (skills) => void expect(parseSkillsCell(formatSkillsCell(skills))).toEqual({ value: skills }),
      ),
      { numRuns: 1000 },
    );
  });

  test('a skill without a level gets level 3', () => {
    expect(parseSkillsCell('Windows 11').value).toEqual([{ name: 'Windows 11', level: 3 }]);
  });

  test('a repeated skill keeps its highest level', () => {
    expect(parseSkillsCell('Welding:2, WELDING:4').value).toEqual([{ name: 'Welding', level: 4 }]);
  });

  test.each(['Welding:0', 'Welding (9)', 'Welding:3.5', 'Welding:3,5', 'Welding (4/10)', ':4'])(
    '%s is a problem',
    (cell) => {
      expect(parseSkillsCell(cell).problem).toContain('needs a');
    },
  );
});

describe('rows', () => {
  const columns = Object.keys(HEADER_ALIASES).map((field) => ({ field }));
  const parseCells = (cells) =>
    parseRow({ line: 2, cells }, { columns, date_order: null, uploaded_on: TODAY });

  test('any cells give a row with a valid address or a problem', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'binary' })), (cells) => {
        const row = parseCells(cells);
        expect(row.problem !== null || row.email.includes('@')).toBe(true);
      }),
    );
  });

  test.each(['Ana@Example.com', 'Ana Silva <ana@example.com>', 'mailto:ana@example.com'])(
    '%s is an address',
    (cell) => {
      expect(parseCells([cell, 'Ana'])).toMatchObject({ email: 'ana@example.com', problem: null });
    },
  );

  test('undecodable letters are a problem', () => {
    expect(parseCells(['zoe@example.com', 'Zo\uFFFD']).problem).toContain('could not be read');
  });
});
