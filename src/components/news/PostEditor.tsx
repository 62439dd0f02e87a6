import { companyRoutes } from '@shoal/core/contract/companies';
import { LONGEST_POST, type NewsPost, newsRoutes, postFields } from '@shoal/core/contract/news';
import type { Parsed } from '@shoal/core/contract/route';
import { NO_AUDIENCE_MESSAGE } from '@shoal/core/rules/audience';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { UploadField } from '@/components/files/UploadField';
import { PoolsField } from '@/components/pools/PoolField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useIsUploading } from '@/hooks/files';
import { useCheckedForm } from '@/hooks/form';
import { useRead } from '@/hooks/reads';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { useWrite } from '@/hooks/writes';
import { toast } from '@/stores/toast';
import { Article } from './Article';
import { buildPostHref } from './post-href';

type PostFields = Parsed<typeof newsRoutes.create>;

export function PostEditor({ post, poolId }: { post?: NewsPost; poolId?: string }): ReactElement {
  const form = useCheckedForm(
    postFields,
    post ?? { title: '', body: '', image_url: null, pool_ids: poolId ? [poolId] : [] },
  );
  const { control } = form;
  const releaseLeaveGuard = useLeaveGuard(form.formState.isDirty);
  const isUploading = useIsUploading();
  const company = useRead(companyRoutes.get, {}).data;
  const createPost = useWrite(newsRoutes.create);
  const updatePost = useWrite(newsRoutes.update);
  const publishPost = useWrite(newsRoutes.publish);
  // The last saved version, so that a retry after a failed publish updates the draft and creates no duplicate.
  const [savedPost, setSavedPost] = useState(post);
  const [preview, setPreview] = useState<PostFields>();
  const isPublished = !!savedPost?.published_at;

  async function savePost(fields: PostFields): Promise<NewsPost> {
    const response = await (savedPost
      ? updatePost({ ...fields, id: savedPost.id, revision: savedPost.revision })
      : createPost(fields));
    setSavedPost(response);
    return response;
  }

  function closeEditor(result: NewsPost, message: string): void {
    releaseLeaveGuard();
    toast(message, { tone: 'good' });
    router.dismissTo(buildPostHref(result));
  }

  const submitSave = form.submit(async (fields) =>
    closeEditor(await savePost(fields), isPublished ? 'Post saved.' : 'Draft saved.'),
  );
  const submitPublish = form.submit(async (fields) => {
    const { id } = await savePost(fields);
    closeEditor(await publishPost({ id }), 'Post published.');
  });
  const openPreview = form.handleSubmit((fields) => {
    if (fields.pool_ids.length > 0) setPreview(fields);
    else form.setError('pool_ids', { message: NO_AUDIENCE_MESSAGE });
  });

  async function confirmPreview(): Promise<void> {
    await (isPublished ? submitSave() : submitPublish());
    setPreview(undefined);
  }

  const previewButton = (
    <Button
      variant={isPublished ? 'secondary' : 'primary'}
      label="Preview"
      icon={Eye}
      busy={isUploading}
      onPress={openPreview}
      className="grow"
    />
  );
  // The primary button comes last.
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      {isPublished && previewButton}
      <Button
        variant={isPublished ? 'primary' : 'secondary'}
        label={isPublished ? 'Save' : 'Save draft'}
        busy={isUploading}
        onPress={submitSave}
        className="grow"
      />
      {!isPublished && previewButton}
    </View>
  );
  return (
    <Screen title={post ? 'Edit post' : 'New post'} back="/news" footer={footer} wash>
      <TextField control={control} name="title" label="Title" maxLength={160} />
      <TextField
        control={control}
        name="body"
        label="Text"
        multiline
        maxLength={LONGEST_POST}
        style={{ minHeight: 220 }}
      />
      <UploadField
        control={control}
        name="image_url"
        kind="image"
        label="Picture (optional)"
        hint="It is shown twice as wide as it is tall."
      />
      <PoolsField
        control={control}
        name="pool_ids"
        label="Publish to"
        hint={
          isPublished
            ? 'The members of a pool that you add are told.'
            : 'Someone who is in several of these is told once.'
        }
      />
      {preview && (
        <Sheet
          open
          title="Preview"
          onClose={() => setPreview(undefined)}
          footer={<Button label={isPublished ? 'Save' : 'Publish'} icon={Send} onPress={confirmPreview} />}
        >
          <Article post={preview} byline={company?.name ?? ''} />
        </Sheet>
      )}
    </Screen>
  );
}
