import type { QueryClient } from '@tanstack/react-query';
import { type ComponentType, createContext, type ReactElement, type ReactNode, use } from 'react';
import type { ApiClient } from '@/services/api-client';
import type { RealtimeConnection } from '@/services/realtime-connection';

/** What an entry point hands to the app. */
export interface AppParts {
  api: (token: string | null) => ApiClient;
  createConnection: (token: string) => RealtimeConnection;
  /** Asks to show push on this device. Gives its token, or null when that is denied. */
  requestPushToken?: () => Promise<string | null>;
  /** Loads the screens' chunks in the background. Without it, each is loaded when its screen opens. */
  preloadScreens?: (queryClient: QueryClient) => void;
  /** Shown under the sign-in form. */
  SignInFooter?: ComponentType;
}

const PartsContext = createContext<AppParts | null>(null);

export function PartsProvider({ parts, children }: { parts: AppParts; children: ReactNode }): ReactElement {
  return <PartsContext value={parts}>{children}</PartsContext>;
}

export function useParts(): AppParts {
  const parts = use(PartsContext);
  if (!parts) throw new Error('The app was started without its parts.');
  return parts;
}
