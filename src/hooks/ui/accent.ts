import { createContext, useContext } from 'react';
import { accents, colors, type Accent, type InkTone, type Side } from '@/lib/theme';

export const SideContext = createContext<Side>('talent');

export function useAccent(): Accent {
  return accents[useContext(SideContext)];
}

export function useInk(tone: InkTone): string {
  const accent = useAccent();
  if (tone === 'accent') return accent.text;
  return tone === 'onAccent' ? accent.on : colors[tone];
}
