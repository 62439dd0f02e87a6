import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useInk } from '@/hooks/ui/accent';
import { colors } from '@/lib/theme';
import { verdictOn } from './fit-words';

/** A score out of 100, as a ring. */
export function FitScore({ score, size = 48 }: { score: number; size?: number }): ReactElement {
  const color = useInk(verdictOn(score).tone);
  const strokeWidth = Math.max(3, size / 13);
  const centre = size / 2;
  const ring = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const around = 2 * Math.PI * ring.r;
  const fontSize = Math.max(12, Math.round(size / 3));
  return (
    <View
      accessible
      role="img"
      aria-label={`Fit ${score} out of 100`}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.line} />
          {score > 0 && (
            <Circle
              {...ring}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[(around * score) / 100, around]}
            />
          )}
        </Svg>
      </View>
      <Text variant="figure" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.3 }}>
        {score}
      </Text>
    </View>
  );
}
