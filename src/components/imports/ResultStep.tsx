import type { PoolImport } from '@shoal/core/contract/imports';
import { LIMITS } from '@shoal/core/limits';
import { countValidRows } from '@shoal/core/rules/imports/confirmation';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import type { Read } from '@/components/ui/Loadable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount, plural } from '@/lib/format';
import { FailedRowsBanner } from './FailedRowsBanner';
import { PreviewTable } from './PreviewTable';
import { StepScreen } from './StepScreen';

function ImportProgress({ result }: { result: PoolImport }): ReactElement {
  const isDone = result.status === 'done';
  const processedCount = result.added_count + result.existing_count;
  const validCount = countValidRows(result);
  return (
    <Card className="gap-3">
      <Text variant="subheading">
        {isDone
          ? 'Import finished'
          : `Importing: ${formatCount(processedCount)} of ${formatCount(validCount)}`}
      </Text>
      <ProgressBar
        label="Rows imported"
        value={processedCount}
        max={validCount}
        tone={isDone ? 'good' : 'accent'}
      />
      <Text variant="small">
        {isDone
          ? `You can search these people now, and hire each one once they accept their invitation. Up to ${formatCount(result.daily_invitation_limit)} invitations go out a day.`
          : 'You can leave this page. The import carries on.'}
      </Text>
    </Card>
  );
}

export function ResultStep({ result, query }: { result: PoolImport; query: Read<PoolImport> }): ReactElement {
  const { id, pool_id, problem_count } = result;
  const isDone = result.status === 'done';
  const cache = useQueryClient();
  // The screens below this one stay mounted, and the job changed their data without a write from this device.
  useEffect(() => {
    if (isDone) void cache.invalidateQueries();
  }, [cache, isDone]);

  return (
    <StepScreen
      poolId={pool_id}
      fileName={result.file_name}
      body="list"
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            label="Search by skill"
            disabled={!isDone}
            onPress={() => router.dismissTo(`/talent?pool_id=${pool_id}`)}
            className="grow px-3 md:px-5"
          />
          <Button
            label="Write a job"
            onPress={() => router.replace(`/edit-job?pool=${pool_id}`)}
            className="grow px-3 md:px-5"
          />
        </View>
      }
    >
      <PreviewTable
        query={{ ...query, data: result.problem_rows }}
        header={
          <>
            <ImportProgress result={result} />
            <View className="flex-row flex-wrap gap-2">
              <Figure icon={UserPlus} tone="good" label="Added" value={formatCount(result.added_count)} />
              <Figure
                icon={UserCheck}
                tone="info"
                label="Already listed"
                value={formatCount(result.existing_count)}
              />
              <Figure
                icon={CircleAlert}
                tone={problem_count > 0 ? 'warn' : 'neutral'}
                label="Left out"
                value={formatCount(problem_count)}
              />
            </View>
            {isDone && problem_count > 0 && (
              <FailedRowsBanner
                id={id}
                message={`${plural(problem_count, 'row')} to correct and import again, kept for ${LIMITS.importResultDays} days.`}
              />
            )}
          </>
        }
      />
    </StepScreen>
  );
}
