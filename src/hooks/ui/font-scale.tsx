import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.3;

const FontScaleContext = createContext(1);

/** Subscribes to the window dimensions once, so that a resize does not render every `Text` again. */
export function FontScaleProvider({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Android reports a 32-bit float, so its 1.3 setting arrives as 1.2999999523.
  const roundedFontScale = Math.round(fontScale * 100) / 100;
  return <FontScaleContext value={roundedFontScale}>{children}</FontScaleContext>;
}

/** The text size multiplier from the phone's settings. It is always 1 on the web, where zoom scales the whole layout. */
export function useFontScale(): number {
  return use(FontScaleContext);
}

/** True when text is so large that a layout should omit decorative icons and use a single column. */
export function useHasLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}
