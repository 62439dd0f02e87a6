import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

export default function NoThreadSelected(): ReactElement {
  return (
    <EmptyState
      icon={MessagesSquare}
      tone="neutral"
      title="Choose a conversation"
      message="It opens here, beside the list."
    />
  );
}
