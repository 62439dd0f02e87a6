import { Navigator, Slot, usePathname } from 'expo-router';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/ui/layout';
import { cn } from '@/lib/cn';
import { NavigatorContent } from './NavigatorContent';
import { RouteContainer } from './RouteContainer';

/** True for a detail whose list is on show, which then needs no way back. */
export const BesideListContext = createContext(false);

/** False for an area that is only an earlier entry of the navigation history. */
export const CurrentAreaContext = createContext(true);

interface Props {
  /** The list's own address, such as `/jobs`. Any address under it is a detail. */
  path: string;
  /** Pass an `AreaList`, because Expo Router downloads every layout at startup. */
  list: ReactNode;
}

function ListDetailPanes({ path, list }: Props): ReactElement {
  const { isWide } = useLayout();
  const pathname = usePathname();
  const atDetail = pathname.startsWith(`${path}/`);
  // Remembered, so that nothing shifts while another screen opens over the area.
  const [detailOpen, setDetailOpen] = useState(atDetail);
  if ((atDetail || pathname === path) && atDetail !== detailOpen) setDetailOpen(atDetail);
  const covered = detailOpen && !isWide;
  return (
    <View className="w-full max-w-7xl flex-1 flex-row self-center bg-page">
      {/* A covered list keeps its size, and so its scroll position. */}
      <View
        aria-hidden={covered}
        className={cn(
          isWide ? 'w-[420px] border-r border-line' : 'flex-1',
          covered && 'absolute inset-0 opacity-0 web:invisible',
        )}
      >
        {list}
      </View>
      <RouteContainer className={cn('justify-center bg-page', !isWide && !detailOpen && 'hidden')}>
        <BesideListContext value={isWide}>
          <Slot />
        </BesideListContext>
      </RouteContainer>
    </View>
  );
}

/** An area's layout. Its index route is visible only beside the list, while no detail is selected. */
export function ListDetail(props: Props): ReactElement {
  const isCurrentArea = use(CurrentAreaContext);
  return (
    <Navigator>
      <NavigatorContent>{isCurrentArea && <ListDetailPanes {...props} />}</NavigatorContent>
    </Navigator>
  );
}
