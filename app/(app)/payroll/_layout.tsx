import type { ReactElement } from 'react';
import { PayRunList } from '@/components/payroll/PayRunList';
import { ListDetail } from '@/components/ui/ListDetail';

export default function PayrollLayout(): ReactElement {
  return <ListDetail path="/payroll" list={<PayRunList />} />;
}
