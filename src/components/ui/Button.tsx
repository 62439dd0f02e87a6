import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAccent, useInk } from '@/hooks/ui/accent';
import { useBusyPress } from '@/hooks/ui/busy-press';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { cn } from '@/lib/cn';
import { glow } from '@/lib/theme';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const variants = {
  primary: { surface: 'bg-accent hover:opacity-90', ink: 'onAccent' },
  secondary: { surface: 'border border-line bg-white/5 hover:bg-white/10', ink: 'ink' },
  ghost: { surface: 'hover:bg-white/5', ink: 'accent' },
  danger: { surface: 'border border-bad/25 bg-bad/10 hover:bg-bad/15', ink: 'bad' },
} as const;

export interface Action extends Pick<TapProps, 'href' | 'onPress'> {
  label: string;
  icon?: LucideIcon;
}

interface Props extends Action, Pick<TapProps, 'disabled' | 'className' | 'aria-label'> {
  variant?: keyof typeof variants;
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  small,
  busy,
  onPress,
  className,
  ...rest
}: Props): ReactElement {
  const { surface, ink } = variants[variant];
  const accent = useAccent();
  const hasLargeText = useHasLargeText();
  const color = useInk(ink);
  const [running, press] = useBusyPress(onPress);
  const waiting = busy || running;
  const primary = variant === 'primary';
  return (
    <Tap
      aria-label={label}
      aria-busy={waiting}
      onPress={waiting ? undefined : press}
      style={primary && !small ? glow(accent.fill) : undefined}
      className={cn(
        'max-w-full flex-row items-center justify-center gap-2 rounded-xl py-1',
        small ? 'min-h-11 min-w-11 px-3 md:min-h-9' : 'min-h-12 px-4 md:min-h-11 md:min-w-28 md:px-5',
        surface,
        className,
      )}
      {...rest}
    >
      {primary && (
        <LinearGradient
          colors={accent.gradient}
          start={[0, 0]}
          end={[1, 0]}
          style={[StyleSheet.absoluteFill, { borderRadius: 12 }]}
        />
      )}
      {waiting ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && !hasLargeText && <Icon icon={icon} size={small ? 16 : 18} tone={ink} />
      )}
      <Text tone={ink} className={cn('shrink text-center font-heading', small && 'text-sm')}>
        {label}
      </Text>
    </Tap>
  );
}
