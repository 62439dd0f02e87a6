import { payRunRoutes, type RunPreview } from '@shoal/core/contract/payroll';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useWrite } from '@/hooks/writes';
import { formatDate, formatPersonCount } from '@/lib/format';
import { formatAmounts } from '@/lib/pay-format';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';

/** Sends the preview's `digest`, so that the server rejects a run whose figures differ from those on screen. */
export function CloseRunButton({ preview }: { preview: RunPreview }): ReactElement {
  const { through, digest, people, totals, undecided } = preview;
  const closeRun = useWrite(payRunRoutes.close);

  async function confirmAndClose(): Promise<void> {
    const expenses = totals.expenses.length > 0 ? ` and ${formatAmounts(totals.expenses)} of expenses` : '';
    const exclusion =
      undecided.assignment_count > 0 ? ', and leaves out entries that wait for a decision' : '';
    const isConfirmed = await confirm({
      title: `Close the run through ${formatDate(through)}?`,
      message: `It holds ${formatAmounts(totals.pay)} of pay${expenses} for ${formatPersonCount(people)}${exclusion}. A closed run never changes, and its approvals cannot be undone.`,
      confirmLabel: 'Close run',
    });
    if (!isConfirmed) return;
    const run = await closeRun({ through, digest });
    toast(`Pay run ${run.number} is closed.`);
    router.replace(`/payroll/${run.id}`);
  }

  return <Button label="Close pay run" icon={Lock} onPress={confirmAndClose} />;
}
