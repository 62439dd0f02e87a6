import type { ReactElement } from 'react';
import { LazyComponent } from '@/components/ui/LazyComponent';
import { ListDetail } from '@/components/ui/ListDetail';
import { useUser } from '@/stores/session';

export default function JobsLayout(): ReactElement {
  return (
    <ListDetail
      path="/jobs"
      list={
        useUser().role === 'talent' ? (
          <LazyComponent
            importModule={() => import('@/components/jobs/TalentJobList')}
            exportName="TalentJobList"
          />
        ) : (
          <LazyComponent
            importModule={() => import('@/components/jobs/StaffJobList')}
            exportName="StaffJobList"
          />
        )
      }
    />
  );
}
