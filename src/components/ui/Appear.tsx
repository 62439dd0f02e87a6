import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewStyle } from 'react-native';

interface Props {
  x?: number;
  y?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Slides its children in from an offset, unless the reader has asked for less motion. */
export function Appear({ x = 0, y = 0, style, children }: Props): ReactElement {
  const [offset] = useState(() => new Animated.ValueXY({ x, y }));
  useEffect(() => {
    async function slide(): Promise<void> {
      const still = await AccessibilityInfo.isReduceMotionEnabled();
      Animated.timing(offset, {
        toValue: { x: 0, y: 0 },
        duration: still ? 0 : 180,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    }
    void slide();
    return () => offset.stopAnimation();
  }, [offset]);
  return (
    <Animated.View style={[style, { transform: offset.getTranslateTransform() }]}>{children}</Animated.View>
  );
}
