import type { NamedPayLine } from '@shoal/core/contract/reports';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { PagedRead } from '@/components/ui/PagedList';
import { type Column, Table } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { formatHours, formatMoney } from '@/lib/format';
import { formatAmounts, isNonZero } from '@/lib/pay-format';
import { PayLineSummary } from './PayLineSummary';

interface Props<Line> {
  label: string;
  query: PagedRead<Line>;
  getKey: (line: Line) => string;
  renderPill: (line: Line) => ReactNode;
  header: ReactNode;
  empty: ReactNode;
  compact?: boolean;
}

const EMPTY_CELL = '–';

/** One text line per rate, aligned across the hours and rate columns. */
function formatHoursCell(line: NamedPayLine, field: 'regular_hours' | 'overtime_hours'): string {
  return line.bands
    .map((band) => (isNonZero(band[field]) ? formatHours(band[field]) : EMPTY_CELL))
    .join('\n');
}

const FIGURE_COLUMNS: Column<NamedPayLine>[] = [
  { title: 'Regular', align: 'right', cell: (line) => formatHoursCell(line, 'regular_hours') },
  { title: 'Overtime', align: 'right', cell: (line) => formatHoursCell(line, 'overtime_hours') },
  {
    title: 'Rate',
    align: 'right',
    cell: (line) => line.bands.map((band) => formatMoney(band.hourly_rate, line.currency)).join('\n'),
  },
  {
    title: 'Pay',
    align: 'right',
    cell: (line) => (
      <Text variant="label" tone="ink">
        {formatMoney(line.pay, line.currency)}
      </Text>
    ),
  },
  { title: 'Expenses', align: 'right', cell: (line) => formatAmounts(line.expenses) || EMPTY_CELL },
];

const getAssignmentHref = (line: NamedPayLine): string => `/assignments/${line.assignment_id}`;

/** The paged table of a report or a pay run. */
export function PayLineTable<Line extends NamedPayLine>({
  getKey,
  renderPill,
  ...table
}: Props<Line>): ReactElement {
  const personColumn: Column<Line> = {
    title: 'Person',
    flex: 3,
    cell: (line) => (
      <View className="flex-row items-center gap-2 py-1">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {line.talent_name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {line.job_title}
          </Text>
        </View>
        {renderPill(line)}
      </View>
    ),
  };
  return (
    <Table
      {...table}
      columns={[personColumn, ...FIGURE_COLUMNS]}
      keyOf={getKey}
      hrefOf={getAssignmentHref}
      renderCard={(line) => (
        <Card href={getAssignmentHref(line)} className="py-3">
          <PayLineSummary
            line={line}
            title={line.talent_name}
            subtitle={line.job_title}
            pill={renderPill(line)}
          />
        </Card>
      )}
    />
  );
}
