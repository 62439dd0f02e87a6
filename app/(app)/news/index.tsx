import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

export default function NewsIndexRoute(): ReactElement {
  return (
    <EmptyState
      icon={Newspaper}
      tone="neutral"
      title="Choose a post"
      message="It opens here, beside the list."
    />
  );
}
