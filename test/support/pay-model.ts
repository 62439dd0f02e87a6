import fc from 'fast-check';
import { march } from './pay';

export const hundredths = (decimal) => Math.round(Number(decimal) * 100);
export const total = (rows, field) => rows.reduce((sum, row) => sum + hundredths(row[field]), 0);

const decimal = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => (value / 100).toFixed(2));

/** A Thursday to the next Wednesday: few enough days that entries share them, in two weeks. */
const date = fc.integer({ min: 5, max: 11 }).map(march);
const SECOND_WEEK = march(9);

const overtime = fc
  .record({
    daily_hours: fc.option(decimal(2, 8)),
    weekly_hours: fc.option(decimal(4, 16)),
    multiplier: decimal(1, 2),
  })
  .filter((terms) => terms.daily_hours !== null || terms.weekly_hours !== null);

const step = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

export const histories = fc.array(
  fc.oneof(
    step(6, 'enter', { work_date: date, hours: decimal(0.01, 9) }),
    step(6, 'approve', { pick: fc.nat() }),
    step(2, 'undo', { pick: fc.nat() }),
    step(2, 'rate', { from_date: date, hourly_rate: decimal(9, 40) }),
    step(2, 'overtime', { overtime: fc.option(overtime) }),
    step(3, 'close', { through: date }),
  ),
  { minLength: 20, maxLength: 50 },
);

/** What one assignment should be paid, worked out in whole numbers and with none of the product's rules. */
export class Ledger {
  static FIRST_RATE = '10.03';
  entries = [];
  rates = [];
  overtime = null;

  inState = (...states) => this.entries.filter(({ state }) => states.includes(state));

  /** Applies a step, and gives the action that it stands for: nothing, if there is no entry to take it. */
  take({ kind, pick, ...fields }) {
    const oneOf = (entries) => entries[pick % entries.length];
    switch (kind) {
      case 'enter': {
        const sameDay = this.entries.filter(({ work_date }) => work_date === fields.work_date);
        if (total([...sameDay, fields], 'hours') > 2400) return [];
        this.entries.push({ ...fields, state: 'submitted' });
        return ['enter', this.entries.at(-1)];
      }
      case 'approve': {
        const entry = oneOf(this.inState('submitted'));
        return entry ? ['approve', Object.assign(entry, { state: 'approved' })] : [];
      }
      case 'undo': {
        const entry = oneOf(this.inState('approved', 'paid'));
        if (entry?.state === 'paid') return ['undoPaid', entry];
        return entry ? ['undo', Object.assign(entry, { state: 'submitted' })] : [];
      }
      case 'rate': {
        const others = this.rates.filter(({ from_date }) => from_date !== fields.from_date);
        const isNew = others.length === this.rates.length;
        this.rates = isNew
          ? [...others, fields].sort((one, other) => one.from_date.localeCompare(other.from_date))
          : others;
        return [isNew ? 'addRate' : 'removeRate', fields];
      }
      case 'overtime':
        this.overtime = fields.overtime;
        return ['overtime', this.overtime];
      default: {
        const due = this.inState('approved').filter(({ work_date }) => work_date <= fields.through);
        for (const entry of due) entry.state = 'paid';
        return ['close', fields.through, due];
      }
    }
  }

  /** In cents, for the entries that are in a run. It walks through them a hundredth of an hour at a time. */
  owed() {
    const limit = (hours) => (hours ? hundredths(hours) : Infinity);
    const regularSoFar = {};
    const heaps = new Map();
    for (const { work_date, hours } of this.inState('paid').sort((one, other) =>
      one.work_date.localeCompare(other.work_date),
    )) {
      const week = work_date < SECOND_WEEK ? 'first' : 'second';
      const rate = hundredths(
        this.rates.findLast(({ from_date }) => from_date <= work_date)?.hourly_rate ?? Ledger.FIRST_RATE,
      );
      regularSoFar[work_date] ??= 0;
      regularSoFar[week] ??= 0;
      for (let left = hundredths(hours); left > 0; left--) {
        const isRegular =
          regularSoFar[work_date] < limit(this.overtime?.daily_hours) &&
          regularSoFar[week] < limit(this.overtime?.weekly_hours);
        if (isRegular) for (const span of [work_date, week]) regularSoFar[span]++;
        const heap = `${rate} ${isRegular}`;
        heaps.set(
          heap,
          (heaps.get(heap) ?? 0) + rate * (isRegular ? 100 : hundredths(this.overtime.multiplier)),
        );
      }
    }
    return [...heaps.values()].reduce((cents, exact) => cents + Math.floor((exact + 5000) / 10_000), 0);
  }
}
