import type { PreviewRow } from '@shoal/core/contract/imports';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import type { PagedRead } from '@/components/ui/PagedList';
import { type Column, Table } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { useLayout } from '@/hooks/ui/layout';
import { cn } from '@/lib/cn';
import { formatDate, formatHours } from '@/lib/format';
import { SkillPills } from './SkillPills';

function formatAvailability({ available_from, hours_per_week, remote_ok }: PreviewRow): string {
  const parts = [
    available_from && formatDate(available_from),
    hours_per_week !== null && `${formatHours(hours_per_week)} a week`,
    remote_ok && 'Remote',
  ];
  return parts.filter(Boolean).join(' · ');
}

function PersonName({ row }: { row: PreviewRow }): ReactElement {
  return (
    <View className="shrink">
      <Text variant="strong">{row.display_name || 'No name'}</Text>
      {!!row.headline && <Text variant="caption">{row.headline}</Text>}
    </View>
  );
}

function RowStatus({ problem }: Pick<PreviewRow, 'problem'>): ReactElement {
  return (
    <Fact icon={problem ? CircleAlert : CircleCheck} tone={problem ? 'bad' : 'good'}>
      {problem ?? 'Ready'}
    </Fact>
  );
}

function RowCard({ row }: { row: PreviewRow }): ReactElement {
  const availability = formatAvailability(row);
  return (
    <Card className={cn('gap-1.5 py-3', row.problem && 'border-bad/30')}>
      <View className="flex-row items-center justify-between gap-2">
        <PersonName row={row} />
        <Text variant="caption" className="shrink-0">{`Line ${row.line}`}</Text>
      </View>
      {!!row.email && <Text variant="small">{row.email}</Text>}
      <View className="flex-row flex-wrap gap-x-4">
        {!!row.city && <Fact icon={MapPin}>{row.city}</Fact>}
        {!!availability && <Fact icon={CalendarCheck}>{availability}</Fact>}
      </View>
      {row.skills.length > 0 && <SkillPills skills={row.skills} />}
      {!!row.problem && <RowStatus problem={row.problem} />}
    </Card>
  );
}

const COLUMNS: Column<PreviewRow>[] = [
  { title: 'Line', width: 44, cell: ({ line }) => <Text variant="small">{line}</Text> },
  { title: 'Name', flex: 3, cell: (row) => <PersonName row={row} /> },
  { title: 'E-mail', flex: 4, cell: ({ email }) => email },
  { title: 'City', flex: 2, cell: ({ city }) => city },
  { title: 'Skills', flex: 5, cell: ({ skills }) => <SkillPills skills={skills} /> },
  { title: 'Available', flex: 2, cell: formatAvailability },
  { title: 'Check', flex: 4, cell: ({ problem }) => <RowStatus problem={problem} /> },
];

export function PreviewTable(props: { query: PagedRead<PreviewRow>; header: ReactNode }): ReactElement {
  const { isWide } = useLayout();
  const hasLargeText = useHasLargeText();
  return (
    <Table
      {...props}
      compact={!isWide || hasLargeText}
      label="Rows of the file"
      columns={COLUMNS}
      keyOf={({ line }) => String(line)}
      renderCard={(row) => <RowCard row={row} />}
    />
  );
}
