import { threadRoutes } from '@shoal/core/contract/messages';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useWrite } from '@/hooks/writes';
import { useUser } from '@/stores/session';

/** Returns a function that navigates to the user's thread with `userId`, and resolves to the thread's id. */
export function useOpenThread(): (userId: string) => Promise<string> {
  const open = useWrite(threadRoutes.open, { refresh: [threadRoutes.list] });
  return async (userId) => {
    const thread = await open({ user_id: userId });
    router.push(`/messages/${thread.id}`);
    return thread.id;
  };
}

interface Props {
  userId: string;
  /** Tells one button from the next for a screen reader. */
  name?: string;
  iconOnly?: boolean;
  small?: boolean;
  className?: string;
}

export function MessageButton({ userId, name, iconOnly, small, className }: Props): ReactElement | null {
  const openThread = useOpenThread();
  if (useUser().id === userId) return null;
  const fullLabel = name ? `Message ${name}` : 'Message';
  const shared = { icon: MessageCircle, className, onPress: (): Promise<string> => openThread(userId) };
  return iconOnly ? (
    <IconButton label={fullLabel} {...shared} />
  ) : (
    <Button label="Message" aria-label={fullLabel} variant="secondary" small={small} {...shared} />
  );
}
