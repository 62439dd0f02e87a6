import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Main } from '@/components/ui/Main';
import { RouteContainer } from '@/components/ui/RouteContainer';
import { useLayout } from '@/hooks/ui/layout';
import { BottomTabs } from './BottomTabs';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends TopBarProps {
  banner?: ReactNode;
  children: ReactNode;
}

// The shell keeps clear of the notch and the home bar, so the screens inside it need not.
const noInsets = { top: 0, right: 0, bottom: 0, left: 0 };

export function AppShell({ banner, children, ...bar }: Props): ReactElement {
  const { hasBottomTabs } = useLayout();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingLeft: left, paddingRight: right, paddingBottom: hasBottomTabs ? 0 : bottom }}
    >
      <TopBar {...bar} />
      <Main className="flex-1">
        {banner}
        <SafeAreaInsetsContext value={noInsets}>
          <RouteContainer>{children}</RouteContainer>
        </SafeAreaInsetsContext>
      </Main>
      {hasBottomTabs && <BottomTabs role={bar.role} badges={bar.badges} />}
    </View>
  );
}
