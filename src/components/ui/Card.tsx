import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccent } from '@/hooks/ui/accent';
import { cn } from '@/lib/cn';
import { glow } from '@/lib/theme';
import { Tap, type TapProps } from './Tap';

interface Props extends Pick<
  TapProps,
  'href' | 'onPress' | 'className' | 'children' | 'role' | 'aria-label' | 'aria-checked' | 'testID'
> {
  selected?: boolean;
}

export function Card({ selected, href, onPress, className, ...rest }: Props): ReactElement {
  const accent = useAccent();
  const look = cn('gap-2 rounded-2xl border border-line bg-card p-4', className);
  const style = selected
    ? { ...glow(accent.fill), borderColor: accent.fill, backgroundColor: `${accent.fill}1a` }
    : undefined;
  if (!href && !onPress)
    return <View role={rest['aria-label'] ? 'group' : undefined} className={look} style={style} {...rest} />;
  return (
    <Tap
      href={href}
      onPress={onPress}
      aria-current={selected}
      className={cn('hover:border-edge', look)}
      style={style}
      {...rest}
    />
  );
}
