import { Navigator } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

/** Provides focus and leave guards to a `Navigator`'s screens. It must be a direct child, so that both render together. */
export function NavigatorContent({ children }: { children: ReactNode }): ReactElement {
  const { NavigationContent } = Navigator.useContext();
  return <NavigationContent>{children}</NavigationContent>;
}
