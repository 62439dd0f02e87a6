import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SideContext } from '@/hooks/accent';
import { cn } from '@/lib/cn';
import { AccentProvider } from './AccentProvider';

export interface ModalFrameProps {
  label: string;
  onClose: () => void;
  /** Leaves the page behind undimmed. */
  clear?: boolean;
  className?: string;
  children: ReactNode;
}

/** A modal is drawn outside the root view, so it needs its own accent, safe area and room for the keyboard. */
export function ModalFrame({ label, onClose, clear, className, children }: ModalFrameProps): ReactElement {
  const side = useContext(SideContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <AccentProvider side={side} className={cn('flex-1 overflow-hidden', className)}>
            {/* Not a Pressable, which would take the dialog's first focus. */}
            <View
              aria-hidden
              onStartShouldSetResponder={() => true}
              onResponderRelease={(event) => {
                event.preventDefault();
                onClose();
              }}
              className={cn('absolute inset-0', !clear && 'bg-black/70')}
            />
            {children}
          </AccentProvider>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}
