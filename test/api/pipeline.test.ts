import { describe, expect, test } from 'vitest';
import { PROFILE } from '../support/cast';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

async function board(...names) {
  const { employer, pool, worker } = await shoal.sourcing();
  const job = await shoal.openJob(employer, pool);
  const path = `/jobs/${job.id}/pipeline`;
  const entries = [await employer.post(path, { talent_id: worker.id })];
  for (const display_name of names) {
    const { id } = await shoal.member(pool, { display_name });
    entries.push(await employer.post(path, { talent_id: id }));
  }
  const move = (from_stage, stage, { id } = entries[0]) =>
    employer.patch(`/pipeline/${id}`, { from_stage, stage });
  return { employer, pool, worker, job, path, entries, entry: entries[0], move };
}

async function toldOfApplications(person) {
  const notices = await person.all('/notices');
  return notices.filter(({ link }) => link === '/applications').map(({ title }) => title);
}

describe('adding', () => {
  test('a job has one entry for each person, and adding again leaves it where it is', async () => {
    const { employer, pool, worker, path, entry, move } = await board();
    expect(entry).toMatchObject({ stage: 'sourced', fit_score: 100, talent_name: 'Inês Araújo' });
    await move('sourced', 'shortlisted');
    expect(await employer.post(path, { talent_id: worker.id })).toMatchObject({
      id: entry.id,
      stage: 'shortlisted',
    });

    const talent_ids = [worker.id, (await shoal.member(pool)).id];
    expect(await employer.post(`${path}/additions`, { talent_ids })).toEqual({ added: 1 });
    expect(await employer.get(`${path}/counts`)).toMatchObject({ sourced: 1, shortlisted: 1, hired: 0 });
  });

  test('nobody is added when one of the people is unknown to the company', async () => {
    const { employer, pool, path } = await board();
    const talent_ids = [(await shoal.member(pool)).id, (await shoal.talent()).id];
    expect(await refusal(employer.post(`${path}/additions`, { talent_ids }))).toMatchObject({ status: 404 });
    expect(await employer.all(path)).toHaveLength(1);
  });
});

describe('reading', () => {
  test('a column pages with the last moved first, and a name narrows both cards and counts', async () => {
    const { employer, path, entries, move } = await board('Zoë Müller', 'Abel Sá');
    await move('sourced', 'offered', entries[1]);
    await move('offered', 'sourced', entries[1]);
    await move('sourced', 'rejected');
    const names = async (query) => (await employer.all(path, query)).map(({ talent_name }) => talent_name);

    expect(await names({ stage: 'sourced', limit: 1 })).toEqual(['Zoë Müller', 'Abel Sá']);
    expect(await names({ limit: 1 })).toEqual(['Inês Araújo', 'Zoë Müller', 'Abel Sá']);
    expect(await names({ q: 'mull' })).toEqual(['Zoë Müller']);
    expect(await employer.get(`${path}/counts`, { q: 'ines' })).toMatchObject({ sourced: 0, rejected: 1 });
  });

  test('fit is current, except that a hired entry keeps its score', async () => {
    const { employer, worker, job, path, entry } = await board();
    const score = async () => (await employer.all(path))[0].fit_score;
    await worker.put('/me/profile', { ...PROFILE, city: 'Braga' });
    expect(await score()).toBe(90);

    await shoal.hire(employer, job, worker);
    await worker.put('/me/profile', { ...PROFILE, skills: [] });
    expect(await score()).toBe(90);
    await employer.delete(`/pipeline/${entry.id}/hire`);
    expect(await score()).toBe(30);
  });

  test('a pipeline is closed to talent and unknown to other companies', async () => {
    const { employer, worker, path, entry } = await board();
    const own = `/pipeline/${entry.id}`;
    const note = await employer.post(`${own}/notes`, { body: 'Strong on vertical seams.' });
    const tries = (person) => [
      ...[path, `${path}/counts`, own, `${own}/notes`, `${own}/history`].map((address) =>
        person.get(address),
      ),
      person.patch(own, { from_stage: 'sourced', stage: 'offered' }),
      person.post(`${path}/moves`, { stage: 'offered', entries: [{ id: entry.id, from_stage: 'sourced' }] }),
      person.post(`${own}/notes`, { body: 'Hello' }),
      person.delete(`/pipeline-notes/${note.id}`),
      person.delete(`${own}/hire`),
    ];
    expect(new Set(await statuses(tries(worker)))).toEqual(new Set([403]));
    expect(new Set(await statuses(tries(await shoal.admin())))).toEqual(new Set([404]));
  });
});

describe('moving', () => {
  test('a move from a stale board answers 409, also when two arrive together', async () => {
    const { move } = await board();
    expect(await statuses([move('sourced', 'shortlisted'), move('sourced', 'rejected')])).toEqual([200, 409]);
    expect(await refusal(move('sourced', 'offered'))).toMatchObject({ status: 409 });
  });

  test('no move leads into or out of hired', async () => {
    const { employer, worker, job, move } = await board();
    expect(await refusal(move('sourced', 'hired'))).toMatchObject({ status: 422 });
    await shoal.hire(employer, job, worker);
    expect(await refusal(move('hired', 'offered'))).toMatchObject({ status: 422 });
  });

  test('many cards move together, or not at all', async () => {
    const { employer, path, entries, move } = await board('Abel Sá');
    await move('sourced', 'shortlisted');
    const moveBoth = (...seenAt) =>
      employer.post(`${path}/moves`, {
        stage: 'offered',
        entries: entries.map(({ id }, index) => ({ id, from_stage: seenAt[index] })),
      });
    expect(await refusal(moveBoth('sourced', 'sourced'))).toMatchObject({ status: 409 });
    expect(await employer.get(`${path}/counts`)).toMatchObject({ offered: 0 });
    expect(await moveBoth('shortlisted', 'sourced')).toEqual({ moved: 2 });
    expect(await employer.get(`${path}/counts`)).toMatchObject({ offered: 2 });
  });

  test('talent hear nothing until an offer, and after it they hear of not being selected', async () => {
    const { worker, move } = await board();
    await move('sourced', 'interested');
    await move('interested', 'shortlisted');
    await move('shortlisted', 'rejected');
    expect(await toldOfApplications(worker)).toEqual([]);

    await move('rejected', 'offered');
    await move('offered', 'offered');
    await move('offered', 'rejected');
    expect(await toldOfApplications(worker)).toEqual([
      'Not selected: Hull welder',
      'You have an offer: Hull welder',
    ]);
  });

  test('the history says who moved a card', async () => {
    const { employer, entry } = await board();
    const colleague = await shoal.recruiter(employer);
    await colleague.patch(`/pipeline/${entry.id}`, { from_stage: 'sourced', stage: 'shortlisted' });
    expect(await employer.all(`/pipeline/${entry.id}/history`, { limit: 1 })).toMatchObject([
      { from_stage: 'sourced', stage: 'shortlisted', moved_by_name: 'Rui Costa' },
      { from_stage: null, stage: 'sourced', moved_by_name: 'Marta Reis' },
    ]);
  });
});

test('staff share their notes, and only the author or an admin deletes one', async () => {
  const { employer, entry } = await board();
  const colleague = await shoal.recruiter(employer);
  const path = `/pipeline/${entry.id}/notes`;
  expect(await refusal(employer.post(path, { body: '  ' }))).toMatchObject({ status: 422 });
  const first = await employer.post(path, { body: 'Called on Monday.' });
  const second = await colleague.post(path, { body: 'Passed the weld test.' });
  expect(await colleague.all(path)).toMatchObject([
    { author_name: 'Rui Costa' },
    { author_name: 'Marta Reis' },
  ]);

  expect(await refusal(colleague.delete(`/pipeline-notes/${first.id}`))).toMatchObject({ status: 403 });
  await employer.delete(`/pipeline-notes/${second.id}`);
  expect(await employer.get(`/pipeline/${entry.id}`)).toMatchObject({ note_count: 1 });
});
