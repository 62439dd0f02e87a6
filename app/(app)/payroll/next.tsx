import { date } from '@shoal/core/contract/fields';
import { payRunRoutes } from '@shoal/core/contract/payroll';
import Banknote from 'lucide-react-native/icons/banknote';
import { type ReactElement, useState } from 'react';
import { CloseRunButton } from '@/components/payroll/CloseRunButton';
import { RunExclusions } from '@/components/payroll/RunExclusions';
import { RunLineTable } from '@/components/payroll/RunLineTable';
import { ThroughDatePicker } from '@/components/payroll/ThroughDatePicker';
import { PayTotals } from '@/components/reports/PayTotals';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useFilters } from '@/hooks/filters';
import { usePages, useRead } from '@/hooks/reads';
import { combineReads } from '@/lib/combine-reads';
import { formatPersonCount } from '@/lib/format';
import { today } from '@/lib/today';

export default function NextPayRun(): ReactElement {
  const [params, setParams] = useFilters('through');
  // The field has its own state, because a half-typed date is empty and an empty parameter means today.
  const [through, setThrough] = useState(params.through ?? today());
  const dateError = date.safeParse(through).error?.issues[0]?.message;
  const previewQuery = useRead(payRunRoutes.preview, { through }, { enabled: !dateError });
  const lines = usePages(payRunRoutes.previewLines, { through }, { enabled: !dateError });
  const preview = previewQuery.data;

  function changeThrough(value: string | null): void {
    setThrough(value ?? '');
    setParams({ through: value });
  }

  return (
    <Screen
      title="Next pay run"
      subtitle={preview ? `${formatPersonCount(preview.people)} to pay` : 'Approved and unpaid work'}
      back="/payroll"
      width="wide"
      body="list"
      actions={<Pill label="Preview" tone="info" />}
      footer={preview && preview.people > 0 && <CloseRunButton preview={preview} />}
    >
      <RunLineTable
        query={dateError ? { ...lines, data: [] } : combineReads(previewQuery, lines)}
        header={
          <>
            <ThroughDatePicker value={through} error={dateError} onChange={changeThrough} />
            {preview && (
              <>
                {preview.people > 0 && <PayTotals totals={preview.totals} />}
                <RunExclusions preview={preview} variant="undecided" />
                <RunExclusions preview={preview} variant="missing" />
              </>
            )}
          </>
        }
        empty={
          !dateError && (
            <EmptyState
              icon={Banknote}
              title="Nothing to pay"
              message="No approved work through this date is unpaid."
              action={{ label: 'Go to approvals', href: '/approvals' }}
            />
          )
        }
      />
    </Screen>
  );
}
