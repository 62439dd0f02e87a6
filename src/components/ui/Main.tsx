import { createContext, useContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const InsideMain = createContext(false);

/** The page's main landmark. There may be only one, so inside another it is a plain view. */
export function Main(props: ViewProps): ReactElement {
  const nested = useContext(InsideMain);
  return (
    <InsideMain value>
      <View role={nested ? undefined : 'main'} {...props} />
    </InsideMain>
  );
}
