import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ComponentProps, ReactElement } from 'react';
import { Icon } from './Icon';
import { Menu } from './Menu';
import { Text } from './Text';

/** A `Menu` that looks like a secondary button with its `label`. */
export function MenuButton({
  label,
  items,
}: Pick<ComponentProps<typeof Menu>, 'label' | 'items'>): ReactElement {
  return (
    <Menu label={label} items={items} className="grow gap-2 border border-line bg-white/5 px-3 md:px-4">
      <Text className="font-heading">{label}</Text>
      <Icon icon={ChevronDown} size={16} tone="soft" />
    </Menu>
  );
}
