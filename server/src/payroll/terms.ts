import { isDeepStrictEqual } from 'node:util';
import type { Assignment } from '@shoal/core/contract/assignments';
import type { payTermRoutes } from '@shoal/core/contract/payroll';
import { found } from '@shoal/core/errors';
import { spellDate } from '@shoal/core/rules/dates';
import { rateOn } from '@shoal/core/rules/pay';
import { overtimeInWords, withRate } from '@shoal/core/rules/pay-terms';
import { eq } from 'drizzle-orm';
import { TALENT_LINK } from '../assignments/notices';
import { findAssignment, lockAssignment } from '../assignments/queries';
import { assignments } from '../assignments/schema';
import { notify } from '../notices/notify';
import type { Context, Handler } from '../platform/area';

type Stored = typeof assignments.$inferSelect;

interface Change {
  apply: (before: Stored) => Partial<Pick<Stored, 'rates' | 'overtime'>>;
  /** What the talent is told. */
  describe: (after: Assignment) => string;
}

function changeTerms(
  { db, caller, now }: Context<(typeof payTermRoutes)[keyof typeof payTermRoutes]>,
  id: string,
  change: Change,
): Promise<Assignment> {
  return db.transaction(async (tx) => {
    const before = await lockAssignment(tx, caller, id, { allowFrozen: true });
    const columns = change.apply(before);
    await tx.update(assignments).set(columns).where(eq(assignments.id, id));
    const after = await findAssignment(tx, caller, id, now);
    if (isDeepStrictEqual(before, { ...before, ...columns })) return after;
    await notify(tx, [
      {
        user_id: after.talent_id,
        topic: 'assignments',
        title: `Your pay for ${after.job_title} has changed`,
        body: change.describe(after),
        link: TALENT_LINK + id,
      },
    ]);
    return after;
  });
}

const rateFrom =
  (date: string): Change['describe'] =>
  (after) =>
    `From ${spellDate(date)} your rate is ${rateOn(after, date)} ${after.currency} an hour.`;

export const addRate: Handler<typeof payTermRoutes.addRate> = (context, { id, ...rate }) =>
  changeTerms(context, id, {
    apply: (before) => ({ rates: withRate(before, rate) }),
    describe: rateFrom(rate.from_date),
  });

export const removeRate: Handler<typeof payTermRoutes.removeRate> = (context, { id, from_date }) =>
  changeTerms(context, id, {
    apply: ({ rates }) => {
      const removed = found(
        rates.find((rate) => rate.from_date === from_date),
        'rate',
      );
      return { rates: rates.filter((rate) => rate !== removed) };
    },
    describe: rateFrom(from_date),
  });

export const setOvertime: Handler<typeof payTermRoutes.setOvertime> = (context, { id, ...overtime }) =>
  changeTerms(context, id, {
    apply: () => ({ overtime }),
    describe: () => `Overtime is ${overtimeInWords(overtime)}.`,
  });

export const removeOvertime: Handler<typeof payTermRoutes.removeOvertime> = (context, { id }) =>
  changeTerms(context, id, {
    apply: () => ({ overtime: null }),
    describe: () => 'Overtime is off: every hour is paid at your rate.',
  });
