import { LIMITS } from '@shoal/core/limits';
import { router, useLocalSearchParams } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { ColumnsStep } from '@/components/imports/ColumnsStep';
import { FileStep } from '@/components/imports/FileStep';
import { ResultStep } from '@/components/imports/ResultStep';
import { ReviewStep } from '@/components/imports/ReviewStep';
import { SCREEN_TITLE } from '@/components/imports/StepScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { isUnavailable } from '@/components/ui/ErrorState';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Screen } from '@/components/ui/Screen';
import { useDefaultPool } from '@/hooks/default-pool';
import { useImport } from '@/hooks/imports';

function ExpiredImport(): ReactElement {
  return (
    <Screen title={SCREEN_TITLE} back="/pools">
      <EmptyState
        icon={FileSpreadsheet}
        title="This import is no longer here"
        message={`A preview is kept for ${LIMITS.importPreviewHours} hours, and a result for ${LIMITS.importResultDays} days.`}
        action={{ label: 'Start again', onPress: () => router.setParams({ import_id: undefined }) }}
      />
    </Screen>
  );
}

function UploadedImport({ id, step }: { id: string; step?: string }): ReactElement {
  const query = useImport(id);
  if (isUnavailable(query.error)) return <ExpiredImport />;
  if (!query.data) return <PendingScreen title={SCREEN_TITLE} back="/pools" query={query} />;
  if (query.data.status !== 'preview') return <ResultStep result={query.data} query={query} />;
  return step === 'review' ? (
    <ReviewStep preview={query.data} query={query} />
  ) : (
    <ColumnsStep preview={query.data} />
  );
}

function NewImport({ poolId }: { poolId?: string }): ReactElement {
  const defaultPool = useDefaultPool(poolId).data?.pool;
  return <FileStep poolId={poolId ?? defaultPool?.id} />;
}

export default function ImportPeople(): ReactElement {
  const { pool_id, import_id, step } = useLocalSearchParams<{
    pool_id?: string;
    import_id?: string;
    step?: string;
  }>();
  return import_id ? <UploadedImport id={import_id} step={step} /> : <NewImport poolId={pool_id} />;
}
