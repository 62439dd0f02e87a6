import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEdgeSwipe } from '@/hooks/ui/edge-swipe';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { usePageTitle } from '@/hooks/ui/page-title';
import { useRefreshControl } from '@/hooks/ui/refresh-control';
import { cn } from '@/lib/cn';
import { goBack } from '@/lib/go-back';
import { ColumnContext } from './column';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { BesideListContext } from './ListDetail';
import { Main } from './Main';
import { MAX_TILE_FONT_SCALE, Text } from './Text';
import { Wash } from './Wash';
import { WrappingRow } from './WrappingRow';

const widths = { readable: 'max-w-3xl', wide: 'max-w-7xl', full: '' };

interface Props {
  title: string;
  maxTitleLines?: number;
  subtitle?: string;
  /** Shows a back button. This is where it leads when there is no history. */
  back?: Href;
  /** Rendered before the title, such as an avatar. Omitted with large text. */
  leading?: ReactNode;
  actions?: ReactNode;
  width?: keyof typeof widths;
  /** `list` when the child is a `PagedList` or a paged `Table`; `fixed` for a padded body that does not scroll. */
  body?: 'scroll' | 'list' | 'fixed';
  /** Pinned under the body: the main button, last. */
  footer?: ReactNode;
  wash?: boolean;
  /** Enables pull to refresh when `body` is `scroll`. */
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function Screen({
  title,
  maxTitleLines = 2,
  subtitle,
  back,
  leading,
  actions,
  width = 'readable',
  body = 'scroll',
  footer,
  wash,
  onRefresh,
  children,
}: Props): ReactElement {
  usePageTitle(title);
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const besideList = useContext(BesideListContext);
  const refreshControl = useRefreshControl(onRefresh);
  const leaveScreen = back && !besideList ? (): void => goBack(back) : undefined;
  const edgeSwipeProps = useEdgeSwipe(leaveScreen);
  const column = cn('w-full self-center px-4 md:px-6', widths[width]);
  return (
    <Main
      {...edgeSwipeProps}
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {wash && <Wash />}
      <WrappingRow
        className={cn('min-h-[60px] gap-x-2 py-2 md:min-h-[76px]', column)}
        leading={
          <>
            {leaveScreen && (
              <IconButton label="Back" icon={ArrowLeft} onPress={leaveScreen} className="-ml-2" />
            )}
            {!hasLargeText && leading}
          </>
        }
        trailing={
          !!actions && <View className="max-w-full flex-row flex-wrap items-center gap-2">{actions}</View>
        }
      >
        <Text variant="title" numberOfLines={maxTitleLines}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </WrappingRow>
      {body === 'scroll' && (
        <FormScrollView
          refreshControl={refreshControl}
          className="flex-1"
          contentContainerClassName={cn('gap-4 pb-8 pt-1', column)}
        >
          {children}
        </FormScrollView>
      )}
      {body === 'list' && (
        <ColumnContext value={column}>
          <View className="flex-1">{children}</View>
        </ColumnContext>
      )}
      {body === 'fixed' && (
        <ColumnContext value="">
          <View className={cn('flex-1 gap-3', column)}>{children}</View>
        </ColumnContext>
      )}
      {!!footer && (
        <View className="border-t border-line">
          <View className={cn('gap-2 py-3 md:flex-row md:items-center md:justify-end', column)}>
            {footer}
          </View>
        </View>
      )}
    </Main>
  );
}
