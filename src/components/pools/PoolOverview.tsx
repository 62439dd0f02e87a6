import type { Pool } from '@shoal/core/contract/pools';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { UpcomingEvents } from '@/components/events/UpcomingEvents';
import { PoolJobs } from '@/components/jobs/PoolJobs';
import { LatestNews } from '@/components/news/LatestNews';
import { Banner } from '@/components/ui/Banner';
import { scrolling } from '@/components/ui/scrolling';
import { INVITE_ACTION } from './PoolActions';
import { PoolFacts } from './PoolFacts';

export function PoolOverview({ pool }: { pool: Pool }): ReactElement {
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
      <PoolJobs poolId={pool.id} />
      <UpcomingEvents poolId={pool.id} />
      <LatestNews poolId={pool.id} />
    </ScrollView>
  );
}
