import { jobRoutes } from '@shoal/core/contract/jobs';
import { LIMITS } from '@shoal/core/limits';
import { usePathname } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/reads';
import { hasFitCriteria, useMatches, useSearchFilters } from '@/hooks/search';
import { useSelection } from '@/hooks/ui/selection';
import { selectBestMatches } from '@/lib/best-matches';
import { AddToPipeline } from './AddToPipeline';
import { MatchCard } from './MatchCard';
import { SearchHeader } from './SearchHeader';

const MIN_SHORTLIST_SIZE = 10;

/** Large enough to fill the remaining openings of `jobId` in one request. */
function useShortlistSize(jobId: string | undefined): number {
  const job = useRead(jobRoutes.get, { id: jobId ?? '' }, { enabled: !!jobId }).data;
  const remainingOpenings = job ? job.openings - job.filled : 0;
  return Math.min(LIMITS.batch, Math.max(MIN_SHORTLIST_SIZE, remainingOpenings));
}

function EmptyResults(): ReactElement {
  const [{ name, pool_id, worked_with_us }, setFilters] = useSearchFilters();
  const clearFilters = (): void => setFilters({ name: null, pool_id: null, worked_with_us: null });
  return name || pool_id || worked_with_us ? (
    <EmptyState
      icon={UserSearch}
      title="Nobody matches"
      action={{ label: 'Search all pools', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon={UserSearch}
      title="Your pools are empty"
      message="Import your people or share an invite link, and they are ranked here."
      action={{ label: 'Import people', href: '/import' }}
    />
  );
}

export function TalentSearch(): ReactElement {
  const [params] = useSearchFilters();
  const matches = useMatches();
  const pathname = usePathname();
  const showFit = hasFitCriteria(params);
  const selection = useSelection();
  const selectedIds = selection.items.map(({ id }) => id);
  const shortlistSize = useShortlistSize(params.job_id);
  const shortlist = selectBestMatches(matches.data ?? [], shortlistSize).map(({ talent_id }) => ({
    id: talent_id,
  }));

  const selectionHeader = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 pl-3">
      {selectedIds.length > 0 ? (
        <Checkbox label={`${selectedIds.length} selected`} value="mixed" onChange={selection.clear} />
      ) : (
        <Checkbox label={`Select the best ${shortlist.length}`} {...selection.checkbox(shortlist)} />
      )}
      {showFit && <Text variant="overline">Best fit first</Text>}
    </View>
  );

  return (
    <Screen
      title="Talent"
      body="list"
      actions={
        <>
          {!!params.job_id && (
            <Button
              small
              variant="secondary"
              label="Pipeline"
              icon={SquareKanban}
              href={`/board/${params.job_id}`}
            />
          )}
          <IconButton label="Pool health" icon={HeartPulse} href={{ pathname: '/talent/health', params }} />
        </>
      }
      footer={
        selectedIds.length > 0 && (
          <AddToPipeline talentIds={selectedIds} jobId={params.job_id} onAdded={selection.clear} />
        )
      }
    >
      <PagedList
        query={matches}
        keyOf={({ talent_id }) => talent_id}
        header={
          <>
            <SearchHeader />
            {(selectedIds.length > 0 || (showFit && shortlist.length > 1)) && selectionHeader}
          </>
        }
        empty={<EmptyResults />}
        renderItem={(match) => (
          <MatchCard
            match={match}
            href={{ pathname: '/talent/[id]', params: { ...params, id: match.talent_id } }}
            isOpen={pathname === `/talent/${match.talent_id}`}
            showFit={showFit}
            checkbox={selection.checkbox([{ id: match.talent_id }])}
          />
        )}
      />
    </Screen>
  );
}
