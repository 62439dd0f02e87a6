import type { EarningsPeriod } from '@shoal/core/contract/payroll';
import type { EarningPeriod } from '@shoal/core/rules/earnings';
import { totalsOf } from '@shoal/core/rules/totals';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PayLineSummary } from '@/components/reports/PayLineSummary';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatDate, formatDateRange, formatHours } from '@/lib/format';
import { formatAmounts } from '@/lib/pay-format';
import { EARNING_STAGE_PILLS } from './labels';

export function EarningsPeriodCard({
  period,
  by,
}: {
  period: EarningsPeriod;
  by: EarningPeriod;
}): ReactElement {
  const title = by === 'month' ? formatDate(period.from, 'month') : formatDateRange(period.from, period.to);
  const { hours, pay } = totalsOf(period.lines);
  return (
    <Card aria-label={title} className="gap-0 overflow-hidden p-0">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 bg-field px-4 py-2.5">
        <Text variant="label" tone="ink" level={2} className="font-heading">
          {title}
        </Text>
        <Text variant="label" tone="accent">
          {formatHours(hours)} · {formatAmounts(pay)}
        </Text>
      </View>
      {period.lines.map((line) => (
        <View key={`${line.assignment_id}:${line.stage}`} className="border-t border-line px-4 py-3">
          <PayLineSummary
            line={line}
            title={line.job_title}
            subtitle={line.company_name}
            pill={<Pill {...EARNING_STAGE_PILLS[line.stage]} />}
          />
        </View>
      ))}
    </Card>
  );
}
