import { randomUUID } from 'node:crypto';
import { entryRoutes } from '@shoal/core/contract/entries';
import { addDays, spellDate, weekDays, weekStart } from '@shoal/core/rules/dates';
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

/** Past weeks are submitted, but the last of the crew has forgotten last week. The test login's own week is still empty. */
export async function logWork({ random }: Cast, crew: Placement[]): Promise<void> {
  for (const [index, placement] of crew.entries()) {
    const { id, start_date, week_starts_on } = placement.assignment;
    const thisWeek = weekStart(day(0), week_starts_on);
    const firstUnsubmitted = index === crew.length - 1 ? addDays(thisWeek, -7) : thisWeek;
    const lastLogged = index === 0 ? addDays(thisWeek, -7) : thisWeek;
    let turn = index;
    for (let first = weekStart(start_date, week_starts_on); first <= lastLogged; first = addDays(first, 7)) {
      const buys = turn++ % 3 === 2;
      await logWeek(placement, first, random, buys ? PURCHASES[turn % PURCHASES.length] : undefined);
      if (first < firstUnsubmitted)
        await placement.worker.call(entryRoutes.submitWeek, { id, week_of: first });
    }
  }
}
