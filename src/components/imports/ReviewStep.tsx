import { importRoutes, type PoolImport } from '@shoal/core/contract/imports';
import { countValidRows } from '@shoal/core/rules/imports/confirmation';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Read } from '@/components/ui/Loadable';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useCacheImport } from '@/hooks/imports';
import { useAndroidBack } from '@/hooks/ui/android-back';
import { useWrite } from '@/hooks/writes';
import { formatCount, formatPersonCount, plural } from '@/lib/format';
import { FailedRowsBanner } from './FailedRowsBanner';
import { PreviewTable } from './PreviewTable';
import { StepHeading, StepScreen } from './StepScreen';

const goToColumnsStep = (): void => router.setParams({ step: undefined });

export function ReviewStep({
  preview,
  query,
}: {
  preview: PoolImport;
  query: Read<PoolImport>;
}): ReactElement {
  useAndroidBack(goToColumnsStep);
  const { id, row_count, problem_count } = preview;
  const confirmImport = useWrite(importRoutes.confirm, { refresh: [] });
  const cacheImport = useCacheImport();
  const [filter, setFilter] = useState<'rows' | 'problem_rows'>('rows');
  const rows = preview[filter];
  const totalCount = filter === 'rows' ? row_count : problem_count;
  const validCount = countValidRows(preview);

  return (
    <StepScreen
      poolId={preview.pool_id}
      fileName={preview.file_name}
      body="list"
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button variant="secondary" label="Previous" onPress={goToColumnsStep} className="grow" />
          <Button
            label={`Import ${formatPersonCount(validCount)}`}
            disabled={validCount === 0}
            onPress={() => confirmImport({ id }).then(cacheImport)}
            className="grow"
          />
        </View>
      }
    >
      <PreviewTable
        query={{ ...query, data: rows }}
        header={
          <>
            <StepHeading step="review" />
            <Text tone="soft">{`Each new person gets one invitation by e-mail, and can decline. Your company sends up to ${formatCount(preview.daily_invitation_limit)} a day.`}</Text>
            {problem_count > 0 && (
              <>
                <FailedRowsBanner
                  id={id}
                  message={`${plural(problem_count, 'row')} with a problem will be left out.`}
                />
                <Segments
                  label="Rows to show"
                  options={[
                    { value: 'rows', label: 'All rows' },
                    { value: 'problem_rows', label: 'Problems', count: problem_count },
                  ]}
                  value={filter}
                  onChange={setFilter}
                />
              </>
            )}
            {rows.length < totalCount && (
              <Text variant="small">{`These are the first ${rows.length} of ${formatCount(totalCount)}. Every row was checked.`}</Text>
            )}
          </>
        }
      />
    </StepScreen>
  );
}
