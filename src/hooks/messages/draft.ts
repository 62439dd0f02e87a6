import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { getMessageKeyPrefix } from '@/lib/messages/outbox-storage';
import { useUser } from '@/stores/session';

/** The composer's text for `threadId`, persisted across navigation and restarts. A storage error never blocks typing. */
export function useMessageDraft(threadId: string): [draft: string, saveDraft: (text: string) => void] {
  const storageKey = `${getMessageKeyPrefix(useUser().id)}draft.${threadId}`;
  const [draft, setDraft] = useState<string>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey)
      .then((storedDraft) => setDraft((currentDraft) => currentDraft ?? storedDraft ?? ''))
      .catch(() => undefined);
  }, [storageKey]);

  function saveDraft(text: string): void {
    setDraft(text);
    const write = text === '' ? AsyncStorage.removeItem(storageKey) : AsyncStorage.setItem(storageKey, text);
    write.catch(() => undefined);
  }

  return [draft ?? '', saveDraft];
}
