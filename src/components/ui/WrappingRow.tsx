import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useFontScale } from '@/hooks/ui/font-scale';
import { cn } from '@/lib/cn';

/** The width of a 12-letter word at a font scale of 1. */
const MIN_TEXT_WIDTH = 88;

interface Props extends ViewProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Lays out `leading`, a text column and `trailing`. With enlarged text, `trailing` wraps instead of narrowing the column. */
export function WrappingRow({ leading, trailing, className, children, ...viewProps }: Props): ReactElement {
  const fontScale = useFontScale();
  const canWrap = fontScale > 1;
  const flexBasis = canWrap ? Math.round(MIN_TEXT_WIDTH * fontScale) : 0;
  return (
    <View
      {...viewProps}
      className={cn(
        'flex-row items-center gap-x-3 gap-y-1',
        canWrap && 'flex-wrap content-center',
        className,
      )}
    >
      {leading}
      {/* Not `shrink`: Yoga ignores the `flexBasis` of a row's only flexible child if it both grows and shrinks. */}
      <View className="max-w-full grow" style={{ flexBasis }}>
        {children}
      </View>
      {trailing}
    </View>
  );
}
