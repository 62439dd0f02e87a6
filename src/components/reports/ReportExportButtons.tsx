import { type ReportFilter, reportRoutes } from '@shoal/core/contract/reports';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useDownload } from '@/hooks/writes';

export function ReportExportButtons({ filter }: { filter: ReportFilter }): ReactElement {
  const downloadEntries = useDownload(reportRoutes.entriesCsv);
  const downloadTotals = useDownload(reportRoutes.linesCsv);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label="Entries CSV"
        aria-label="Export entries CSV"
        icon={Download}
        className="grow px-3 md:px-5"
        onPress={() => downloadEntries(filter)}
      />
      <Button
        label="Totals CSV"
        aria-label="Export totals CSV"
        icon={Download}
        className="grow px-3 md:px-5"
        onPress={() => downloadTotals(filter)}
      />
    </View>
  );
}
