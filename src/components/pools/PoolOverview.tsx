import type { Pool } from '@shoal/core/contract/pools';
import { isStaff } from '@shoal/core/rules/access';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { UpcomingEvents } from '@/components/events/UpcomingEvents';
import { buildImportAction } from '@/components/imports/labels';
import { RecentImports } from '@/components/imports/RecentImports';
import { PoolJobs } from '@/components/jobs/PoolJobs';
import { LatestNews } from '@/components/news/LatestNews';
import { Banner } from '@/components/ui/Banner';
import { scrolling } from '@/components/ui/scrolling';
import { useUser } from '@/stores/session';
import { INVITE_ACTION } from './PoolActions';
import { PoolFacts } from './PoolFacts';

export function PoolOverview({ pool }: { pool: Pool }): ReactElement {
  const { role } = useUser();
  return (
    <ScrollView {...scrolling} className="flex-1" contentContainerClassName="gap-4 pb-8 pt-1">
      <PoolFacts pool={pool} />
      {pool.member_count === 0 && (
        <Banner
          tone="accent"
          message={`Nobody has joined yet. People in ${pool.city} can now find this pool.`}
          action={{ ...INVITE_ACTION, label: 'Share' }}
        />
      )}
      {pool.member_count === 0 && pool.invited_count === 0 && (
        <Banner
          message="Already have your people in a spreadsheet?"
          action={{ ...buildImportAction(pool.id), label: 'Import' }}
        />
      )}
      <PoolJobs poolId={pool.id} />
      <UpcomingEvents poolId={pool.id} />
      <LatestNews poolId={pool.id} />
      {isStaff(role) && <RecentImports poolId={pool.id} />}
    </ScrollView>
  );
}
