import { type NewsPost, newsRoutes } from '@shoal/core/contract/news';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Menu } from '@/components/ui/Menu';
import { useWrite } from '@/hooks/writes';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';

export function PostActions({ post: { id, pinned, published_at } }: { post: NewsPost }): ReactElement {
  const setPinned = useWrite(newsRoutes.pin);
  const takePostDown = useWrite(newsRoutes.takeDown);
  const deleteDraft = useWrite(newsRoutes.remove, { refresh: [newsRoutes.list] });

  async function confirmTakeDown(): Promise<void> {
    const message = 'It leaves every feed and inbox, and becomes a draft again.';
    if (
      !(await confirm({
        title: 'Take this post down?',
        message,
        confirmLabel: 'Take down',
        destructive: true,
      }))
    )
      return;
    await takePostDown({ id });
    router.setParams({ status: 'draft' });
  }

  async function confirmDelete(): Promise<void> {
    const message = 'This cannot be undone.';
    if (!(await confirm({ title: 'Delete this draft?', message, confirmLabel: 'Delete', destructive: true })))
      return;
    await deleteDraft({ id });
    router.replace('/news?status=draft');
  }

  const items = published_at
    ? [
        {
          label: pinned ? 'Unpin' : 'Pin to the top',
          icon: pinned ? PinOff : Pin,
          onPress: (): Promise<unknown> => setPinned({ id, pinned: !pinned }),
        },
        { label: 'Take down', icon: EyeOff, destructive: true, onPress: confirmTakeDown },
      ]
    : [{ label: 'Delete draft', icon: Trash, destructive: true, onPress: confirmDelete }];
  return (
    <>
      <Button variant="secondary" small label="Edit" icon={Pencil} href={`/edit-news?id=${id}`} />
      <Menu label="More for this post" items={items} />
    </>
  );
}

export function PublishButton({ post: { id, pool_names } }: { post: NewsPost }): ReactElement {
  const publishPost = useWrite(newsRoutes.publish);

  async function confirmPublish(): Promise<void> {
    const message = `Every member of ${pool_names.join(', ')} is told.`;
    if (!(await confirm({ title: 'Publish this post?', message, confirmLabel: 'Publish' }))) return;
    await publishPost({ id });
    router.setParams({ status: undefined });
    toast('Post published.', { tone: 'good' });
  }

  return pool_names.length > 0 ? (
    <Button label="Publish" icon={Send} onPress={confirmPublish} />
  ) : (
    <Button label="Choose pools" href={`/edit-news?id=${id}`} />
  );
}
