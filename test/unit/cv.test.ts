import { profileRoutes } from '@shoal/core/contract/profiles';
import { parseCertificationLine } from '@shoal/core/rules/cv/certifications';
import { buildCvSuggestions } from '@shoal/core/rules/cv/suggestions';
import { splitLines } from '@shoal/core/rules/cv/phrases';
import { COMMON_SKILLS } from '@shoal/core/rules/cv/vocabulary';
import { addDays } from '@shoal/core/rules/dates';
import dayjs from 'dayjs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PROFILE } from '../support/cast';

const parseText = (text, skills = []) => buildCvSuggestions(splitLines(text), { skills, certifications: [] });
const extractSkillNames = (text, vocabulary?) => parseText(text, vocabulary).skills.map(({ name }) => name);

describe('CV parsing', () => {
  test.each([
    ['Wrote C++ and C#.', ['C++', 'C#']],
    ['Skills: C, R and Go.', ['C', 'R', 'Go']],
    ['Ana C. Reis is ready to go into R&D', []],
    ['JavaScript (Node.js), .NET; CI/CD', ['JavaScript', 'Node.js', '.NET', 'CI/CD']],
    ['PIPE\nﬁtting, scaf-\nfolding and rig\u00ADging', ['Pipe fitting', 'Scaffolding', 'Rigging']],
    ['Excellent salesman', []],
    ['I excel at rust removal and react quickly', []],
    ['MS Excel, react', ['Excel', 'React']],
  ])('extracts from %j the skills %j', (text, expected) => expect(extractSkillNames(text)).toEqual(expected));

  test('a vocabulary spelling takes precedence over the built-in one', () => {
    expect(extractSkillNames('autocad, soudure a froid (tig)', ['AUTOCAD', 'Soudure à froid (TIG)'])).toEqual(
      ['AUTOCAD', 'Soudure à froid (TIG)'],
    );
  });

  test('every listed skill is found, whatever the separator and case', () => {
    const separator = fc.constantFrom(', ', '; ', ' | ', '\n', '\r\n', '\n• ', '\n- ', '\t', ' / ', ' and ');
    fc.assert(
      fc.property(
        fc.shuffledSubarray(COMMON_SKILLS, { maxLength: 30 }),
        separator,
        fc.boolean(),
        (skillNames, delimiter, isUpperCase) => {
          const text = skillNames.map((name) => (isUpperCase ? name.toUpperCase() : name)).join(delimiter);
          expect(extractSkillNames(text)).toEqual(expect.arrayContaining(skillNames));
        },
      ),
    );
  });

  test.each([
    ['Curriculum Vitae\nAna Reis\n+351 912 345 678\nSite electrician\nSkills', 'Site electrician'],
    [
      'Ana Reis\nPorto, Portugal\nP R O F I L E\nElectrician with ten\nyears on site. Tidy.',
      'Electrician with ten years on site',
    ],
    ['Ana Reis\rSite electrician\rSkills', 'Site electrician'],
    ['Ana Reis\nana@example.com\nWork history\nDouro Marine', null],
  ])('the headline of %j is %j', (text, expected) => expect(parseText(text).headline).toBe(expected));

  test.each([
    ['First aid (Red Cross), expires 2028-03-01', 'Red Cross', '2028-03-01'],
    ['First aid | issued by Red Cross | Expiry date: MARCH 1st, 2028', 'Red Cross', '2028-03-01'],
    ['First aid, June 2024, valid to 02/2028', '', '2028-02-29'],
    ['First aid - exp. 25.03.2028', '', '2028-03-25'],
    ['First aid, until 03/04/2028', '', null],
    ['First aid, until 9999', '', null],
    ['2024\tFirst aid\tRed Cross', 'Red Cross', null],
  ])('parses %j as issuer %j and expires_on %j', (line, issuer, expires_on) => {
    expect(parseCertificationLine(line)).toEqual({ name: 'First aid', issuer, expires_on });
  });

  test('an unambiguous expiry date is parsed in every supported format', () => {
    const date = fc.integer({ min: 0, max: 9000 }).map((offset) => addDays('2020-01-01', offset));
    const format = fc.constantFrom('YYYY-MM-DD', 'YYYY/M/D', 'D MMMM YYYY', 'DD-MMM-YYYY', 'MMMM D, YYYY');
    fc.assert(
      fc.property(date, format, (expected, dateFormat) => {
        const line = `First aid, valid until ${dayjs(expected).format(dateFormat)}`;
        expect(parseCertificationLine(line).expires_on).toBe(expected);
      }),
    );
  });

  test.each([
    'Banksman\nPort Authority\nIssued Mar 2024 · Expires Mar 2029',
    'Banksman\nIssued by Port Authority\nValid until 31 March 2029',
    'Banksman, Port Authority\nExpires 2029-03-31',
  ])('parses the multi-line entry %j', (entry) => {
    expect(parseText(`Certifications\n${entry}`).certifications).toEqual([
      { name: 'Banksman', issuer: 'Port Authority', expires_on: '2029-03-31' },
    ]);
  });

  test('a letter-spaced heading of several words starts a section', () => {
    const text = 'L I C E N C E S & C E R T I F I C A T I O N S\nBanksman';
    expect(parseText(text).certifications).toMatchObject([{ name: 'Banksman' }]);
  });

  test('certifications come from their section, and well-known ones from anywhere', () => {
    const text =
      'Licences & certifications: Offshore first aid, Banksman\nEducation\nNight school, with NEBOSH';
    expect(parseText(text).certifications.map(({ name }) => name)).toEqual([
      'Offshore first aid',
      'Banksman',
      'NEBOSH',
    ]);
  });

  test('suggestions for arbitrary text pass profile validation once levels and issuers are set', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.lorem(),
      fc.constantFrom('\n', '\nCertifications\n', '\nProfile\n', ' until ', ', ', '\0'),
      fc.nat(9999),
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), (fragments) => {
        const { headline, skills, certifications } = parseText(fragments.join(''));
        const { error } = profileRoutes.save.input.safeParse({
          ...PROFILE,
          headline: headline ?? '',
          skills: skills.map((skill) => ({ ...skill, level: 3 })),
          certifications: certifications.map((certification) => ({
            ...certification,
            issuer: certification.issuer || 'Red Cross',
          })),
        });
        expect(error).toBeUndefined();
      }),
    );
  });
});
