import { LIMITS } from '@shoal/core/limits';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactElement, useRef } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { fieldBox } from '@/components/ui/field-box';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { useMessageDraft } from '@/hooks/messages/draft';
import { useOutbox } from '@/hooks/messages/outbox';
import { useAccent } from '@/hooks/ui/accent';
import { useLayout } from '@/hooks/ui/layout';
import { cn } from '@/lib/cn';
import { formatCount, plural } from '@/lib/format';
import { colors } from '@/lib/theme';
import { createUuid } from '@/lib/uuid';

export function Composer({
  threadId,
  recipientName,
}: {
  threadId: string;
  recipientName: string;
}): ReactElement {
  const outbox = useOutbox();
  const accent = useAccent();
  const [draft, saveDraft] = useMessageDraft(threadId);
  const inputRef = useRef<TextInput>(null);
  const isDesktop = !useLayout().isPhone && Platform.OS === 'web';

  const body = draft.trim();
  const excessLength = body.length - LIMITS.messageCharacters;
  const error =
    excessLength > 0
      ? `A message can have ${formatCount(LIMITS.messageCharacters)} characters. Remove ${plural(excessLength, 'character')}.`
      : undefined;
  const canSend = body !== '' && !error;
  const label = `Message to ${recipientName}`;

  function sendDraft(): void {
    if (!canSend) return;
    outbox.enqueueMessage({ client_id: createUuid(), thread_id: threadId, body });
    saveDraft('');
    inputRef.current?.focus();
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    sendDraft();
  }

  return (
    <FieldFrame label={label} hideLabel error={error}>
      <View className="flex-row items-end gap-2">
        <View className={cn(fieldBox({ error }), 'flex-1 rounded-3xl pl-4')}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={!!error}
            placeholder="Write a message"
            multiline
            // `numberOfLines` is the initial row count on the web, but the maximum on iOS and Android.
            numberOfLines={Platform.OS === 'web' ? 1 : undefined}
            autoFocus={isDesktop}
            value={draft}
            onChangeText={saveDraft}
            onKeyPress={isDesktop ? sendOnEnter : undefined}
            placeholderTextColor={colors.muted}
            selectionColor={accent.text}
            keyboardAppearance="dark"
            className="max-h-36 min-w-0 flex-1 py-3 pl-0 pr-4 font-body text-[16px] leading-[22px] text-ink web:[field-sizing:content]"
          />
        </View>
        <IconButton
          label="Send"
          icon={SendHorizontal}
          tone="onAccent"
          disabled={!canSend}
          onPress={sendDraft}
          className="h-12 w-12 rounded-full bg-accent hover:bg-accent/90 md:h-12 md:w-12"
        />
      </View>
    </FieldFrame>
  );
}
