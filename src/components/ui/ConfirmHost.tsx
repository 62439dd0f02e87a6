import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useQuestion } from '@/stores/confirm';
import { Button } from './Button';
import { InlineDialog } from './InlineDialog';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

// An answer often closes the sheet below. When two nested native modals close together, iOS dismisses only the
// upper one, and the invisible lower one blocks every touch.
const DialogFrame = Platform.OS === 'ios' ? InlineDialog : ModalFrame;

export function ConfirmHost(): ReactElement | null {
  const question = useQuestion((state) => state.open);
  const { top, bottom } = useSafeAreaInsets();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  return (
    <DialogFrame label={title} onClose={() => answer(false)} className="items-center justify-center p-4">
      <View
        className="w-full max-w-sm shrink gap-2 rounded-3xl border border-line bg-field p-6"
        style={{ marginTop: top, marginBottom: bottom }}
      >
        <ScrollView alwaysBounceVertical={false} className="grow-0" contentContainerClassName="gap-2">
          <Text variant="heading">{title}</Text>
          {!!message && <Text tone="soft">{message}</Text>}
        </ScrollView>
        <View className="mt-4 flex-row flex-wrap gap-2">
          <Button label={cancelLabel} variant="secondary" className="grow" onPress={() => answer(false)} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            className="grow"
            onPress={() => answer(true)}
          />
        </View>
      </View>
    </DialogFrame>
  );
}
