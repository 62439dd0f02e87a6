import type { ReportSummary } from '@shoal/core/contract/reports';
import type { Totals } from '@shoal/core/rules/totals';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { formatHours } from '@/lib/format';
import { formatAmounts, isNonZero } from '@/lib/pay-format';

interface Props {
  totals: Totals;
  /** Additional `Figure` elements, placed after the hours. */
  children?: ReactNode;
}

export function PayTotals({ totals, children }: Props): ReactElement {
  const { hours, overtime_hours, pay, expenses } = totals;
  return (
    <View role="group" aria-label="Totals" className="flex-row flex-wrap gap-2">
      <Figure icon={Banknote} label="Pay" value={formatAmounts(pay) || '–'} />
      <Figure icon={Receipt} tone="coral" label="Expenses" value={formatAmounts(expenses) || '–'} />
      <Figure
        icon={Clock}
        tone="good"
        label={isNonZero(overtime_hours) ? `${formatHours(overtime_hours)} is overtime` : 'Hours'}
        value={formatHours(hours)}
      />
      {children}
    </View>
  );
}

/** The approved totals of `summary`, and its submitted hours as a link to `approvalsHref`. */
export function ReportTotals({
  summary,
  approvalsHref,
}: {
  summary: ReportSummary;
  approvalsHref: string;
}): ReactElement {
  return (
    <PayTotals totals={summary}>
      <Figure
        icon={Hourglass}
        tone="info"
        label="To approve"
        value={formatHours(summary.submitted_hours)}
        href={approvalsHref}
      />
    </PayTotals>
  );
}
