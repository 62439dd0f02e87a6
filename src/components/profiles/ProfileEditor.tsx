import { type Profile, profileRoutes } from '@shoal/core/contract/profiles';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { useIsUploading } from '@/hooks/files';
import { useProfileForm } from '@/hooks/profiles';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { useWrite } from '@/hooks/writes';
import { goBack } from '@/lib/go-back';
import { toast } from '@/stores/toast';
import { AboutFields } from './AboutFields';
import { AvailabilityFields } from './AvailabilityFields';
import { CertificationFields } from './CertificationFields';
import { CvImport } from './CvImport';
import { SkillsField } from './SkillsField';

export const EDITOR_SCREEN_PROPS = { title: 'Edit profile', back: '/profile' };

interface Props {
  profile: Profile;
  /** Set when `profile` is a cached copy that could not be refreshed. */
  refetchError: Error | null;
}

export function ProfileEditor({ profile, refetchError }: Props): ReactElement {
  const saveProfile = useWrite(profileRoutes.save);
  const uploading = useIsUploading();
  const form = useProfileForm(profile);
  const { control, formState } = form;
  const releaseGuard = useLeaveGuard(formState.isDirty);

  // The form starts from the cached `profile`. A refetched one replaces it unless the form is dirty.
  const resetPristineForm = useEffectEvent((latestProfile: Profile) => {
    if (!formState.isDirty) form.reset(latestProfile, { keepFieldsRef: true });
  });
  useEffect(() => resetPristineForm(profile), [profile]);

  const submitProfile = form.submit(async (values) => {
    await saveProfile(values);
    releaseGuard();
    toast('Profile saved.', { tone: 'good' });
    goBack(EDITOR_SCREEN_PROPS.back);
  });

  return (
    <Screen
      {...EDITOR_SCREEN_PROPS}
      footer={<Button label="Save" onPress={submitProfile} disabled={uploading} />}
    >
      {refetchError && <StaleDataBanner error={refetchError} />}
      <Section title="About you" className="gap-4">
        <AboutFields control={control} />
      </Section>
      <Section title="What you can do" className="gap-4">
        <CvImport form={form} />
        <SkillsField control={control} name="skills" label="Skills" />
        <CertificationFields control={control} />
      </Section>
      <Section title="When you can work" className="gap-4">
        <AvailabilityFields control={control} />
      </Section>
    </Screen>
  );
}
