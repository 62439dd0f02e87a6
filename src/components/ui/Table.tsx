import type { Href } from 'expo-router';
import { type ReactElement, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { useFontScale } from '@/hooks/ui/font-scale';
import { useLayout } from '@/hooks/ui/layout';
import { breakpoints } from '@/lib/theme';
import { PagedList, type PagedRead } from './PagedList';
import { TableHead, TableRow, type Column } from './TableRow';

export type { Column };

interface Props<T> {
  label: string;
  query: PagedRead<T>;
  columns: readonly Column<T>[];
  keyOf: (row: T) => string;
  hrefOf?: (row: T) => Href;
  /** The phone layout of a row. */
  renderCard: (row: T) => ReactElement;
  /** Renders cards at any window width: for a table in a narrow pane. */
  compact?: boolean;
  header?: ReactNode;
  empty?: ReactNode;
}

/** A paged list that renders dense rows on a desktop and cards on a phone. */
export function Table<T>({
  label,
  columns,
  hrefOf,
  renderCard,
  compact,
  empty,
  ...listProps
}: Props<T>): ReactElement {
  const fontScale = useFontScale();
  const hasCards = useLayout().width / fontScale < breakpoints.desktop || compact;
  const tableId = useId();
  const rowIds = (listProps.query.data ?? []).map((_, index) => `${tableId}-${index}`);
  // A windowed list has no element around its rows alone, so the table element references them by id.
  const tableAria = { 'aria-label': label, 'aria-owns': rowIds.join(' ') };

  function renderRow(row: T, index: number): ReactElement {
    if (hasCards) return renderCard(row);
    return (
      <>
        {index === 0 && (
          <View role="table" {...tableAria}>
            <TableHead columns={columns} />
          </View>
        )}
        <TableRow
          id={rowIds[index]}
          columns={columns}
          row={row}
          href={hrefOf?.(row)}
          last={index === rowIds.length - 1}
        />
      </>
    );
  }

  return <PagedList {...listProps} empty={empty} flush={!hasCards} renderItem={renderRow} />;
}
