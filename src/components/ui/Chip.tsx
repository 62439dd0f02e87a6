import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { cn } from '@/lib/cn';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: LucideIcon;
  /** Makes the chip a toggle. */
  selected?: boolean;
  /** `radio` where it is one of a set with a single answer. */
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  onPress?: () => void;
  /** Makes the whole chip a button that removes it. */
  onRemove?: () => void;
}

export function Chip({
  label,
  icon,
  selected,
  role = 'checkbox',
  disabled,
  onPress,
  onRemove,
}: Props): ReactElement {
  const toggles = selected !== undefined && !onRemove;
  const leading = toggles && selected ? Check : icon;
  const tone = selected ? 'accent' : 'soft';
  return (
    <Tap
      role={toggles ? role : 'button'}
      aria-checked={toggles ? selected : undefined}
      aria-label={onRemove ? `Remove ${label}` : label}
      disabled={disabled}
      onPress={onRemove ?? onPress}
      className={cn(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-xl border px-3 md:min-h-9',
        selected ? 'border-accent bg-accent/15 hover:bg-accent/20' : 'border-line bg-field hover:bg-raised',
      )}
    >
      {leading && <Icon icon={leading} size={14} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {onRemove && <Icon icon={X} size={14} tone={tone} />}
    </Tap>
  );
}
