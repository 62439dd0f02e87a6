import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FitScore } from '@/components/jobs/FitScore';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { endDrag, createRegionRef, pointerPosition, useDrag } from './drag';

// Offset below the cursor or finger, so that the drop target stays visible.
const PREVIEW_STYLE = { position: 'absolute', left: -96, top: 8, width: 192, pointerEvents: 'none' } as const;

function DragPreview(): ReactElement | null {
  const cards = useDrag(({ draggedCards }) => draggedCards);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = pointerPosition.get();
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: '2deg' }] };
  });
  const [firstCard] = cards;
  if (!firstCard) return null;
  return (
    <Animated.View aria-hidden style={[PREVIEW_STYLE, positionStyle]}>
      <View
        className="flex-row items-center gap-2 rounded-xl border border-accent bg-raised p-2.5"
        style={{ boxShadow: '0 12px 32px #000' }}
      >
        <FitScore score={firstCard.fit_score} size={34} />
        <Text variant="label" tone="ink" numberOfLines={2} className="flex-1">
          {firstCard.talent_name}
        </Text>
        {cards.length > 1 && <Badge count={cards.length} />}
      </View>
    </Animated.View>
  );
}

/** The gesture root is here and not at the app's root, so that only the board's bundle includes the library. */
export function DragLayer({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => endDrag, []);
  return (
    <GestureHandlerRootView>
      <View ref={createRegionRef('board')} collapsable={false} className="flex-1 overflow-hidden">
        {children}
        <DragPreview />
      </View>
    </GestureHandlerRootView>
  );
}
