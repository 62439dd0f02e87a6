import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountRoutes, type Succession } from '@shoal/core/contract/accounts';
import { companyRoutes } from '@shoal/core/contract/companies';
import { listKeysByPrefix } from '@/lib/key-value-storage';
import { getMessageKeyPrefix } from '@/lib/messages/outbox-storage';
import { useUser } from '@/stores/session';
import { useSignOut } from './accounts';
import { deleteStoredQueue } from './entries/queue';
import { useWrite } from './writes';

async function deleteStoredMessages(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeysByPrefix(AsyncStorage, getMessageKeyPrefix(userId)));
}

/** Deletes the account on the server, then the unsent entries and messages that a sign-out leaves on the device. */
export function useDeleteAccount(): (succession: Succession) => Promise<void> {
  const userId = useUser().id;
  const deleteMe = useWrite(accountRoutes.deleteMe, { refresh: [companyRoutes.duties] });
  const signOut = useSignOut();
  return async (succession) => {
    await deleteMe(succession);
    signOut();
    await Promise.all([deleteStoredQueue(userId), deleteStoredMessages(userId)]);
  };
}
