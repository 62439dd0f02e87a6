import type { ReactElement } from 'react';
import { LazyComponent } from '@/components/ui/LazyComponent';
import { ListDetail } from '@/components/ui/ListDetail';

export default function TalentLayout(): ReactElement {
  return (
    <ListDetail
      path="/talent"
      list={
        <LazyComponent
          importModule={() => import('@/components/search/TalentSearch')}
          exportName="TalentSearch"
        />
      }
    />
  );
}
