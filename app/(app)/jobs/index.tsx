import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useUser } from '@/stores/session';

export default function NoJobSelected(): ReactElement {
  const message =
    useUser().role === 'talent'
      ? 'See what it asks for, and why it fits you.'
      : 'See its pipeline, and find people for it.';
  return <EmptyState icon={Briefcase} tone="neutral" title="Choose a job" message={message} />;
}
