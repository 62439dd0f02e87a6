import type { Funnel } from '@shoal/core/contract/jobs';
import { type Candidacy, type PipelineEntry, pipelineRoutes } from '@shoal/core/contract/pipeline';
import type { Sent } from '@shoal/core/contract/route';
import { isNotifiedOfMove, type Stage, STAGES } from '@shoal/core/rules/stages';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { STAGE_LOOKS } from '@/components/pipeline/stages';
import { formatNameOrCount } from '@/lib/format';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { keys } from './reads';
import { patchPages, useWrite } from './writes';

/** The input that a board's reads share: the job's `id` and the name filter `q`. */
export interface BoardQuery {
  id: string;
  q: string;
}

function applyMoveToCache(
  cache: QueryClient,
  boardQuery: BoardQuery,
  { entries, stage }: Sent<typeof pipelineRoutes.moveMany>,
): void {
  const movedIds = new Set(entries.map(({ id }) => id));
  const movedCards = new Map<string, PipelineEntry>();
  const updated_at = new Date().toISOString();
  patchPages(cache, pipelineRoutes.list, boardQuery, (cards) => {
    for (const card of cards) {
      if (movedIds.has(card.id)) movedCards.set(card.id, { ...card, stage, updated_at });
    }
    return cards.filter(({ id }) => !movedIds.has(id));
  });
  patchPages(cache, pipelineRoutes.list, { ...boardQuery, stage }, (cards, pageIndex) =>
    pageIndex === 0 ? [...movedCards.values(), ...cards] : cards,
  );
  for (const { id, from_stage } of entries) {
    cache.setQueryData<Candidacy>(
      keys.read(pipelineRoutes.get, { id }),
      (card) => card && { ...card, stage },
    );
    cache.setQueryData<Funnel>(
      keys.read(pipelineRoutes.counts, boardQuery),
      (counts) => counts && { ...counts, [from_stage]: counts[from_stage] - 1, [stage]: counts[stage] + 1 },
    );
  }
}

/** The keys of the columns that the move neither takes a card from nor adds one to. */
function getOtherColumnKeys(
  boardQuery: BoardQuery,
  { entries, stage: targetStage }: Sent<typeof pipelineRoutes.moveMany>,
): QueryKey[] {
  const changedStages = [targetStage, ...entries.map(({ from_stage }) => from_stage)];
  return STAGES.filter((stage) => !changedStages.includes(stage)).map((stage) =>
    keys.pages(pipelineRoutes.list, { ...boardQuery, stage }),
  );
}

/** Notices cannot be recalled, so a move that sends any needs confirmation. */
async function confirmMove(cards: PipelineEntry[], stage: Stage): Promise<boolean> {
  const recipients = cards.filter((card) => card.has_account && isNotifiedOfMove(card, stage));
  if (recipients.length === 0) return true;
  const isOffer = stage === 'offered';
  return confirm({
    title: `${isOffer ? 'Make an offer to' : 'Reject'} ${formatNameOrCount(cards)}?`,
    message: `${formatNameOrCount(recipients)} will be told at once.`,
    confirmLabel: isOffer ? 'Make offer' : 'Reject',
    destructive: !isOffer,
  });
}

/** Updates the cache before the response. An error rolls the update back; the board refetches in both cases. */
export function useMoveCards(
  boardQuery: BoardQuery,
  onMove: (cards: PipelineEntry[]) => void,
): (cards: PipelineEntry[], stage: Stage) => Promise<void> {
  const sendMove = useWrite(pipelineRoutes.moveMany, {
    optimistic: (cache, input) => applyMoveToCache(cache, boardQuery, input),
    getUnaffectedKeys: (input) => getOtherColumnKeys(boardQuery, input),
    sequential: true,
  });
  return async (cards, stage) => {
    const cardsToMove = cards.filter((card) => card.stage !== stage);
    if (cardsToMove.length === 0 || !(await confirmMove(cardsToMove, stage))) return;
    onMove(cards);
    const entries = cardsToMove.map((card) => ({ id: card.id, from_stage: card.stage }));
    await sendMove({ id: boardQuery.id, stage, entries });
    toast(`${formatNameOrCount(cardsToMove)} moved to ${STAGE_LOOKS[stage].label}.`);
  };
}

export function useUndoHire(): (card: PipelineEntry) => Promise<void> {
  const undoHire = useWrite(pipelineRoutes.undoHire);
  return async ({ id, talent_name }) => {
    const isConfirmed = await confirm({
      title: `Undo the hire of ${talent_name}?`,
      message: 'Their assignment is removed, they are told, and the job gets its opening back.',
      confirmLabel: 'Undo hire',
      destructive: true,
    });
    if (!isConfirmed) return;
    await undoHire({ id });
    toast(`${talent_name} is no longer hired.`);
  };
}
