import { importRoutes } from '@shoal/core/contract/imports';
import { invalid } from '@shoal/core/errors';
import { LIMITS, MB } from '@shoal/core/limits';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { PoolBox } from '@/components/pools/PoolField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFileUpload } from '@/hooks/files';
import { useCacheImport } from '@/hooks/imports';
import { useDownload } from '@/hooks/writes';
import { formatCount } from '@/lib/format';
import { pickDocument } from '@/services/pickers';
import { EncodingQuestion } from './EncodingQuestion';
import { RecentImports } from './RecentImports';
import { StepHeading, StepScreen } from './StepScreen';

// Android reports a CSV as text/comma-separated-values, and Windows as application/vnd.ms-excel.
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export function FileStep({ poolId }: { poolId: string | undefined }): ReactElement {
  const cacheImport = useCacheImport();
  const downloadTemplate = useDownload(importRoutes.template);
  const { pickAndUpload, retryUpload, progress, errorMessage, errorFields } = useFileUpload(
    importRoutes.create,
    { id: poolId ?? '' },
    {
      pickFile() {
        if (!poolId) throw invalid('Choose a pool first.');
        return pickDocument(SPREADSHEET_MIME_TYPES, LIMITS.importBytes);
      },
      onUploaded(preview) {
        cacheImport(preview);
        router.setParams({ import_id: preview.id, step: undefined });
      },
    },
  );

  return (
    <StepScreen
      poolId={poolId}
      footer={<Button label="Choose a file" icon={Upload} onPress={pickAndUpload} />}
    >
      <StepHeading step="file" />
      <PoolBox label="Import into" value={poolId} onChange={(pool_id) => router.setParams({ pool_id })} />
      {poolId && errorFields?.encoding ? (
        <EncodingQuestion onChoose={(encoding) => retryUpload({ id: poolId, encoding })} />
      ) : (
        !!errorMessage && <Banner tone="bad" message={errorMessage} />
      )}
      <Card className="items-center gap-3 border-accent/30 bg-accent/5 py-8">
        <IconTile icon={FileSpreadsheet} size={56} />
        <Text variant="subheading">A CSV or Excel file</Text>
        <Text tone="muted" className="max-w-md text-center">
          Each person needs an e-mail address and a name. City, skills and availability make them easier to
          find. Nobody is added or mailed until you confirm.
        </Text>
        {progress === null ? (
          <>
            <Text variant="caption">{`Up to ${formatCount(LIMITS.importRows)} people and ${LIMITS.importBytes / MB} MB`}</Text>
            <Button
              variant="secondary"
              small
              icon={Download}
              label="Download a template"
              onPress={() => downloadTemplate({})}
            />
          </>
        ) : (
          <>
            <ProgressBar label="Upload" value={progress} max={1} className="w-full max-w-xs" />
            <Text variant="small">{progress < 1 ? 'Uploading…' : 'Reading the file…'}</Text>
          </>
        )}
      </Card>
      {!!poolId && <RecentImports poolId={poolId} />}
    </StepScreen>
  );
}
