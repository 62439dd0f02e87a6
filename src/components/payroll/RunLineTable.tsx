import type { RunLine } from '@shoal/core/contract/payroll';
import type { LineKind } from '@shoal/core/rules/settlement';
import type { ReactElement, ReactNode } from 'react';
import { PayLineTable } from '@/components/reports/PayLineTable';
import type { PagedRead } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { useLayout } from '@/hooks/ui/layout';

/** The window width from which the table's columns fit beside the list of runs. */
const MIN_WIDTH_BESIDE_LIST = 1200;

const KIND_PILLS: Record<LineKind, ReactNode> = {
  work: null,
  adjustment: <Pill label="Adjustment" tone="warn" />,
  rounding: <Pill label="Rounding" />,
};

interface Props {
  query: PagedRead<RunLine>;
  header: ReactNode;
  empty?: ReactNode;
}

export function RunLineTable({ query, header, empty }: Props): ReactElement {
  const hasLargeText = useHasLargeText();
  const { isWide, width } = useLayout();
  const hasAdjustment = query.data?.some(({ kind }) => kind === 'adjustment');
  return (
    <PayLineTable
      label="Pay run lines"
      query={query}
      getKey={(line) => `${line.assignment_id}:${line.kind}`}
      renderPill={(line) => KIND_PILLS[line.kind]}
      empty={empty}
      compact={hasLargeText || (isWide && width < MIN_WIDTH_BESIDE_LIST)}
      header={
        <>
          {header}
          {hasAdjustment && (
            <Text variant="small">
              An adjustment corrects work that an earlier run paid, after a late entry or a change of rate or
              overtime.
            </Text>
          )}
        </>
      }
    />
  );
}
