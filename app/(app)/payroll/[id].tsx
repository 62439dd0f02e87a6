import { payRunRoutes } from '@shoal/core/contract/payroll';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { RunLineTable } from '@/components/payroll/RunLineTable';
import { PayTotals } from '@/components/reports/PayTotals';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { usePages, useRead } from '@/hooks/reads';
import { useDownload } from '@/hooks/writes';
import { combineReads } from '@/lib/combine-reads';
import { formatDate, formatInstant, formatPersonCount } from '@/lib/format';

export default function ClosedPayRun(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const runQuery = useRead(payRunRoutes.get, { id });
  const lines = usePages(payRunRoutes.lines, { id });
  const downloadCsv = useDownload(payRunRoutes.linesCsv);
  const run = runQuery.data;
  return (
    <Screen
      title={run ? `Pay run ${run.number}` : 'Pay run'}
      subtitle={run && `Through ${formatDate(run.through)} · ${formatPersonCount(run.people)}`}
      back="/payroll"
      width="wide"
      body="list"
      actions={run && <Pill label="Closed" tone="good" />}
      footer={run && <Button label="Export CSV" icon={Download} onPress={() => downloadCsv({ id })} />}
    >
      <RunLineTable
        query={combineReads(runQuery, lines)}
        header={
          run && (
            <>
              <PayTotals totals={run.totals} />
              <Fact icon={Lock}>
                Closed by {run.closed_by_name} on {formatInstant(run.closed_at)}
              </Fact>
            </>
          )
        }
      />
    </Screen>
  );
}
