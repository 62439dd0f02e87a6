import type { ReactElement } from 'react';
import { LazyComponent } from '@/components/ui/LazyComponent';
import { ListDetail } from '@/components/ui/ListDetail';
import { useUser } from '@/stores/session';

export default function PoolsLayout(): ReactElement {
  return (
    <ListDetail
      path="/pools"
      list={
        useUser().role === 'talent' ? (
          <LazyComponent
            importModule={() => import('@/components/pools/PoolFinder')}
            exportName="PoolFinder"
          />
        ) : (
          <LazyComponent
            importModule={() => import('@/components/pools/CompanyPools')}
            exportName="CompanyPools"
          />
        )
      }
    />
  );
}
