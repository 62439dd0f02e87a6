import type { Funnel } from '@shoal/core/contract/jobs';
import { STAGES } from '@shoal/core/rules/stages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STAGE_LOOKS } from '@/components/pipeline/stages';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import { tints } from '@/lib/theme';

/** The people who are still in play for a job, by stage. */
export function FunnelBar({ funnel }: { funnel: Funnel }): ReactElement {
  const stages = STAGES.filter((stage) => stage !== 'rejected' && funnel[stage] > 0);
  return (
    <View className="gap-2">
      <View
        className={cn(
          'h-1.5 flex-row gap-0.5 overflow-hidden rounded-full',
          stages.length === 0 && 'bg-raised',
        )}
      >
        {stages.map((stage) => (
          <View
            key={stage}
            className={cn('min-w-1.5', tints[STAGE_LOOKS[stage].tone].solid)}
            style={{ flex: funnel[stage] }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {stages.length === 0 && <Text variant="caption">No candidates yet</Text>}
        {stages.map((stage) => (
          <View key={stage} className="flex-row items-center gap-1.5">
            <View className={cn('h-2 w-2 rounded-full', tints[STAGE_LOOKS[stage].tone].solid)} />
            <Text variant="caption" tone="soft">{`${formatCount(funnel[stage])} ${stage}`}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
