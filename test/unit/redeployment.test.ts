import { assessFit } from '@shoal/core/rules/fit';
import { JobIndex } from '@shoal/core/rules/job-index';
import { SUGGESTED_JOBS, suggestJobs } from '@shoal/core/rules/redeployment';
import { matchKey } from '@shoal/core/rules/text';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const TODAY = '2026-03-09';
const name = fc.constantFrom('Welding', ' welding', 'C', 'C++', 'Rigging', 'First aid');
const city = fc.constantFrom('Montréal', 'montreal', 'Porto');
const date = fc.constantFrom('2026-03-08', TODAY, '2026-03-10');
const level = fc.integer({ min: 1, max: 5 });
const skills = (fields) =>
  fc.uniqueArray(fc.record({ name, ...fields }), { selector: (skill) => matchKey(skill.name) });

const person = fc.record({
  skills: skills({ level }),
  certifications: fc.array(fc.record({ name, expires_on: fc.option(date) }), { maxLength: 3 }),
  available_from: fc.option(date),
  city,
  remote_ok: fc.boolean(),
});
const jobs = fc
  .array(fc.record({ skills: skills({ min_level: level }), start_date: date, city, remote: fc.boolean() }))
  .map((list) => list.map((job, index) => ({ ...job, id: String(index) })));

test('suggestJobs returns the same jobs as scoring and sorting all of them', () => {
  fc.assert(
    fc.property(jobs, person, fc.subarray(['0', '1', '2']), (open, candidate, except) => {
      const sorted = open
        .filter(({ id }) => !except.includes(id))
        .map((job) => ({ job, fit: assessFit(job, candidate, TODAY) }))
        .sort((a, b) => b.fit.score - a.fit.score);
      expect(suggestJobs(new JobIndex(open), candidate, TODAY, except)).toEqual(
        sorted.slice(0, SUGGESTED_JOBS),
      );
    }),
    { numRuns: 500 },
  );
});
