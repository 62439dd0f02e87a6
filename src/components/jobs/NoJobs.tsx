import { poolRoutes } from '@shoal/core/contract/pools';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loadable } from '@/components/ui/Loadable';
import { useRead } from '@/hooks/reads';

/** The empty state of a talent's job list, which depends on whether they are a member of any pool. */
export function NoJobs(): ReactElement {
  return (
    <Loadable query={useRead(poolRoutes.list, { own: true })}>
      {({ items }) =>
        items.some(({ status }) => status === 'member') ? (
          <EmptyState
            icon={Briefcase}
            title="No open jobs just now"
            message="We will tell you when your pools have one that fits you well."
            action={{ label: 'Find more pools', href: '/pools' }}
          />
        ) : (
          <EmptyState
            icon={Users}
            title="Join a pool to see jobs"
            message="Employers share their jobs, events and news with the members of their pools."
            action={{ label: 'Find a pool', href: '/pools' }}
          />
        )
      }
    </Loadable>
  );
}
