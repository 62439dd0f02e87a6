import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useAccent } from '@/hooks/ui/accent';

/** The role's colour, fading down from the top of its parent. */
export function Wash(): ReactElement {
  const { fill } = useAccent();
  return (
    <LinearGradient
      colors={[`${fill}30`, `${fill}0d`, `${fill}00`]}
      style={{
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        height: 320,
        maxHeight: '100%',
        pointerEvents: 'none',
      }}
    />
  );
}
