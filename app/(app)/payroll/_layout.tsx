import type { ReactElement } from 'react';
import { AreaList } from '@/components/shell/AreaList';
import { ListDetail } from '@/components/ui/ListDetail';

export default function PayrollLayout(): ReactElement {
  return <ListDetail path="/payroll" list={<AreaList name="PayRunList" />} />;
}
