import { useId, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAccent } from '@/hooks/ui/accent';
import { formatCount } from '@/lib/format';
import { scrolling } from './scrolling';
import { Text } from './Text';

interface Props {
  label: string;
  bars: readonly { label: string; value: number }[];
  format?: (value: number) => string;
  /** For long labels, such as names. */
  horizontal?: boolean;
}

const TALLEST = 128;

function Bar({ share, horizontal }: { share: number; horizontal?: boolean }): ReactElement {
  const [from, to] = useAccent().gradient;
  const id = useId();
  const height = horizontal ? 8 : Math.max(share * TALLEST, 2);
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="1" x2={horizontal ? 1 : 0} y2={horizontal ? 1 : 0}>
          <Stop offset="0" stopColor={from} />
          <Stop offset="1" stopColor={to} />
        </LinearGradient>
      </Defs>
      <Rect
        width={horizontal ? `${share * 100}%` : '100%'}
        height={height}
        rx={4}
        fill={`url(#${id})`}
        opacity={share > 0 ? 1 : 0.3}
      />
    </Svg>
  );
}

export function BarChart({ label, bars, format = formatCount, horizontal }: Props): ReactElement {
  const largest = Math.max(0, ...bars.map((bar) => bar.value)) || 1;
  const drawn = bars.map((bar) => ({
    name: bar.label,
    text: format(bar.value),
    share: Math.max(0, bar.value) / largest,
  }));
  if (horizontal) {
    return (
      <View role="list" aria-label={label} className="gap-3">
        {drawn.map(({ name, text, share }, index) => (
          <View key={index} accessible role="listitem" className="gap-1">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="small" tone="soft" numberOfLines={1} className="shrink">
                {name}
              </Text>
              <Text variant="label" tone="ink">
                {text}
              </Text>
            </View>
            <View className="rounded bg-white/5">
              <Bar share={share} horizontal />
            </View>
          </View>
        ))}
      </View>
    );
  }
  return (
    <ScrollView {...scrolling} horizontal className="grow-0" contentContainerClassName="grow">
      <View role="list" aria-label={label} className="grow flex-row items-end justify-around gap-1">
        {drawn.map(({ name, text, share }, index) => (
          <View key={index} accessible role="listitem" className="items-center gap-1.5 px-1">
            <Text variant="caption" tone="soft">
              {text}
            </Text>
            <View className="w-7 md:w-10">
              <Bar share={share} />
            </View>
            <Text variant="caption">{name}</Text>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
