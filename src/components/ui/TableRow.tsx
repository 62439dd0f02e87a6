import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { cn } from '@/lib/cn';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Column<T> {
  title: string;
  /** Plain text is styled for you. */
  cell: (row: T) => ReactNode;
  /** Its share of the free width; 1 unless given. */
  flex?: number;
  width?: number;
  align?: 'right';
  /** Holds a checkbox, buttons or a menu, so its title is only read aloud. Give it a `width`. */
  control?: boolean;
}

interface Props<T> {
  columns: readonly Column<T>[];
  row: T;
  href?: Href;
  last?: boolean;
}

function cellStyle<T>({ width, flex = 1, align }: Column<T>): ViewStyle {
  return { ...(width ? { width } : { flex }), alignItems: align ? 'flex-end' : 'stretch' };
}

/** The first column that is no control names the row, and carries its link. */
function leadOf<T>(columns: readonly Column<T>[]): number {
  return columns.findIndex((column) => !column.control);
}

function Cell<T>({ column, columns, row, href }: Props<T> & { column: Column<T> }): ReactNode {
  const leads = column === columns[leadOf(columns)];
  const value = column.cell(row);
  const content =
    typeof value === 'string' || typeof value === 'number' ? (
      <Text
        variant={leads ? 'strong' : 'small'}
        tone={leads ? 'ink' : 'soft'}
        className={cn(column.align && 'text-right')}
      >
        {value}
      </Text>
    ) : (
      value
    );
  return leads && href ? (
    <Tap href={href} className="min-h-11 justify-center rounded-lg hover:opacity-80 md:min-h-9">
      {content}
    </Tap>
  ) : (
    content
  );
}

export function TableHead<T>({ columns }: Pick<Props<T>, 'columns'>): ReactElement {
  return (
    <View
      role="row"
      className="min-h-10 flex-row items-center gap-4 rounded-t-2xl border border-line bg-field px-4"
    >
      {columns.map((column) => (
        <View key={column.title} role="columnheader" style={cellStyle(column)}>
          <Text
            variant="overline"
            numberOfLines={1}
            className={cn('tracking-[0.6px]', column.control && 'opacity-0')}
          >
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TableRow<T>({ id, ...props }: Props<T> & { id?: string }): ReactElement {
  return (
    <View
      id={id}
      role="row"
      className={cn(
        'min-h-11 flex-row items-center gap-4 border-x border-b border-line bg-card px-4 py-1 web:hover:bg-field',
        props.last && 'rounded-b-2xl',
      )}
    >
      {props.columns.map((column) => (
        <View key={column.title} role="cell" style={cellStyle(column)}>
          <Cell {...props} column={column} />
        </View>
      ))}
    </View>
  );
}
