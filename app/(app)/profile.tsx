import { profileRoutes } from '@shoal/core/contract/profiles';
import { useQueryClient } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AvailabilityOffer } from '@/components/profiles/AvailabilityOffer';
import { Certifications } from '@/components/profiles/Certifications';
import { Identity } from '@/components/profiles/Identity';
import { OwnWorkRecord } from '@/components/profiles/OwnWorkRecord';
import { SkillLevels } from '@/components/profiles/SkillLevels';
import { Button } from '@/components/ui/Button';
import { LoadableRecord } from '@/components/ui/LoadableGroup';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/reads';

export default function OwnProfile(): ReactElement {
  const queryClient = useQueryClient();
  const query = useRead(profileRoutes.mine, {});
  return (
    <Screen
      title="Profile"
      width="wide"
      wash
      onRefresh={() => queryClient.invalidateQueries()}
      actions={<Button small label="Edit profile" icon={Pencil} href="/edit-profile" />}
    >
      <LoadableRecord query={query}>
        {(profile) => (
          <>
            <Identity person={profile} />
            <AvailabilityOffer />
            <View className="gap-4 md:flex-row md:gap-6">
              <View className="gap-4 md:flex-1">
                <SkillLevels
                  skills={profile.skills}
                  emptyAction={{ label: 'Add skills', href: '/edit-profile' }}
                />
                <Certifications certifications={profile.certifications} />
              </View>
              <View className="md:flex-1">
                <OwnWorkRecord profile={profile} />
              </View>
            </View>
          </>
        )}
      </LoadableRecord>
    </Screen>
  );
}
