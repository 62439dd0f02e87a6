import type { ReactElement } from 'react';
import { LazyComponent } from '@/components/ui/LazyComponent';
import { ListDetail } from '@/components/ui/ListDetail';

export default function PayrollLayout(): ReactElement {
  return (
    <ListDetail
      path="/payroll"
      list={
        <LazyComponent
          importModule={() => import('@/components/payroll/PayRunList')}
          exportName="PayRunList"
        />
      }
    />
  );
}
