import type { PipelineEntry } from '@shoal/core/contract/pipeline';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FitScore } from '@/components/jobs/FitScore';
import { Tap } from '@/components/ui/Tap';
import { MAX_TILE_FONT_SCALE, Text } from '@/components/ui/Text';
import { plural } from '@/lib/format';
import type { InkTone } from '@/lib/theme';

function getCardTags(card: PipelineEntry): { label: string; tone: InkTone }[] {
  const tags = [
    { isShown: card.worked_with_us, label: 'Worked with us', tone: 'good' },
    { isShown: card.withdrawn, label: 'Withdrew', tone: 'warn' },
    { isShown: !card.has_account && card.stage !== 'hired', label: 'Invited, not joined', tone: 'warn' },
    { isShown: card.note_count > 0, label: plural(card.note_count, 'note'), tone: 'info' },
  ] as const;
  return tags.filter(({ isShown }) => isShown);
}

/** The pressable part of a card: name, headline, tags and fit. */
export function CandidateSummary({
  card,
  onPress,
}: {
  card: PipelineEntry;
  onPress?: () => void;
}): ReactElement {
  return (
    <Tap
      aria-haspopup="dialog"
      onPress={onPress}
      className="flex-row items-center gap-2 rounded-xl p-2.5 lg:items-start"
    >
      <View className="flex-1">
        <Text
          variant="strong"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          className="leading-5 lg:text-[15px]"
        >
          {card.talent_name}
        </Text>
        {!!card.headline && (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
            {card.headline}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-x-2">
          {getCardTags(card).map(({ label, tone }) => (
            <Text key={label} variant="caption" tone={tone} className="pt-0.5 font-strong">
              {label}
            </Text>
          ))}
        </View>
      </View>
      <FitScore score={card.fit_score} size={36} />
    </Tap>
  );
}
