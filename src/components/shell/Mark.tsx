import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { accents, colors } from '@/lib/theme';

const fish =
  'M12 0C8-6.2-1-6.4-6.5-1.3L-12-4.8-10.3 0-12 4.8-6.5 1.3C-1 6.4 8 6.2 12 0ZM7.7-.8a1.1 1.1 0 1 0-2.2 0 1.1 1.1 0 1 0 2.2 0Z';
const places = ['translate(44 32) scale(1.1)', 'translate(24 20)', 'translate(24 44)'];

/** Three fish that rise together. */
export function Mark({ size = 32 }: { size?: number }): ReactElement {
  const water = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Defs>
        <LinearGradient id={water} x1="0" y1="1" x2="1" y2="0">
          <Stop offset="0.1" stopColor={accents.talent.gradient[0]} />
          <Stop offset="0.7" stopColor={colors.coral} />
          <Stop offset="1" stopColor={accents.staff.text} />
        </LinearGradient>
      </Defs>
      <Rect width="64" height="64" rx="18" fill={`url(#${water})`} />
      {places.map((place) => (
        <Path key={place} d={fish} fill="#fff" fillRule="evenodd" transform={`rotate(-20 32 32) ${place}`} />
      ))}
    </Svg>
  );
}
