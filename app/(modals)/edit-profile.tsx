import { profileRoutes } from '@shoal/core/contract/profiles';
import type { ReactElement } from 'react';
import { EDITOR_SCREEN_PROPS, ProfileEditor } from '@/components/profiles/ProfileEditor';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { useRead } from '@/hooks/reads';

export default function EditProfile(): ReactElement {
  const query = useRead(profileRoutes.mine, {});
  if (query.data) return <ProfileEditor profile={query.data} refetchError={query.error} />;
  return <PendingScreen {...EDITOR_SCREEN_PROPS} query={query} />;
}
