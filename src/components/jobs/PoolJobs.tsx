import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { JobsSection } from './JobsSection';

export function PoolJobs({ poolId }: { poolId: string }): ReactElement {
  return (
    <JobsSection
      title="Open jobs"
      filters={{ pool_id: poolId }}
      limit={3}
      empty={<Text tone="muted">No job is open to this pool just now.</Text>}
    />
  );
}
