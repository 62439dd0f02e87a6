import { profileRoutes } from '@shoal/core/contract/profiles';
import type { ReactElement } from 'react';
import { EDITOR_SCREEN_PROPS, ProfileEditor } from '@/components/profiles/ProfileEditor';
import { Loadable } from '@/components/ui/Loadable';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/reads';

export default function EditProfile(): ReactElement {
  const query = useRead(profileRoutes.mine, {});
  if (query.data) return <ProfileEditor profile={query.data} />;
  return (
    <Screen {...EDITOR_SCREEN_PROPS}>
      <Loadable query={query}>{() => null}</Loadable>
    </Screen>
  );
}
