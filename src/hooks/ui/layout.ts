import { useWindowDimensions } from 'react-native';
import { breakpoints } from '@/lib/theme';

interface Layout {
  width: number;
  /** Bottom tabs and sheets. */
  isPhone: boolean;
  /** Room for a list beside its detail. */
  isWide: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { width, isPhone: width < breakpoints.desktop, isWide: width >= breakpoints.wide };
}
