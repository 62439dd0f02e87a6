import { isStaff } from '@shoal/core/rules/access';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { useUser } from '@/stores/session';
import { JobsSection } from './JobsSection';
import { NEW_JOB_ACTION } from './labels';

export function PoolJobs({ poolId }: { poolId: string }): ReactElement {
  const isStaffUser = isStaff(useUser().role);
  return (
    <View className="gap-2">
      <JobsSection
        title="Open jobs"
        filters={{ pool_id: poolId }}
        limit={3}
        empty={<Fact icon={Briefcase}>No job is open to this pool just now.</Fact>}
      />
      {isStaffUser && (
        <Button
          {...NEW_JOB_ACTION}
          variant="secondary"
          small
          href={`/edit-job?pool=${poolId}`}
          className="self-start"
        />
      )}
    </View>
  );
}
