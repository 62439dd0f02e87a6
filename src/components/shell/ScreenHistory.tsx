import { Navigator } from 'expo-router';
import type { ReactElement } from 'react';
import { CurrentAreaContext } from '@/components/ui/ListDetail';
import { NavigatorContent } from '@/components/ui/NavigatorContent';

function HistoryRoutes(): ReactElement[] {
  const { state, descriptors } = Navigator.useContext();
  return state.routes.map((route, index) => {
    const isCurrent = index === state.index;
    const hasNestedNavigator = route.state !== undefined;
    return (
      <CurrentAreaContext key={route.key} value={isCurrent}>
        {(isCurrent || hasNestedNavigator) && descriptors[route.key]?.render()}
      </CurrentAreaContext>
    );
  });
}

/**
 * Shows the current screen, as `Slot` does, but keeps the navigators of earlier `ListDetail` areas mounted.
 * An unmounted navigator loses its state, so Back would open the area's list instead of the previous screen.
 */
export function ScreenHistory(): ReactElement {
  return (
    <Navigator>
      <NavigatorContent>
        <HistoryRoutes />
      </NavigatorContent>
    </Navigator>
  );
}
