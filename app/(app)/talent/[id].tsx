import { useLocalSearchParams } from 'expo-router';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ReactElement } from 'react';
import { FitBreakdown } from '@/components/jobs/FitBreakdown';
import { TalentProfile } from '@/components/profiles/TalentProfile';
import { AddToPipeline } from '@/components/search/AddToPipeline';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { hasFitCriteria, useMatches, useSearchFilters } from '@/hooks/search';

export default function Candidate(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [filters] = useSearchFilters();
  const { job_id } = filters;
  const match = useMatches().data?.find(({ talent_id }) => talent_id === id);
  const action = match?.stage ? (
    <Button small variant="secondary" icon={SquareKanban} label="Open pipeline" href={`/board/${job_id}`} />
  ) : (
    <AddToPipeline small talentIds={[id]} jobId={job_id} />
  );
  return (
    <Screen title="Profile" back="/talent">
      <TalentProfile id={id} actions={action}>
        {match && hasFitCriteria(filters) && <FitBreakdown fit={match.fit} />}
      </TalentProfile>
    </Screen>
  );
}
