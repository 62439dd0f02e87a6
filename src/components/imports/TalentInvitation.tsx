import { type PoolInvitation, poolInvitationRoutes } from '@shoal/core/contract/imports';
import type { Profile } from '@shoal/core/contract/profiles';
import { excludeExistingNames } from '@shoal/core/rules/text';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { useWrite } from '@/hooks/writes';
import { toast } from '@/stores/toast';
import { PoolInvitationPanel } from './PoolInvitationPanel';
import { formatAcceptance } from './labels';
import { SkillPills } from './SkillPills';

export function TalentInvitation({
  invitation,
  ownProfile,
}: {
  invitation: PoolInvitation;
  ownProfile: Profile;
}): ReactElement {
  const { id, profile, pools } = invitation;
  const acceptInvitation = useWrite(poolInvitationRoutes.accept);
  const [shouldAddSkills, setShouldAddSkills] = useState(false);
  const missingSkills = excludeExistingNames(profile.skills, ownProfile.skills);

  async function joinPools(): Promise<void> {
    await acceptInvitation({ id, add_skills: shouldAddSkills });
    toast(formatAcceptance(invitation));
    router.replace(`/pools/${pools[0]?.id}`);
  }

  return (
    <PoolInvitationPanel
      invitation={invitation}
      primaryAction={{ label: 'Accept and join', onPress: joinPools }}
    >
      <View className="gap-2 rounded-xl bg-white/5 p-3">
        <Text variant="overline">What it has on file</Text>
        <Text>{[profile.display_name, profile.headline, profile.city].filter(Boolean).join(' · ')}</Text>
        {profile.skills.length > 0 && <SkillPills skills={profile.skills} />}
      </View>
      <Text variant="small">
        If you join, its recruiters see your own profile in place of this, and you see its jobs, events and
        news.
      </Text>
      {missingSkills.length > 0 && (
        <Checkbox
          label={`Add to my profile: ${missingSkills.map(({ name }) => name).join(', ')}`}
          value={shouldAddSkills}
          onChange={setShouldAddSkills}
        />
      )}
    </PoolInvitationPanel>
  );
}
