import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useBusyPress } from '@/hooks/ui/busy-press';
import { cn } from '@/lib/cn';
import { colors, type InkTone } from '@/lib/theme';
import { Badge, withUnread } from './Badge';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  icon: LucideIcon;
  tone?: InkTone;
  badge?: number;
}

export function IconButton({
  label,
  icon,
  tone = 'soft',
  badge,
  onPress,
  className,
  ...rest
}: Props): ReactElement {
  const [busy, press] = useBusyPress(onPress);
  return (
    <Tap
      aria-label={withUnread(label, badge)}
      aria-busy={busy}
      onPress={press}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-xl hover:bg-white/10 md:h-10 md:w-10',
        className,
      )}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.muted} />
      ) : (
        <Icon icon={icon} size={20} tone={tone} />
      )}
      <Badge count={badge} className="absolute right-0 top-0.5" />
    </Tap>
  );
}
