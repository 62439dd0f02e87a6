import { importRoutes } from '@shoal/core/contract/imports';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useRead } from '@/hooks/reads';
import { plural } from '@/lib/format';
import { IMPORT_STATUS_PILLS } from './labels';

const POLL_INTERVAL_MS = 15_000;

export function RecentImports({ poolId }: { poolId: string }): ReactElement | null {
  const { data } = useRead(
    importRoutes.list,
    { id: poolId, limit: 5 },
    { refetchInterval: POLL_INTERVAL_MS },
  );
  if (!data?.items.length) return null;
  return (
    <Section title="Recent imports">
      <Card className="gap-0 p-2">
        {data.items.map(({ id, file_name, status, row_count, problem_count }) => (
          <Row
            key={id}
            href={`/import?pool_id=${poolId}&import_id=${id}`}
            title={file_name}
            subtitle={`${plural(row_count, 'row')} · ${plural(problem_count, 'problem')}`}
            leading={<IconTile icon={FileSpreadsheet} />}
            trailing={<Pill {...IMPORT_STATUS_PILLS[status]} />}
          />
        ))}
      </Card>
    </Section>
  );
}
