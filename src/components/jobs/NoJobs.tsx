import { type Pool, poolRoutes } from '@shoal/core/contract/pools';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loadable } from '@/components/ui/Loadable';
import { useRead } from '@/hooks/reads';

function renderEmptyState(ownPools: Pool[]): ReactElement {
  if (ownPools.some(({ status }) => status === 'member')) {
    return (
      <EmptyState
        icon={Briefcase}
        title="No open jobs just now"
        message="We will tell you when your pools have one that fits you well."
        action={{ label: 'Find more pools', href: '/pools' }}
      />
    );
  }
  const requestedPool = ownPools.find(({ status }) => status === 'requested');
  const message = requestedPool
    ? `Your request to join ${requestedPool.name} is waiting for an answer. An open pool lets you in at once.`
    : 'Employers share their jobs, events and news with the members of their pools.';
  return (
    <EmptyState
      icon={Users}
      title="Join a pool to see jobs"
      message={message}
      action={{ label: 'Find a pool', href: '/pools' }}
    />
  );
}

/** The empty state of a talent's job list, which depends on their pool memberships. */
export function NoJobs(): ReactElement {
  const poolsQuery = useRead(poolRoutes.list, { own: true });
  return <Loadable query={poolsQuery}>{({ items }) => renderEmptyState(items)}</Loadable>;
}
