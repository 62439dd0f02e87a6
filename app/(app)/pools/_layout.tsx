import type { ReactElement } from 'react';
import { CompanyPools } from '@/components/pools/CompanyPools';
import { PoolFinder } from '@/components/pools/PoolFinder';
import { ListDetail } from '@/components/ui/ListDetail';
import { useUser } from '@/stores/session';

export default function PoolsLayout(): ReactElement {
  return <ListDetail path="/pools" list={useUser().role === 'talent' ? <PoolFinder /> : <CompanyPools />} />;
}
