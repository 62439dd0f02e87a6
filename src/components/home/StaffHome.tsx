import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactElement } from 'react';
import { JobsSection } from '@/components/jobs/JobsSection';
import { EmptyState } from '@/components/ui/EmptyState';
import { HomeColumns } from './HomeColumns';

export function StaffHome(): ReactElement {
  return (
    <HomeColumns
      main={
        <>
          <JobsSection
            title="Open jobs"
            limit={5}
            empty={
              <EmptyState
                icon={Briefcase}
                title="No open jobs"
                action={{ label: 'Write a job', href: '/edit-job' }}
              />
            }
          />
        </>
      }
      side={<></>}
    />
  );
}
