import type { ImportSummary, PoolInvitation } from '@shoal/core/contract/imports';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { Action } from '@/components/ui/Button';

export function buildImportAction(poolId: string): Action {
  return { label: 'Import people', icon: FileSpreadsheet, href: `/import?pool_id=${poolId}` };
}

export function formatPoolNames({ pools }: PoolInvitation): string {
  return pools.map(({ name }) => name).join(', ');
}

export const IMPORT_STATUS_PILLS = {
  preview: { label: 'Not confirmed', tone: 'warn' },
  running: { label: 'Importing', tone: 'info' },
  done: { label: 'Imported', tone: 'good' },
} as const satisfies Record<ImportSummary['status'], object>;

export function formatAcceptance(invitation: PoolInvitation): string {
  return `You joined ${formatPoolNames(invitation)}.`;
}
