import { useRef } from 'react';
import { Platform, type ViewProps } from 'react-native';
import { useLayers } from '@/stores/layers';

/** The width of a screen's left padding, which contains no controls. */
const EDGE_WIDTH_PX = 16;
const MIN_SWIPE_DISTANCE_PX = 80;

/** View props that call `onSwipe` for iOS's back gesture, which the system provides only inside a native stack. */
export function useEdgeSwipe(
  onSwipe: (() => void) | undefined,
): Pick<ViewProps, 'onTouchStart' | 'onTouchEnd'> {
  const touchStart = useRef({ x: Infinity, y: 0 });
  if (Platform.OS !== 'ios' || !onSwipe) return {};
  return {
    onTouchStart({ nativeEvent: { pageX, pageY } }) {
      touchStart.current = { x: pageX, y: pageY };
    },
    onTouchEnd({ nativeEvent: { pageX, pageY } }) {
      const { x, y } = touchStart.current;
      const isRightSwipe = pageX - x > Math.max(MIN_SWIPE_DISTANCE_PX, 2 * Math.abs(pageY - y));
      // Touch events also bubble from a sheet to the screen that renders it.
      const hasOpenOverlay = useLayers.getState().ids.length > 0;
      if (x <= EDGE_WIDTH_PX && isRightSwipe && !hasOpenOverlay) onSwipe();
    },
  };
}
