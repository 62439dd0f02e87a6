import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useFontScale } from '@/hooks/ui/font-scale';
import { cn } from '@/lib/cn';
import type { InkTone } from '@/lib/theme';

const variants = {
  display: 'font-display text-[32px] leading-[40px] text-ink',
  title: 'font-display text-2xl text-ink',
  heading: 'font-heading text-xl text-ink',
  subheading: 'font-heading text-[17px] leading-6 text-ink',
  figure: 'font-display text-2xl text-ink',
  body: 'font-body text-base text-ink',
  strong: 'font-strong text-base text-ink',
  small: 'font-body text-sm text-muted',
  label: 'font-strong text-sm text-soft',
  caption: 'font-body text-xs text-muted',
  overline: 'font-heading text-xs uppercase tracking-[1.4px] text-muted',
};

const tones: Record<InkTone, string> = {
  ink: 'text-ink',
  soft: 'text-soft',
  muted: 'text-muted',
  accent: 'text-accent-text',
  onAccent: 'text-accent-on',
  good: 'text-good',
  warn: 'text-warn',
  bad: 'text-bad',
  info: 'text-info',
  coral: 'text-coral',
};

type Variant = keyof typeof variants;

const levels: Partial<Record<Variant, number>> = { display: 1, title: 1, heading: 2 };

/** Large type scales less than body text, as it does in the system apps of iOS and Android. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  display: 1.3,
  title: 1.4,
  figure: 1.5,
  heading: 1.6,
  subheading: 1.8,
};

/** The `maxFontSizeMultiplier` of a label in a fixed-width tile or column, where larger text would break mid-word. */
export const MAX_TILE_FONT_SCALE = 1.3;

interface Props extends TextProps {
  variant?: Variant;
  tone?: InkTone;
  /** Makes any variant a heading of this level. */
  level?: number;
}

export function Text({
  variant = 'body',
  tone,
  level = levels[variant],
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  numberOfLines,
  className,
  ...rest
}: Props): ReactElement {
  const fontScale = Math.min(useFontScale(), maxFontSizeMultiplier ?? Infinity);
  const heading = level ? ({ role: 'heading', 'aria-level': level } as const) : undefined;
  // Unlike Yoga, CSS does not shrink a flex item below its longest word unless `min-width` is 0.
  return (
    <NativeText
      {...heading}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // Enlarged text gets proportionally more lines, so that it is truncated at about the same word.
      numberOfLines={numberOfLines && Math.max(numberOfLines, Math.round(numberOfLines * fontScale))}
      className={cn('web:min-w-0', variants[variant], tone && tones[tone], className)}
      {...rest}
    />
  );
}
