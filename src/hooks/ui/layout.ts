import { useWindowDimensions } from 'react-native';
import { breakpoints } from '@/lib/theme';

interface Layout {
  width: number;
  /** True below the `md:` breakpoint. */
  isPhone: boolean;
  /** False when the top bar holds the navigation. */
  hasBottomTabs: boolean;
  /** Room for a list beside its detail. */
  isWide: boolean;
}

/** In a shorter window (a zoomed browser, or a mobile one with its keyboard open), the bars would crowd out the content. */
const MIN_HEIGHT_FOR_BOTTOM_TABS = 440;

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isPhone = width < breakpoints.desktop;
  return {
    width,
    isPhone,
    hasBottomTabs: isPhone && height >= MIN_HEIGHT_FOR_BOTTOM_TABS,
    isWide: width >= breakpoints.wide,
  };
}
