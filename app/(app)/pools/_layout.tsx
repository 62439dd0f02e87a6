import type { ReactElement } from 'react';
import { AreaList } from '@/components/shell/AreaList';
import { ListDetail } from '@/components/ui/ListDetail';
import { useUser } from '@/stores/session';

export default function PoolsLayout(): ReactElement {
  return (
    <ListDetail
      path="/pools"
      list={useUser().role === 'talent' ? <AreaList name="PoolFinder" /> : <AreaList name="CompanyPools" />}
    />
  );
}
