import { assessFit, indexSkills } from '@shoal/core/rules/fit';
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
const jobId = fc.nat(30).map(String);
const jobs = fc.uniqueArray(
  fc
    .record({ id: jobId, skills: skills({ min_level: level }), start_date: date, city, remote: fc.boolean() })
    .map((job) => ({ ...job, sortKey: job.id })),
  { selector: ({ id }) => id },
);

/** An index after a sequence of edits, and the jobs that it should then have, newest first. */
const editedIndex = fc
  .tuple(jobs, fc.array(fc.record({ closedIds: fc.array(jobId), savedJobs: jobs }), { maxLength: 3 }))
  .map(([initialJobs, edits]) => {
    const index = new JobIndex(initialJobs);
    let openJobs = initialJobs;
    for (const { closedIds, savedJobs } of edits) {
      const changedIds = [...closedIds, ...savedJobs.map(({ id }) => id)];
      index.replaceJobs(changedIds, savedJobs);
      openJobs = [...openJobs.filter(({ id }) => !changedIds.includes(id)), ...savedJobs];
    }
    return {
      index,
      openJobs: openJobs.toSorted((first, second) => (first.sortKey > second.sortKey ? -1 : 1)),
    };
  });

const OPTIONS = { numRuns: 300 };

test('suggestJobs returns the same jobs as scoring and sorting all of them', () => {
  fc.assert(
    fc.property(
      editedIndex,
      fc.array(person),
      fc.array(jobId),
      ({ index, openJobs }, candidates, excludedIds) => {
        for (const candidate of candidates) {
          const expected = openJobs
            .filter(({ id }) => !excludedIds.includes(id))
            .map((job) => ({ job, fit: assessFit(job, candidate, TODAY) }))
            .sort((first, second) => second.fit.score - first.fit.score);
          expect(suggestJobs(index, candidate, TODAY, excludedIds)).toEqual(
            expected.slice(0, SUGGESTED_JOBS),
          );
        }
      },
    ),
    OPTIONS,
  );
});

test('findJobsMissingOneSkill returns each job whose fit has one missing skill', () => {
  fc.assert(
    fc.property(editedIndex, fc.array(person), ({ index, openJobs }, candidates) => {
      for (const candidate of candidates) {
        const expected = openJobs.flatMap((job) => {
          const { missing } = assessFit(job, candidate, TODAY);
          return missing.length === 1 ? `${job.id} ${matchKey(missing[0].name)} ${missing[0].min_level}` : [];
        });
        const actual = index
          .findJobsMissingOneSkill(indexSkills(candidate, TODAY))
          .map(({ job, skill }) => `${job.id} ${skill.key} ${skill.minLevel}`);
        expect(actual.sort()).toEqual(expected.sort());
      }
    }),
    OPTIONS,
  );
});

test('listRequiredSkills groups the open jobs by skill and level', () => {
  fc.assert(
    fc.property(editedIndex, ({ index, openJobs }) => {
      const expected = {};
      for (const job of openJobs) {
        for (const skill of job.skills)
          (expected[`${matchKey(skill.name)} ${skill.min_level}`] ??= new Set()).add(job);
      }
      const actual = index
        .listRequiredSkills()
        .map((skill) => [`${skill.key} ${skill.minLevel}`, new Set(skill.jobs)]);
      expect(Object.fromEntries(actual)).toEqual(expected);
    }),
    OPTIONS,
  );
});
