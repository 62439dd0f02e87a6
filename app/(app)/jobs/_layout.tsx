import type { ReactElement } from 'react';
import { StaffJobList } from '@/components/jobs/StaffJobList';
import { TalentJobList } from '@/components/jobs/TalentJobList';
import { ListDetail } from '@/components/ui/ListDetail';
import { useUser } from '@/stores/session';

export default function JobsLayout(): ReactElement {
  return (
    <ListDetail path="/jobs" list={useUser().role === 'talent' ? <TalentJobList /> : <StaffJobList />} />
  );
}
