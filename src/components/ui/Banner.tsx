import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { cn } from '@/lib/cn';
import { tints, type Tone } from '@/lib/theme';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { WrappingRow } from './WrappingRow';

const icons: Partial<Record<Tone, LucideIcon>> = { good: CircleCheck, warn: TriangleAlert, bad: CircleAlert };

interface Props {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  onDismiss?: () => void;
  className?: string;
}

export function Banner({ message, tone = 'info', icon, action, onDismiss, className }: Props): ReactElement {
  const { surface, ink } = tints[tone];
  return (
    <WrappingRow
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      className={cn('min-h-11 justify-end rounded-xl border py-1.5 pl-3 pr-1.5', surface, className)}
      leading={<Icon icon={icon ?? icons[tone] ?? Info} tone={ink} />}
      trailing={
        <>
          {action && <Button variant="secondary" small {...action} />}
          {onDismiss && (
            <IconButton label="Hide alert" icon={X} onPress={onDismiss} className="-ml-3 -mr-1" />
          )}
        </>
      }
    >
      <Text variant="small" tone="ink" className="py-1">
        {message}
      </Text>
    </WrappingRow>
  );
}
