import type { Match } from '@shoal/core/contract/search';
import type { Href } from 'expo-router';
import { type ComponentProps, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FitScore } from '@/components/jobs/FitScore';
import { FitSummary } from '@/components/jobs/FitSummary';
import { STAGE_LOOKS } from '@/components/pipeline/stages';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Pill } from '@/components/ui/Pill';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';

interface Props {
  match: Match;
  href: Href;
  isOpen: boolean;
  /** False for a search without criteria, where the score carries no information. */
  showFit: boolean;
  checkbox: Pick<ComponentProps<typeof Checkbox>, 'value' | 'onChange'>;
}

/** Memoized, because the card's `href` changes with every search filter. */
const MatchSummary = memo(function MatchSummary({
  match,
  showFit,
}: Pick<Props, 'match' | 'showFit'>): ReactElement {
  const statusPills = (
    <>
      {match.worked_with_us && <Pill tone="accent" label="Worked with us" />}
      {match.invited && <Pill tone="info" label="Invited" />}
      {match.stage && <Pill {...STAGE_LOOKS[match.stage]} />}
    </>
  );
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={1}>
            {match.display_name}
          </Text>
          <Text variant="small" numberOfLines={1}>
            {[match.city, match.headline].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {showFit && <FitScore score={match.fit.score} size={44} />}
      </View>
      {showFit ? (
        <FitSummary fit={match.fit}>{statusPills}</FitSummary>
      ) : (
        <View className="flex-row flex-wrap gap-1.5">
          {match.top_skills.map((name) => (
            <Pill key={name} label={name} />
          ))}
          {statusPills}
        </View>
      )}
    </>
  );
});

export function MatchCard({ match, href, isOpen, showFit, checkbox }: Props): ReactElement {
  return (
    <Card selected={isOpen} className="flex-row items-start gap-0 p-0">
      <View className="py-3 pl-1">
        <Checkbox hideLabel label={`Select ${match.display_name}`} {...checkbox} disabled={!!match.stage} />
      </View>
      <Tap href={href} aria-current={isOpen} className="flex-1 gap-2 rounded-2xl py-3 pl-1 pr-3">
        <MatchSummary match={match} showFit={showFit} />
      </Tap>
    </Card>
  );
}
