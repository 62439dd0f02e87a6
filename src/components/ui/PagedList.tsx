import { useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Dimensions,
  FlatList,
  Platform,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';
import { useRefreshControl } from '@/hooks/ui/refresh-control';
import { cn } from '@/lib/cn';
import { colors } from '@/lib/theme';
import { Banner } from './Banner';
import { ColumnContext } from './column';
import { isUnavailable } from './ErrorState';
import { Loadable, type Read } from './Loadable';
import { scrolling } from './scrolling';

/** An infinite query whose pages are flattened. A plain query for an array fits too. */
export interface PagedRead<T> extends Read<readonly T[]> {
  hasNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface Props<T> {
  query: PagedRead<T>;
  keyOf: (item: T) => string;
  renderItem: (item: T, index: number) => ReactElement;
  /** Scrolls with the list, and stays through loading and failure. */
  header?: ReactNode;
  empty: ReactNode;
  /** No gap between items: for rows rather than cards. */
  flush?: boolean;
}

/** The first render has about one window of items of this height. `FlatList` renders the rest in later batches. */
const TYPICAL_ROW_HEIGHT = 64;
const TYPICAL_CARD_HEIGHT = 128;

type ItemProps<T> = Pick<Props<T>, 'renderItem' | 'flush'> & { item: T; index: number };

/** Memoized, because on the web `FlatList` renders every mounted item again whenever its window moves. */
function ListItem<T>({ item, index, renderItem, flush }: ItemProps<T>): ReactElement {
  return useMemo(
    () => <View className={cn(!flush && 'pb-2')}>{renderItem(item, index)}</View>,
    [item, index, renderItem, flush],
  );
}

/**
 * A list inside another list renders a plain view by default. Native modals reset that nesting, but react-native-web's
 * do not, so a list in a sheet that opens from a list's header would not scroll.
 */
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} />;
}

export function PagedList<T>({ query, keyOf, renderItem, header, empty, flush }: Props<T>): ReactElement {
  const column = useContext(ColumnContext);
  // Not `useWindowDimensions`, because only the first render uses it.
  const windowHeight = Dimensions.get('window').height;
  const refreshControl = useRefreshControl(() => query.refetch());
  const items = isUnavailable(query.error) ? [] : (query.data ?? []);
  const failure = query.error;

  async function loadMore(): Promise<void> {
    if (query.hasNextPage) await query.fetchNextPage?.();
  }

  function footer(): ReactElement | null {
    if (items.length === 0 || !query.hasNextPage) return null;
    if (failure)
      return (
        <Banner
          tone="warn"
          message="The rest did not load."
          action={{ label: 'Load more', onPress: loadMore }}
          className="mt-2"
        />
      );
    return <ActivityIndicator aria-label="Loading more" color={colors.muted} className="p-4" />;
  }

  const hasData = query.data !== undefined && !isUnavailable(query.error);
  const queryStatus = <Loadable query={query}>{() => null}</Loadable>;

  return (
    <FlatList
      {...scrolling}
      renderScrollComponent={Platform.OS === 'web' ? renderScrollView : undefined}
      className="flex-1"
      contentContainerClassName={cn('pb-6 pt-1', column)}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <ListItem item={item} index={index} renderItem={renderItem} flush={flush} />
      )}
      initialNumToRender={Math.ceil(windowHeight / (flush ? TYPICAL_ROW_HEIGHT : TYPICAL_CARD_HEIGHT))}
      windowSize={5}
      onEndReachedThreshold={1}
      onEndReached={failure ? undefined : () => void loadMore()}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View className={cn('gap-3', (!!header || failure) && 'pb-3')}>
          {/* The warning about cached data comes first, because `header` can fill the screen. */}
          {hasData && queryStatus}
          {header}
          {hasData ? items.length === 0 && empty : queryStatus}
        </View>
      }
      ListFooterComponent={footer()}
    />
  );
}
