import { parse } from 'csv-parse/sync';

/** March 2026 began on a Sunday, so its Mondays are the 2nd, 9th, 16th, 23rd and 30th. */
export const march = (dayOfMonth) => `2026-03-${String(dayOfMonth).padStart(2, '0')}`;
export const MARCH = { from: march(1), to: march(31) };
export const SPRING = { start_date: '2026-02-01', end_date: '2026-04-30' };

const selecting = (entries) => ({
  time_entry_ids: entries.filter((entry) => entry.hours).map(({ id }) => id),
  expense_ids: entries.filter((entry) => entry.amount).map(({ id }) => id),
});

export const approve = (staff, ...entries) =>
  staff.post('/approvals', { ...selecting(entries), decision: 'approve' });

export const reject = (staff, reason, ...entries) =>
  staff.post('/approvals', { ...selecting(entries), decision: 'reject', reason });

export const undo = (staff, reason, ...entries) =>
  staff.post('/approvals/undo', { ...selecting(entries), reason });

export const readCsv = (text) => parse(text, { bom: true, columns: true });

/** An assignment in the spring of 2026, with short ways to give it submitted and approved entries. */
export async function timesheet(shoal, terms = {}, company = {}) {
  const scene = await shoal.working({ ...SPRING, ...terms }, company);
  const { employer, worker, assignment } = scene;

  async function send(entry) {
    await worker.post(`/assignments/${assignment.id}/submit`, { week_of: entry.work_date ?? entry.spent_on });
    return entry;
  }
  const submitTime = async (work_date, hours, fields = {}) =>
    send(await shoal.logTime(worker, assignment, { work_date, hours, ...fields }));
  const submitExpense = async (spent_on, amount, fields = {}) =>
    send(await shoal.logExpense(worker, assignment, { spent_on, amount, ...fields }));
  const andApprove =
    (submit) =>
    async (...values) => {
      const entry = await submit(...values);
      await approve(employer, entry);
      return entry;
    };
  return {
    ...scene,
    submitTime,
    submitExpense,
    approveTime: andApprove(submitTime),
    approveExpense: andApprove(submitExpense),
  };
}
