import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { JobsSection } from '@/components/jobs/JobsSection';
import { EmptyState } from '@/components/ui/EmptyState';
import { HomeColumns } from './HomeColumns';

export function TalentHome(): ReactElement {
  return (
    <HomeColumns
      main={
        <>
          <JobsSection
            title="Jobs for you"
            limit={3}
            empty={
              <EmptyState
                icon={Users}
                title="Join a pool to see jobs"
                action={{ label: 'Find a pool', href: '/pools' }}
              />
            }
          />
        </>
      }
      side={<></>}
    />
  );
}
