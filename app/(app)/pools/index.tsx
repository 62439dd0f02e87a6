import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

export default function NoPoolSelected(): ReactElement {
  return (
    <EmptyState
      icon={Users}
      tone="neutral"
      title="Choose a pool"
      message="Its jobs, events, news and members show here."
    />
  );
}
