import { randomUUID } from 'node:crypto';
import { entryRoutes } from '@shoal/core/contract/entries';
import { missingTimeRoutes } from '@shoal/core/contract/missing-time';
import { addDays, daysBetween, spellDate, weekDays, weekStart } from '@shoal/core/rules/dates';
import { type ExpenseCategory, needsReceipt } from '@shoal/core/rules/entries';
import sharp from 'sharp';
import type { Random } from '../../tools/random';
import type { Cast } from './cast';
import type { Placement } from './jobs';
import { day } from './people';

interface Purchase {
  shop: string;
  note: string;
  category: ExpenseCategory;
  amount: string;
}

const PURCHASES: Purchase[] = [
  { shop: 'Ferragens do Cais', note: 'Welding gloves', category: 'equipment', amount: '38.90' },
  { shop: 'Tasca da Doca', note: 'Dinner on a late shift', category: 'meals', amount: '12.50' },
  { shop: 'Táxis da Foz', note: 'Taxi to the outer quay', category: 'travel', amount: '27.40' },
  { shop: 'Pensão Maré Alta', note: 'A night for the sea trial', category: 'lodging', amount: '64.00' },
];

const SHIFTS = ['8', '8', '8', '8', '7.5', '8.5', '9'];
const NOTES = ['', '', '', '', 'Bow plating', 'Deck frames', 'Ballast tank repairs'];
const WORKING_DAYS = 5;

function drawReceipt({ shop, note, amount }: Purchase, date: string): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="420" height="520" font-family="monospace" font-size="20" fill="#292524">
      <rect width="420" height="520" fill="#f5f1e8"/>
      <text x="210" y="90" text-anchor="middle" font-size="28" font-weight="bold">${shop}</text>
      <text x="210" y="130" text-anchor="middle">Porto, ${spellDate(date)}</text>
      <path d="M36 175H384M36 285H384" stroke="#78716c" stroke-width="2" stroke-dasharray="8 6"/>
      <text x="36" y="236">1 x ${note}</text>
      <text x="36" y="345" font-size="28" font-weight="bold">TOTAL</text>
      <text x="384" y="345" text-anchor="end" font-size="28" font-weight="bold">${amount} EUR</text>
      <path d="M90 440H330" stroke="#292524" stroke-width="56" stroke-dasharray="3 4 8 3 2 6 5 2"/>
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function logExpense(
  { worker, assignment }: Placement,
  purchase: Purchase,
  spent_on: string,
): Promise<void> {
  const { shop, ...fields } = purchase;
  const { id, currency } = assignment;
  const receipt = needsReceipt({ ...fields, currency }, currency)
    ? await worker.upload('/files', await drawReceipt(purchase, spent_on))
    : null;
  await worker.call(entryRoutes.addExpense, {
    ...fields,
    assignment_id: id,
    client_id: randomUUID(),
    spent_on,
    currency,
    receipt_url: receipt?.url,
  });
}

async function logWeek(
  placement: Placement,
  first: string,
  random: Random,
  purchase?: Purchase,
): Promise<void> {
  const { worker, assignment } = placement;
  const dates = weekDays(first, assignment.week_starts_on)
    .slice(0, WORKING_DAYS)
    .filter((date) => date >= assignment.start_date && date <= day(0));
  for (const work_date of dates) {
    await worker.call(entryRoutes.addTime, {
      assignment_id: assignment.id,
      client_id: randomUUID(),
      work_date,
      hours: random.pick(SHIFTS),
      note: random.pick(NOTES),
    });
  }
  if (purchase && dates.length > 0) await logExpense(placement, purchase, random.pick(dates));
}

type WeekScenario = 'submitted' | 'draft' | 'empty' | 'not-worked';

/** `crewIndex` 0 is the test login. `weeksAgo` 0 is the current week. */
function getWeekScenario(crewIndex: number, crewSize: number, weeksAgo: number): WeekScenario {
  if (weeksAgo === 0) return crewIndex === 0 ? 'empty' : 'draft';
  if (weeksAgo === 1 && crewIndex >= crewSize - 2) return 'draft';
  if (weeksAgo === 2 && crewIndex === crewSize - 3) return 'not-worked';
  return 'submitted';
}

/** Two of `crew` are missing last week's hours, and the test login's current week is empty. */
export async function seedEntries({ random, recruiter }: Cast, crew: Placement[]): Promise<void> {
  for (const [crewIndex, placement] of crew.entries()) {
    const { worker, assignment } = placement;
    const currentWeekStart = weekStart(day(0), assignment.week_starts_on);
    const pastWeekCount = Math.ceil(daysBetween(assignment.start_date, currentWeekStart) / 7);
    for (let weeksAgo = pastWeekCount; weeksAgo >= 0; weeksAgo--) {
      const week = { id: assignment.id, week_of: addDays(currentWeekStart, -7 * weeksAgo) };
      const scenario = getWeekScenario(crewIndex, crew.length, weeksAgo);
      const purchaseIndex = crewIndex + weeksAgo;
      const purchase = purchaseIndex % 3 === 1 ? PURCHASES[purchaseIndex % PURCHASES.length] : undefined;
      if (scenario === 'draft' || scenario === 'submitted')
        await logWeek(placement, week.week_of, random, purchase);
      if (scenario === 'submitted') await worker.call(entryRoutes.submitWeek, week);
      if (scenario === 'not-worked')
        await worker.call(missingTimeRoutes.markNotWorked, { ...week, not_worked: true });
    }
    if (crewIndex === 1) {
      await recruiter.call(entryRoutes.addTime, {
        assignment_id: assignment.id,
        client_id: randomUUID(),
        work_date: addDays(currentWeekStart, -2),
        hours: '4',
        note: 'Saturday call-out, from the paper sheet',
      });
    }
  }
}
