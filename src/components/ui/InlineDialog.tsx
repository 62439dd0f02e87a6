import { type ReactElement, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { useAnnounce } from '@/hooks/ui/announce';
import { cn } from '@/lib/cn';
import { Backdrop } from './Backdrop';
import type { ModalFrameProps } from './ModalFrame';

/** iOS only: a dialog that covers its parent view, without presenting a native modal. */
export function InlineDialog({ label, onClose, className, children }: ModalFrameProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  useAnnounce(label);
  return (
    <View aria-modal onAccessibilityEscape={onClose} className={cn('absolute inset-0', className)}>
      <Backdrop onPress={onClose} />
      {children}
    </View>
  );
}
