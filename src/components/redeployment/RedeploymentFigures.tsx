import { redeploymentRoutes } from '@shoal/core/contract/redeployment';
import type { Reply } from '@shoal/core/contract/route';
import { PLACED_AGAIN_DAYS } from '@shoal/core/rules/redeployment';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/reads';
import { formatCount, formatPercent, formatPersonCount } from '@/lib/format';

export function RedeploymentFigures({
  summary,
}: {
  summary: Reply<typeof redeploymentRoutes.summary>;
}): ReactElement {
  const { rolling_off, finished, placed_again } = summary;
  const periodText = `finished an assignment in the last ${PLACED_AGAIN_DAYS} days`;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Figure
          icon={Hourglass}
          tone="warn"
          label="Rolling off"
          value={formatCount(rolling_off)}
          className="basis-0"
        />
        <Figure
          icon={Repeat}
          tone="good"
          label="Placed again"
          value={finished > 0 ? formatPercent(placed_again / finished) : '–'}
          className="basis-0"
        />
      </View>
      <Text variant="caption">
        {finished > 0
          ? `You placed ${formatCount(placed_again)} of the ${formatPersonCount(finished)} who ${periodText}.`
          : `Nobody has ${periodText}.`}
      </Text>
    </View>
  );
}

/** For the employer's Home. */
export function RedeploymentSection(): ReactElement | null {
  const { data } = useRead(redeploymentRoutes.summary, {});
  if (!data || data.rolling_off + data.finished === 0) return null;
  return (
    <Section title="Redeployment" action={{ label: 'Place people', href: '/redeployment' }}>
      <RedeploymentFigures summary={data} />
    </Section>
  );
}
