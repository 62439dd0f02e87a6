import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SideContext } from '@/hooks/ui/accent';
import { cn } from '@/lib/cn';
import { AccentProvider } from './AccentProvider';
import { Backdrop } from './Backdrop';

export interface ModalFrameProps {
  label: string;
  onClose: () => void;
  /** Leaves the page behind undimmed. */
  clear?: boolean;
  /** Another dialog is open above this one. Phones hide the lower one from screen readers by themselves. */
  covered?: boolean;
  className?: string;
  children: ReactNode;
}

/** iOS ignores a modal that is presented while another is being dismissed, as when a menu item opens a sheet. */
const IOS_PRESENTATION_DELAY_MS = 50;

function useCanPresent(): boolean {
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (canPresent) return undefined;
    const timer = setTimeout(() => setCanPresent(true), IOS_PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPresent]);
  return canPresent;
}

/** A modal is drawn outside the root view, so it needs its own accent, safe area and room for the keyboard. */
export function ModalFrame({
  label,
  onClose,
  clear,
  covered,
  className,
  children,
}: ModalFrameProps): ReactElement {
  const side = useContext(SideContext);
  const canPresent = useCanPresent();
  return (
    <Modal
      visible={canPresent}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <AccentProvider side={side} className={cn('flex-1 overflow-hidden', className)}>
            <Backdrop clear={clear} onPress={onClose} />
            {children}
          </AccentProvider>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}
