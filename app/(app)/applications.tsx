import { applicationRoutes } from '@shoal/core/contract/applications';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { ApplicationCard } from '@/components/applications/ApplicationCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { usePages } from '@/hooks/reads';

export default function Applications(): ReactElement {
  return (
    <Screen title="My applications" body="list">
      <PagedList
        query={usePages(applicationRoutes.list, {})}
        keyOf={({ id }) => id}
        renderItem={(application) => <ApplicationCard application={application} />}
        empty={
          <EmptyState
            icon={Send}
            title="No applications yet"
            message="Express interest in a job, and follow it here."
            action={{ label: 'See jobs', href: '/jobs' }}
          />
        }
      />
    </Screen>
  );
}
