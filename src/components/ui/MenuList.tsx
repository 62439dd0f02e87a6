import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { arrowFocus } from './web-keys';

export interface MenuItem extends Action {
  destructive?: boolean;
  disabled?: boolean;
}

interface Props {
  label: string;
  anchor: LayoutRectangle;
  header?: ReactNode;
  items: MenuItem[];
  onChoose: (item: MenuItem) => void;
}

const WIDTH = 240;
const ITEM_HEIGHT = 44;
const GAP = 8;

export function MenuList({ label, anchor, header, items, onChoose }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const top = anchor.y + anchor.height + GAP;
  const below = height - top - insets.bottom - GAP;
  const above = anchor.y - insets.top - 2 * GAP;
  const opensDown = below >= Math.min(above, items.length * ITEM_HEIGHT + 2 * GAP);
  const place = opensDown ? { top, maxHeight: below } : { bottom: height - anchor.y + GAP, maxHeight: above };
  const left = Math.max(GAP, anchor.x + anchor.width - WIDTH);
  return (
    <View
      className="absolute overflow-hidden rounded-2xl border border-line bg-field"
      style={{ ...place, left, width: WIDTH, boxShadow: '0 12px 40px #000' }}
    >
      {!!header && <View className="border-b border-line px-4 py-3">{header}</View>}
      <ScrollView>
        <View role="menu" aria-label={label} className="p-1.5" {...arrowFocus('menuitem')}>
          {items.map((item) => (
            <Tap
              key={item.label}
              role="menuitem"
              disabled={item.disabled}
              onPress={() => onChoose(item)}
              className="min-h-11 flex-row items-center gap-3 rounded-xl px-2.5 hover:bg-raised md:min-h-10"
            >
              {item.icon && <Icon icon={item.icon} tone={item.destructive ? 'bad' : 'muted'} />}
              <Text tone={item.destructive ? 'bad' : 'ink'} className="shrink">
                {item.label}
              </Text>
            </Tap>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
