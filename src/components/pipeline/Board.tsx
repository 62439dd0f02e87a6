import type { Job } from '@shoal/core/contract/jobs';
import { type PipelineEntry, pipelineRoutes } from '@shoal/core/contract/pipeline';
import { afterHiring, type Stage, STAGES } from '@shoal/core/rules/stages';
import { useQueryClient } from '@tanstack/react-query';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { formatFilledOpenings, JOB_STATUS_PILLS } from '@/components/jobs/labels';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Loadable } from '@/components/ui/Loadable';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useFilters } from '@/hooks/filters';
import { useMoveCards, useUndoHire } from '@/hooks/pipeline';
import { useRead } from '@/hooks/reads';
import { showRefusal } from '@/hooks/ui/busy-press';
import { useFontScale, useHasLargeText } from '@/hooks/ui/font-scale';
import { useLayout } from '@/hooks/ui/layout';
import { useSelection } from '@/hooks/ui/selection';
import type { CardActions } from './board-context';
import { BoardProvider } from './BoardProvider';
import { CandidateSheet } from './CandidateSheet';
import { DragLayer } from './DragLayer';
import { HireSheet } from './HireSheet';
import { SelectionActions } from './SelectionActions';
import { StageColumns } from './StageColumns';
import { StageTabs } from './StageTabs';

const MIN_WIDTH_FOR_HEADER_SEARCH = 640;
/** The window height, per unit of font scale, that fits the search box and the stage tabs above a selection's bar. */
const MIN_HEIGHT_FOR_FILTERS = 400;

export function Board({ job }: { job: Job }): ReactElement {
  const { width, isWide } = useLayout();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isHeaderNarrow = width / fontScale < MIN_WIDTH_FOR_HEADER_SEARCH;
  const isWindowShort = useHasLargeText() && height / fontScale < MIN_HEIGHT_FOR_FILTERS;
  const cache = useQueryClient();
  const [{ q = '', card: openCardId }, setFilters] = useFilters('q', 'card');
  const boardQuery = useMemo(() => ({ id: job.id, q }), [job.id, q]);
  const counts = useRead(pipelineRoutes.counts, boardQuery, { keepPrevious: true });
  const selection = useSelection<PipelineEntry>();
  const hasSelection = selection.items.length > 0;
  const showFilters = !(hasSelection && isWindowShort);
  const sendMove = useMoveCards(boardQuery, selection.remove);
  const [crew, setCrew] = useState<PipelineEntry[]>([]);

  async function moveOrHire(cards: PipelineEntry[], stage: Stage): Promise<void> {
    if (stage !== 'hired') return sendMove(cards, stage);
    // Throws if the job has too few openings, before the user has typed the terms.
    afterHiring(job, cards.filter((card) => card.has_account).length);
    setCrew(cards);
  }

  const actions: CardActions = {
    openCard: ({ id }) => setFilters({ card: id }),
    moveCards: (cards, stage) => void moveOrHire(cards, stage).catch(showRefusal),
    undoHire: useUndoHire(),
    selectCard: (card, isSelected) => selection.checkbox([card]).onChange(isSelected),
  };

  function filterByName(name: string): void {
    selection.clear();
    setFilters({ q: name });
  }

  const searchBox = (
    <SearchBox
      label="Search by name"
      value={q}
      onChange={filterByName}
      className={isHeaderNarrow ? undefined : 'w-52 lg:w-64'}
    />
  );
  const findPeopleAction = { label: 'Find people', icon: UserSearch, href: `/talent?job_id=${job.id}` };
  const hireSheet = crew.length > 0 && (
    <HireSheet job={job} crew={crew} onHired={() => selection.remove(crew)} onClose={() => setCrew([])} />
  );
  return (
    <BoardProvider state={{ boardQuery, selection }} stageCounts={counts.data} actions={actions}>
      <DragLayer>
        <Screen
          title={job.title}
          maxTitleLines={1}
          subtitle={`${JOB_STATUS_PILLS[job.status].label} · ${formatFilledOpenings(job)}`}
          back={`/jobs/${job.id}`}
          width="full"
          body="fixed"
          actions={
            isHeaderNarrow ? (
              <IconButton {...findPeopleAction} tone="accent" />
            ) : (
              <>
                {searchBox}
                <Button {...findPeopleAction} />
              </>
            )
          }
          footer={hasSelection && <SelectionActions />}
        >
          {isHeaderNarrow && showFilters && searchBox}
          <Loadable
            query={{ data: counts.data, error: counts.error, refetch: () => cache.invalidateQueries() }}
          >
            {(funnel) => {
              if (q || counts.isPlaceholderData || STAGES.some((stage) => funnel[stage] > 0)) {
                return isWide ? <StageColumns /> : <StageTabs showTabs={showFilters} />;
              }
              return (
                <EmptyState
                  icon={SquareKanban}
                  title="No candidates yet"
                  message="People appear here when they express interest, or when you add them."
                  action={{ ...findPeopleAction, label: 'Search your pools' }}
                />
              );
            }}
          </Loadable>
        </Screen>
      </DragLayer>
      {openCardId ? (
        <CandidateSheet key={openCardId} id={openCardId} onClose={() => setFilters({ card: null })}>
          {hireSheet}
        </CandidateSheet>
      ) : (
        hireSheet
      )}
    </BoardProvider>
  );
}
