import type { Href } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/layout';
import { PagedList, type PagedRead } from './PagedList';
import { TableCard, TableHead, TableRow, type Column } from './TableRow';

export type { Column };

type Props<T> = {
  label: string;
  columns: readonly Column<T>[];
  keyOf: (row: T) => string;
  hrefOf?: (row: T) => Href;
  /** A phone's card, where the one made from the columns will not do. */
  renderCard?: (row: T) => ReactElement;
  /** Renders cards at any window width: for a table in a narrow pane. */
  compact?: boolean;
  empty?: ReactNode;
} & ({ rows: readonly T[] } | { query: PagedRead<T>; header?: ReactNode });

/** Dense rows on a desktop and cards on a phone. Given a `query`, it scrolls and pages by itself. */
export function Table<T>(props: Props<T>): ReactNode {
  const { label, columns, keyOf, hrefOf, renderCard, compact, empty } = props;
  const hasCards = useLayout().isPhone || compact;
  const rows = 'rows' in props ? props.rows : (props.query.data ?? []);
  const frame = hasCards ? { className: 'gap-2' } : ({ role: 'table', 'aria-label': label } as const);

  function draw(row: T, index: number): ReactElement {
    const line = { columns, row, href: hrefOf?.(row) };
    if (hasCards) return renderCard?.(row) ?? <TableCard {...line} />;
    return (
      <>
        {index === 0 && <TableHead columns={columns} />}
        <TableRow {...line} last={index === rows.length - 1} />
      </>
    );
  }

  if ('query' in props) {
    // A windowed list has no element around its rows alone, so each row brings the table that ARIA asks for.
    return (
      <PagedList
        query={props.query}
        header={props.header}
        keyOf={keyOf}
        empty={empty}
        flush={!hasCards}
        renderItem={(row, index) => <View {...frame}>{draw(row, index)}</View>}
      />
    );
  }
  if (rows.length === 0) return empty;
  return (
    <View {...frame}>
      {rows.map((row, index) => (
        <Fragment key={keyOf(row)}>{draw(row, index)}</Fragment>
      ))}
    </View>
  );
}
