import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { WrappingRow } from './WrappingRow';

interface Props extends Pick<TapProps, 'href' | 'onPress' | 'className'> {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Text or a pill: it is pressed with the row. */
  trailing?: ReactNode;
  /** Buttons or a menu: they sit beside the row's own target, not in it. */
  actions?: ReactNode;
  selected?: boolean;
}

export function Row({
  title,
  subtitle,
  leading,
  trailing,
  actions,
  selected,
  href,
  onPress,
  className,
}: Props): ReactElement {
  const contentClassName = 'min-h-14 flex-row items-center gap-3 rounded-xl p-2';
  const content = (
    <WrappingRow leading={leading} trailing={trailing} className="flex-1">
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="small" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </WrappingRow>
  );
  return (
    <WrappingRow
      trailing={actions}
      className={cn('justify-end gap-x-2 gap-y-0 rounded-xl', selected && 'bg-accent/15', className)}
    >
      {href || onPress ? (
        <Tap
          href={href}
          onPress={onPress}
          aria-current={selected}
          className={cn(contentClassName, 'hover:bg-white/5')}
        >
          {content}
          {!trailing && !actions && <Icon icon={ChevronRight} />}
        </Tap>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
    </WrappingRow>
  );
}
