import { threadRoutes } from '@shoal/core/contract/messages';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useWrite } from '@/hooks/writes';
import { useUser } from '@/stores/session';

/** A function that goes to the user's one thread with a person. For menus, where a button does not fit. */
export function useOpenThread(): (userId: string) => Promise<void> {
  const open = useWrite(threadRoutes.open, { refresh: [threadRoutes.list] });
  return async (userId) => router.push(`/messages/${(await open({ user_id: userId })).id}`);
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
  const shared = { icon: MessageCircle, className, onPress: (): Promise<void> => openThread(userId) };
  return iconOnly ? (
    <IconButton label={fullLabel} {...shared} />
  ) : (
    <Button label="Message" aria-label={fullLabel} variant="secondary" small={small} {...shared} />
  );
}
