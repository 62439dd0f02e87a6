import type { ReactElement } from 'react';
import { destinationsFor } from '@/components/shell/destinations';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';

/** The staff destinations that the phone's tab bar omits. */
export function Shortcuts(): ReactElement {
  return (
    <Card aria-label="Shortcuts" className="flex-row flex-wrap gap-0 p-1">
      {destinationsFor('recruiter', 'link').map(({ label, href, icon }) => (
        <Tap key={href} href={href} className="w-1/4 grow items-center gap-1 rounded-xl py-3">
          <Icon icon={icon} size={20} tone="accent" />
          <Text variant="caption" tone="soft" numberOfLines={1}>
            {label}
          </Text>
        </Tap>
      ))}
    </Card>
  );
}
