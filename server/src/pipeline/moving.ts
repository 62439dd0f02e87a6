import type { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { checkMove, isKnownAt, movedBySomeoneElse, type Stage } from '@shoal/core/rules/stages';
import { sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { notify } from '../notices/notify';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { buildStageNotices } from './notices';
import { type Card, findCard, findCards } from './queries';

/** Sets the stage and writes the history in one statement, provided that each card is still where it was read. */
export async function restage(db: Db, cards: Card[], stage: Stage, caller: Staff, now: Date): Promise<void> {
  const seen = cards.map((card) => ({
    id: card.id,
    stage: card.stage,
    score_at_hire: stage === 'hired' ? card.fit_score : null,
  }));
  // Locked in one order, so that two overlapping moves cannot deadlock.
  const { rowCount } = await db.execute(sql`
    with unmoved as (
      select seen.*
      from json_to_recordset(${JSON.stringify(seen)}::json) as seen(id uuid, stage stage, score_at_hire smallint)
      join pipeline_entries entry on entry.id = seen.id and entry.stage = seen.stage
      order by entry.id for no key update of entry
    ), moved as (
      update pipeline_entries entry
      set stage = ${stage}, score_at_hire = unmoved.score_at_hire, updated_at = ${now},
        known_to_talent = known_to_talent or ${isKnownAt(stage)}
      from unmoved where entry.id = unmoved.id
      returning entry.id, unmoved.stage as from_stage, entry.stage, entry.updated_at
    )
    insert into pipeline_moves (entry_id, from_stage, stage, moved_at, moved_by)
    select *, ${caller.id}::uuid from moved`);
  if (rowCount !== cards.length) throw movedBySomeoneElse();
}

async function moveAndNotify(db: Db, cards: Card[], stage: Stage, caller: Staff, now: Date): Promise<void> {
  const notices = cards.flatMap((card) => buildStageNotices(card, stage));
  // Most moves are of one card and tell nobody, so one statement is the whole of them.
  if (cards.length === 1 && notices.length === 0) return restage(db, cards, stage, caller, now);
  await db.transaction(async (tx) => {
    await restage(tx, cards, stage, caller, now);
    await notify(tx, notices);
  });
}

export const moveCard: Handler<typeof pipelineRoutes.move> = async ({ db, caller, now }, input) => {
  const { id, stage } = input;
  const card = await findCard(db, caller, id, now);
  checkMove(card.stage, input);
  if (card.stage === stage) return card;
  await moveAndNotify(db, [card], stage, caller, now);
  return { ...card, stage, known_to_talent: card.known_to_talent || isKnownAt(stage), updated_at: now };
};

export const moveCards: Handler<typeof pipelineRoutes.moveMany> = async (
  { db, caller, now },
  { id, entries, stage },
) => {
  const seenAt = new Map(entries.map((entry) => [entry.id, entry.from_stage]));
  const cards = await findCards(db, caller, id, [...seenAt.keys()], now);
  for (const card of cards) checkMove(card.stage, { from_stage: seenAt.get(card.id), stage });
  const moving = cards.filter((card) => card.stage !== stage);
  await moveAndNotify(db, moving, stage, caller, now);
  return { moved: moving.length };
};
