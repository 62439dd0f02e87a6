import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { listDestinations } from '@/components/shell/destinations';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { MAX_TILE_FONT_SCALE, Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { cn } from '@/lib/cn';

const SHORTCUTS = [
  ...listDestinations('recruiter', 'link'),
  { label: 'Pool health', href: '/talent/health', icon: HeartPulse },
];

/** The staff destinations that the phone's tab bar omits. */
export function Shortcuts(): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card aria-label="Shortcuts" className="flex-row flex-wrap gap-0 p-1">
      {SHORTCUTS.map(({ label, href, icon }) => (
        <Tap
          key={href}
          href={href}
          className={cn(
            'items-center gap-1 rounded-xl py-2.5',
            hasLargeText ? 'w-1/2' : 'w-1/3 min-[360px]:w-1/4',
          )}
        >
          <Icon icon={icon} size={20} tone="accent" />
          <Text variant="caption" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} tone="soft" numberOfLines={1}>
            {label}
          </Text>
        </Tap>
      ))}
    </Card>
  );
}
