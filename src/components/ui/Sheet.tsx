import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/ui/layout';
import { cn } from '@/lib/cn';
import { confirmDiscard } from '@/stores/confirm';
import { Appear } from './Appear';
import { ColumnContext } from './column';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { LoadableGroupContext } from './Loadable';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Asks before closing. */
  dirty?: boolean;
  footer?: ReactNode;
  /** False when the body is a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

const gutter = 'px-4 md:px-6';

function Panel({
  title,
  onClose,
  footer,
  scroll = true,
  children,
}: Omit<Props, 'open' | 'dirty'>): ReactElement {
  const { isPhone } = useLayout();
  const { top, right, bottom } = useSafeAreaInsets();
  const place: ViewStyle = isPhone
    ? { marginTop: top + 24, flexShrink: 1, flexGrow: scroll ? 0 : 1 }
    : { flex: 1, width: 460, alignSelf: 'flex-end' };
  return (
    <Appear x={isPhone ? 0 : 48} y={isPhone ? 64 : 0} style={place}>
      <View
        className={cn('shrink grow border-line bg-card', isPhone ? 'rounded-t-3xl border-t' : 'border-l')}
        style={{ paddingTop: isPhone ? 0 : top, paddingRight: right, paddingBottom: bottom }}
      >
        <View className={cn('min-h-16 flex-row items-center gap-2 py-2', gutter)}>
          <Text variant="heading" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <IconButton label="Close" icon={X} onPress={onClose} className="-mr-2" />
        </View>
        <ColumnContext value={gutter}>
          {scroll ? (
            <FormScrollView contentContainerClassName={cn('gap-4 pb-6 pt-1', gutter)}>
              {children}
            </FormScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
        </ColumnContext>
        {!!footer && <View className={cn('gap-2 border-t border-line py-3', gutter)}>{footer}</View>}
      </View>
    </Appear>
  );
}

/** A bottom sheet on a phone, and a drawer on a desktop. */
export function Sheet({ open, dirty, onClose, ...panel }: Props): ReactElement | null {
  if (!open) return null;

  function close(): void {
    if (dirty) void confirmDiscard().then((discard) => discard && onClose());
    else onClose();
  }

  return (
    <Overlay label={panel.title} onClose={close} className="justify-end">
      {/* The sheet covers a group's retry button, so its queries render their own. */}
      <LoadableGroupContext value={false}>
        <Panel {...panel} onClose={close} />
      </LoadableGroupContext>
    </Overlay>
  );
}
