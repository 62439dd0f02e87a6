import { useEffect, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnounce } from '@/hooks/ui/announce';
import { useLayers } from '@/stores/layers';
import { dismissToast, useToasts, type Toast } from '@/stores/toast';
import { Banner } from './Banner';

const BRIEF_MS = 4000;
const LONG_MS = 8000;

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { message, tone = 'good' } = toast;
  // An action navigates, which would close two nested modals together: see `DialogFrame` in ConfirmHost.
  const isActionUnsafe = useLayers(({ ids }) => Platform.OS === 'ios' && ids.length > 1);
  const action = isActionUnsafe ? undefined : toast.action;
  useAnnounce(message);
  useEffect(() => {
    const timer = setTimeout(
      () => dismissToast(toast.message),
      toast.action || toast.tone === 'bad' ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): unknown {
    dismissToast(message);
    return action?.onPress();
  }

  return (
    <View
      pointerEvents={action ? 'auto' : 'none'}
      className="w-full max-w-sm rounded-xl bg-field"
      style={{ boxShadow: '0 8px 32px #000' }}
    >
      <Banner
        message={message}
        tone={tone}
        action={action && { label: action.label, onPress: runAction }}
        onDismiss={action && (() => dismissToast(message))}
      />
    </View>
  );
}

/** At the top of a phone and in a desktop's corner, so that it never covers the main button. */
export function ToastHost(): ReactElement {
  const shown = useToasts((state) => state.shown);
  const { top } = useSafeAreaInsets();
  return (
    <View
      aria-live="polite"
      pointerEvents="box-none"
      className="absolute bottom-0 left-0 right-0 items-center gap-2 px-4 py-1.5 md:items-start md:justify-end md:p-6"
      style={{ top }}
    >
      {shown.map((toast) => (
        <ToastCard key={toast.message} toast={toast} />
      ))}
    </View>
  );
}
