import type { ImportColumn, ImportField, PoolImport } from '../../contract/imports';
import { invalid } from '../../errors';

type Mapping = Pick<PoolImport, 'date_order' | 'ambiguous_date'> & { columns: ImportColumn[] };

export function validateMapping({ columns, date_order, ambiguous_date }: Mapping): void {
  const hasColumn = (field: ImportField): boolean => columns.some((column) => column.field === field);
  if (!hasColumn('email')) throw invalid('Choose the column that holds e-mail addresses.', 'column_fields');
  if (!hasColumn('display_name') && !hasColumn('first_name') && !hasColumn('last_name'))
    throw invalid('Choose the column that holds names.', 'column_fields');
  if (ambiguous_date && !date_order)
    throw invalid(`Say whether dates like ${ambiguous_date} have the day or the month first.`, 'date_order');
}

export function countValidRows(counts: Pick<PoolImport, 'row_count' | 'problem_count'>): number {
  return counts.row_count - counts.problem_count;
}
