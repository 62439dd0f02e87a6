import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cn } from '@/lib/cn';

/** Covers the page behind a dialog. It is not a `Pressable`, which would take the dialog's first focus. */
export function Backdrop({ clear, onPress }: { clear?: boolean; onPress: () => void }): ReactElement {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Otherwise a browser follows the touch with a click on the element behind the backdrop.
        event.preventDefault();
        onPress();
      }}
      className={cn('absolute inset-0', !clear && 'bg-black/60')}
    >
      {!clear && <BlurView tint="dark" intensity={12} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
