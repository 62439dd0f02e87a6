import { BlurView } from 'expo-blur';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SideContext } from '@/hooks/accent';
import { cn } from '@/lib/cn';
import { AccentProvider } from './AccentProvider';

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
  return (
    <Modal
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
            {/* Not a Pressable, which would take the dialog's first focus. */}
            <View
              aria-hidden
              onStartShouldSetResponder={() => true}
              onResponderRelease={(event) => {
                // Or a browser follows the touch with a click on whatever was behind.
                event.preventDefault();
                onClose();
              }}
              className={cn('absolute inset-0', !clear && 'bg-black/60')}
            >
              {!clear && <BlurView tint="dark" intensity={12} style={StyleSheet.absoluteFill} />}
            </View>
            {children}
          </AccentProvider>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}
