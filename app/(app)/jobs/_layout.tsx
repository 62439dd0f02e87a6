import type { ReactElement } from 'react';
import { AreaList } from '@/components/shell/AreaList';
import { ListDetail } from '@/components/ui/ListDetail';
import { useUser } from '@/stores/session';

export default function JobsLayout(): ReactElement {
  return (
    <ListDetail
      path="/jobs"
      list={
        useUser().role === 'talent' ? <AreaList name="TalentJobList" /> : <AreaList name="StaffJobList" />
      }
    />
  );
}
