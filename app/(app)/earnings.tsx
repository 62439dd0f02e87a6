import { earningRoutes } from '@shoal/core/contract/payroll';
import { EARNING_STAGES } from '@shoal/core/rules/earnings';
import Download from 'lucide-react-native/icons/download';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EarningsPeriodCard } from '@/components/earnings/EarningsPeriodCard';
import { EARNING_STAGE_PILLS } from '@/components/earnings/labels';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figure } from '@/components/ui/Figure';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useFilters } from '@/hooks/filters';
import { usePages, useRead } from '@/hooks/reads';
import { useDownload } from '@/hooks/writes';
import { combineReads } from '@/lib/combine-reads';
import { formatAmounts } from '@/lib/pay-format';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'By week' },
  { value: 'month', label: 'By month' },
];

export default function Earnings(): ReactElement {
  const [params, setParams] = useFilters('by');
  const by = params.by === 'month' ? 'month' : 'week';
  const totals = useRead(earningRoutes.totals, {});
  const periods = usePages(earningRoutes.list, { by });
  const downloadCsv = useDownload(earningRoutes.csv);
  const hasEarnings = totals.data !== undefined && periods.data?.length !== 0;
  return (
    <Screen
      title="Earnings"
      subtitle="Your pay before tax"
      body="list"
      actions={
        hasEarnings && (
          <Button
            small
            variant="secondary"
            label="Export CSV"
            icon={Download}
            onPress={() => downloadCsv({ by })}
          />
        )
      }
    >
      <PagedList
        query={combineReads(totals, periods)}
        keyOf={(period) => period.from}
        renderItem={(period) => <EarningsPeriodCard period={period} by={by} />}
        header={
          hasEarnings && (
            <>
              <View role="group" aria-label="Totals" className="flex-row flex-wrap gap-2">
                {EARNING_STAGES.map((stage) => (
                  <Figure
                    key={stage}
                    {...EARNING_STAGE_PILLS[stage]}
                    value={formatAmounts(totals.data[stage].pay) || '–'}
                  />
                ))}
              </View>
              <Segments
                label="Period"
                options={PERIOD_OPTIONS}
                value={by}
                onChange={(value) => setParams({ by: value })}
              />
            </>
          )
        }
        empty={
          <EmptyState
            icon={Wallet}
            title="No earnings yet"
            message="Submit a week of hours, and follow it here all the way to payroll."
            action={{ label: 'Log hours', href: '/work' }}
          />
        }
      />
    </Screen>
  );
}
