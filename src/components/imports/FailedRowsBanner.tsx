import { importRoutes } from '@shoal/core/contract/imports';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useDownload } from '@/hooks/writes';

export function FailedRowsBanner({ id, message }: { id: string; message: string }): ReactElement {
  const downloadFailedRows = useDownload(importRoutes.failedRows);
  return (
    <Banner
      tone="warn"
      message={message}
      action={{ label: 'Download', icon: Download, onPress: () => downloadFailedRows({ id }) }}
    />
  );
}
