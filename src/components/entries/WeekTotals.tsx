import Receipt from 'lucide-react-native/icons/receipt';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatCount, formatHours, formatMoney } from '@/lib/format';
import type { Week } from '@/lib/week';
import { SyncPill } from './SyncPill';

function Total({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <Text variant="figure">{value}</Text>
      <Text variant="small">{label}</Text>
    </View>
  );
}

export function WeekTotals({ week }: { week: Week }): ReactElement {
  const { assignment, days, pay, expenseTotals, status } = week;
  const { overtime, currency } = assignment;
  return (
    <>
      <WrappingRow
        className="items-start"
        trailing={status && <SyncPill items={days.flatMap(({ items }) => items)} status={status} />}
      >
        <View className="flex-row flex-wrap gap-x-6 gap-y-2">
          <Total label="Logged" value={formatHours(pay.hours)} />
          <Total label="Expected pay" value={formatMoney(pay.pay, currency)} />
        </View>
      </WrappingRow>
      {overtime && Number(pay.overtime_hours) > 0 && (
        <Fact icon={Timer} tone="soft">
          {`${formatHours(pay.regular_hours)} regular and ${formatHours(pay.overtime_hours)} overtime at ${formatCount(Number(overtime.multiplier))}×`}
        </Fact>
      )}
      {expenseTotals.length > 0 && (
        <Fact icon={Receipt} tone="soft">
          {`Plus ${expenseTotals.map((money) => formatMoney(money.amount, money.currency)).join(' and ')} in expenses`}
        </Fact>
      )}
    </>
  );
}
