import { createContext, type ReactElement, type RefObject, use, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { scrolling } from './scrolling';

const BOTTOM_MARGIN = 12;

const ScrollViewContext = createContext<RefObject<ScrollView | null>>({ current: null });

/** A `ScrollView` whose descendants can call `useScrollIntoView` and `useScrollToTopOnChange`. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollViewContext value={scrollViewRef}>
      <ScrollView ref={scrollViewRef} {...scrolling} {...props} />
    </ScrollViewContext>
  );
}

export function useScrollToTopOnChange(value: unknown): void {
  const scrollViewRef = use(ScrollViewContext);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollViewRef, value]);
}

/** Returns a function that scrolls `view` up when the keyboard or a pinned footer hides its bottom edge. */
export function useScrollIntoView(): (view: View | null) => void {
  const scrollViewRef = use(ScrollViewContext);
  return (view) => {
    const viewport = scrollViewRef.current?.getNativeScrollRef();
    if (!view || !viewport) return;
    const hiddenHeight =
      view.getBoundingClientRect().bottom + BOTTOM_MARGIN - viewport.getBoundingClientRect().bottom;
    if (hiddenHeight > 0)
      scrollViewRef.current?.scrollTo({ y: viewport.scrollTop + hiddenHeight, animated: false });
  };
}
