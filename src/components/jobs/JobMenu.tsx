import { type JobDetail, jobRoutes } from '@shoal/core/contract/jobs';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Menu } from '@/components/ui/Menu';
import { useWrite } from '@/hooks/writes';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';

export function JobMenu({ job: { id, title, status } }: { job: JobDetail }): ReactElement {
  const duplicateJob = useWrite(jobRoutes.duplicate);
  const closeJob = useWrite(jobRoutes.close);
  const deleteDraft = useWrite(jobRoutes.remove, { refresh: [jobRoutes.list] });

  async function duplicateAndOpenJob(): Promise<void> {
    const copy = await duplicateJob({ id });
    toast('Copied as a draft.', { tone: 'good' });
    router.push(`/jobs/${copy.id}`);
  }

  async function confirmCloseJob(): Promise<void> {
    const message =
      'Nobody can apply or be hired after this, and it cannot be opened again. Its assignments go on.';
    const isConfirmed = await confirm({
      title: `Close ${title}?`,
      message,
      confirmLabel: 'Close job',
      destructive: true,
    });
    if (isConfirmed) await closeJob({ id });
  }

  async function confirmDeleteDraft(): Promise<void> {
    const message = 'This cannot be undone.';
    const isConfirmed = await confirm({
      title: `Delete ${title}?`,
      message,
      confirmLabel: 'Delete draft',
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteDraft({ id });
    router.replace('/jobs');
  }

  return (
    <Menu
      label="Job actions"
      items={[
        status !== 'closed' && { label: 'Edit', icon: Pencil, href: `/edit-job?id=${id}` },
        { label: 'Duplicate', icon: Copy, onPress: duplicateAndOpenJob },
        (status === 'open' || status === 'filled') && {
          label: 'Close job',
          icon: Archive,
          destructive: true,
          onPress: confirmCloseJob,
        },
        status === 'draft' && {
          label: 'Delete draft',
          icon: Trash,
          destructive: true,
          onPress: confirmDeleteDraft,
        },
      ]}
    />
  );
}
