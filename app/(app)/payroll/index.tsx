import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { NEXT_RUN_PATH } from '@/components/payroll/PayRunList';
import { useLayout } from '@/hooks/ui/layout';

export default function PayrollIndex(): ReactNode {
  return useLayout().isWide && <Redirect href={NEXT_RUN_PATH} />;
}
