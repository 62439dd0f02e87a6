import { type PipelineEntry, pipelineRoutes } from '@shoal/core/contract/pipeline';
import type { Stage } from '@shoal/core/rules/stages';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { PagedList, type PagedRead } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { usePages } from '@/hooks/reads';
import { useLayout } from '@/hooks/ui/layout';
import { useBoard } from './board-context';
import { CandidateCard } from './CandidateCard';
import { STAGE_LOOKS } from './stages';

const EMPTY_MESSAGES: Record<Stage, string> = {
  sourced: 'People you add start here. They are not told.',
  interested: 'People who express interest arrive here.',
  shortlisted: 'Your best candidates. They are not told.',
  offered: 'Move someone here to make them an offer.',
  hired: 'Move someone here to set their assignment.',
  rejected: 'Those who applied or had an offer are told.',
};

/** The cards of `stage`, under a row with `heading` and a select-all checkbox. */
export function CardList({ stage, heading }: { stage: Stage; heading: ReactNode }): ReactElement {
  const { isWide } = useLayout();
  const { boardQuery, selection } = useBoard();
  const pages = usePages(pipelineRoutes.list, { ...boardQuery, stage }, { keepPrevious: true });
  const cards = pages.data ?? [];
  // The board shows one banner for a failed refetch, so the columns suppress theirs.
  const query: PagedRead<PipelineEntry> = pages.isRefetchError
    ? { ...pages, error: null, hasNextPage: false }
    : pages;
  const headingRow = (
    <View className="min-h-11 flex-row items-center gap-1.5 pl-1.5">
      {heading}
      {stage !== 'hired' && cards.length > 0 && (
        <Checkbox
          hideLabel
          label={`Select all in ${STAGE_LOOKS[stage].label}`}
          {...selection.checkbox(cards)}
        />
      )}
    </View>
  );
  return (
    <>
      {isWide && headingRow}
      <PagedList
        // A phone has no height for a second fixed row under the tabs.
        header={!isWide && <View className="-mb-3">{headingRow}</View>}
        query={query}
        keyOf={({ id }) => id}
        renderItem={(card) => (
          <CandidateCard
            card={card}
            selectedCards={selection.checkbox([card]).value ? selection.items : undefined}
          />
        )}
        empty={
          <View className="rounded-xl border border-dashed border-line px-3 py-6">
            <Text variant="small" className="text-center">
              {boardQuery.q ? 'Nobody here by that name.' : EMPTY_MESSAGES[stage]}
            </Text>
          </View>
        }
      />
    </>
  );
}
