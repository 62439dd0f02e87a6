import type { ReportSummary } from '@shoal/core/contract/reports';
import { groupBy } from '@shoal/core/rules/groups';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { categories } from '@/components/entries/categories';
import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDate, formatHours, formatMoney } from '@/lib/format';
import { fillWeekGaps } from '@/lib/report-periods';
import { ReportTotals } from './PayTotals';

interface Props {
  summary: ReportSummary;
}

function HoursChart({ summary }: Props): ReactElement {
  const bars = fillWeekGaps(summary.weeks).map((week) => ({
    label: formatDate(week.week_start, 'short'),
    value: Number(week.hours),
  }));
  return (
    <Card className="gap-3 md:flex-[2]">
      <Text variant="overline" level={2}>
        Hours by week
      </Text>
      {bars.length === 0 ? (
        <Text variant="small">No approved hours in this period.</Text>
      ) : (
        <BarChart label="Hours by week" bars={bars} format={formatHours} />
      )}
    </Card>
  );
}

/** One chart per currency, because bars in different currencies cannot share a scale. */
function SpendCharts({ summary }: Props): ReactElement {
  return (
    <Card className="gap-3 md:flex-1">
      <Text variant="overline" level={2}>
        Spend by category
      </Text>
      {summary.categories.length === 0 && <Text variant="small">No approved expenses in this period.</Text>}
      {[...groupBy(summary.categories, (total) => total.currency)].map(([currency, totals]) => (
        <BarChart
          key={currency}
          horizontal
          label={`Spend by category in ${currency}`}
          bars={totals.map(({ category, amount }) => ({
            label: categories[category].label,
            value: Number(amount),
          }))}
          format={(amount) => formatMoney(amount, currency)}
        />
      ))}
    </Card>
  );
}

export function ReportOverview({ summary }: Props): ReactElement {
  return (
    <View className="gap-2">
      <ReportTotals summary={summary} approvalsHref="/approvals" />
      <View className="gap-2 md:flex-row">
        <HoursChart summary={summary} />
        <SpendCharts summary={summary} />
      </View>
    </View>
  );
}
