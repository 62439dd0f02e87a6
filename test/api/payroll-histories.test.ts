import fc from 'fast-check';
import { expect, test } from 'vitest';
import { approve, MARCH, march, timesheet, undo } from '../support/pay';
import { histories, hundredths, Ledger, total } from '../support/pay-model';
import { refusal } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

test('over any history, each approved hour is in exactly one run, and the runs add up to what is owed', async () => {
  const holds = fc.asyncProperty(histories, async (steps) => {
    const { employer, worker, assignment } = await timesheet(shoal, { hourly_rate: Ledger.FIRST_RATE });
    const terms = `/assignments/${assignment.id}`;
    const ledger = new Ledger();
    const stored = new Map();
    const runs = [];

    async function close(through, due) {
      const run = await employer
        .post('/pay-runs', { through })
        .catch((error) => expect(error.status).toBe(422) && undefined);
      const lines = run ? await employer.all(`/pay-runs/${run.id}/lines`) : [];
      if (run) runs.push({ ...run, lines });
      expect(total(lines, 'hours')).toBe(total(due, 'hours'));
      expect(
        total(
          runs.flatMap((each) => each.lines),
          'pay',
        ),
      ).toBe(ledger.owed());
    }

    const play = {
      enter: async (entry) => stored.set(entry, await shoal.logTime(employer, assignment, entry)),
      approve: (entry) => approve(employer, stored.get(entry)),
      undo: (entry) => undo(employer, 'Check again', stored.get(entry)),
      undoPaid: async (entry) =>
        expect(await refusal(undo(employer, 'Check again', stored.get(entry)))).toMatchObject({
          status: 409,
        }),
      addRate: (rate) => employer.post(`${terms}/rates`, rate),
      removeRate: (rate) => employer.delete(`${terms}/rates/${rate.from_date}`),
      overtime: (overtime) =>
        overtime ? employer.put(`${terms}/overtime`, overtime) : employer.delete(`${terms}/overtime`),
      close,
    };
    for (const step of [...steps, { kind: 'close', through: march(31) }]) {
      const [action, ...values] = ledger.take(step);
      await play[action]?.(...values);
    }

    for (const run of runs) expect(await employer.all(`/pay-runs/${run.id}/lines`)).toEqual(run.lines);
    expect(total(await employer.all('/reports', MARCH), 'pay')).toBe(ledger.owed());
    expect(hundredths((await worker.get('/me/earnings/totals')).sent.pay[0]?.amount ?? 0)).toBe(
      ledger.owed(),
    );
  });
  await fc.assert(holds, { numRuns: 12 });
}, 180_000);
