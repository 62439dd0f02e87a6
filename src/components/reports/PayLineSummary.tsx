import type { PayLine } from '@shoal/core/contract/reports';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatMoney } from '@/lib/format';
import { formatAmounts, formatBands } from '@/lib/pay-format';

interface Props {
  line: PayLine;
  title: string;
  subtitle: string;
  pill?: ReactNode;
}

/** The compact layout of a pay line, for cards. */
export function PayLineSummary({ line, title, subtitle, pill }: Props): ReactElement {
  const hasPay = line.bands.length > 0;
  return (
    <View className="gap-1">
      <WrappingRow
        className="items-start"
        trailing={hasPay && <Text variant="subheading">{formatMoney(line.pay, line.currency)}</Text>}
      >
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" numberOfLines={2}>
          {subtitle}
        </Text>
      </WrappingRow>
      <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          {hasPay && (
            <Text variant="small" tone="soft">
              {formatBands(line)}
            </Text>
          )}
          {line.expenses.length > 0 && (
            <Text variant="small" tone="soft">
              Expenses: {formatAmounts(line.expenses)}
            </Text>
          )}
        </View>
        {pill}
      </View>
    </View>
  );
}
