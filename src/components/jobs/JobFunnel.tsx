import type { Funnel, JobDetail } from '@shoal/core/contract/jobs';
import { STAGES } from '@shoal/core/rules/stages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STAGE_LOOKS } from '@/components/pipeline/stages';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tap } from '@/components/ui/Tap';
import { MAX_TILE_FONT_SCALE, Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import { tints } from '@/lib/theme';
import { formatFilledOpenings } from './labels';

/** The entry count of each stage, linked to that column of the board. */
export function JobFunnel({ job, funnel }: { job: JobDetail; funnel: Funnel }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card aria-label="Candidates" className="p-2">
      <View className="flex-row flex-wrap">
        {STAGES.map((stage) => {
          const { label, tone, icon } = STAGE_LOOKS[stage];
          return (
            <Tap
              key={stage}
              href={`/board/${job.id}?stage=${stage}`}
              className={cn(
                'rounded-xl p-2 hover:bg-white/5',
                hasLargeText ? 'w-1/2 md:w-1/3' : 'w-1/3 md:w-1/6',
              )}
            >
              <View className="flex-row items-center gap-2">
                <Icon icon={icon} size={16} tone={tints[tone].ink} />
                <Text variant="figure" tone={funnel[stage] > 0 ? 'ink' : 'muted'}>
                  {formatCount(funnel[stage])}
                </Text>
              </View>
              <Text variant="small" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
      <View className="mx-2 min-h-11 flex-row flex-wrap items-center gap-x-3 border-t border-line pt-2">
        <Text variant="label" className="shrink py-2">
          {formatFilledOpenings(job)}
        </Text>
        <ProgressBar
          label="Openings filled"
          tone="good"
          value={job.filled}
          max={job.openings}
          className="min-w-12 flex-1"
        />
        {job.filled > 0 && (
          <Button
            small
            variant="ghost"
            label="See assignments"
            href={`/assignments?job_id=${job.id}`}
            className="-mx-3"
          />
        )}
      </View>
    </Card>
  );
}
