import { accountRoutes } from '@shoal/core/contract/accounts';
import { profileRoutes } from '@shoal/core/contract/profiles';
import { type ReactElement, useState } from 'react';
import { Screen } from '@/components/ui/Screen';
import { StepButtons } from '@/components/ui/StepButtons';
import { Steps } from '@/components/ui/Steps';
import { useRefreshUser } from '@/hooks/accounts';
import { useIsUploading } from '@/hooks/files';
import { type ProfileValues, useProfileForm } from '@/hooks/profiles';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { type Step, useSteps } from '@/hooks/ui/steps';
import { useWrite } from '@/hooks/writes';
import { today } from '@/lib/today';
import type { Coordinates } from '@/services/location';
import { AboutFields } from './AboutFields';
import { AvailabilityFields } from './AvailabilityFields';
import { CertificationFields } from './CertificationFields';
import { CvImport } from './CvImport';
import { LocationToggle } from './LocationToggle';
import { SkillsField } from './SkillsField';

const STEPS: Step<ProfileValues>[] = [
  { title: 'About you', fields: ['display_name', 'headline', 'city', 'employment_status'] },
  { title: 'What you can do', fields: ['skills', 'certifications'] },
  { title: 'When you can work', fields: ['available_from', 'hours_per_week', 'remote_ok'] },
];

interface Props {
  initialValues?: Partial<ProfileValues>;
  subtitle?: string;
  finishLabel?: string;
  /** Runs after the profile is saved, before the redirect. */
  onSaved?: () => Promise<void>;
}

export function Onboarding({
  initialValues,
  subtitle,
  finishLabel = 'Finish',
  onSaved,
}: Props): ReactElement {
  const updateMe = useWrite(accountRoutes.updateMe, { refresh: [] });
  const saveProfile = useWrite(profileRoutes.save, { refresh: [] });
  const refreshUser = useRefreshUser();
  const isUploading = useIsUploading();
  const [coordinates, setCoordinates] = useState<Coordinates | null>(null);
  const form = useProfileForm({
    display_name: '',
    headline: '',
    city: '',
    employment_status: undefined,
    skills: [],
    certifications: [],
    available_from: today(),
    hours_per_week: 40,
    remote_ok: false,
    ...initialValues,
  });
  const { control } = form;
  const stepper = useSteps(form, STEPS);
  const { stepIndex } = stepper;
  const releaseGuard = useLeaveGuard(form.formState.isDirty);

  const finishOnboarding = form.submit(async (values) => {
    if (coordinates) await updateMe(coordinates);
    await saveProfile(values);
    releaseGuard();
    await onSaved?.();
    await refreshUser();
  });

  return (
    <Screen
      title="Set up your profile"
      subtitle={subtitle}
      back="/welcome"
      wash
      footer={
        <StepButtons
          stepper={stepper}
          submitAction={{ label: finishLabel, onPress: finishOnboarding }}
          disabled={isUploading}
        />
      }
    >
      <Steps steps={STEPS.map(({ title }) => title)} current={stepIndex} />
      {stepIndex === 0 && (
        <>
          <AboutFields control={control} />
          <LocationToggle enabled={coordinates !== null} onChange={setCoordinates} />
        </>
      )}
      {stepIndex === 1 && (
        <>
          <CvImport form={form} />
          <SkillsField
            control={control}
            name="skills"
            label="Skills"
            hint="Jobs are matched to these. Add each one, then set your level."
          />
          <CertificationFields control={control} />
        </>
      )}
      {stepIndex === 2 && <AvailabilityFields control={control} />}
    </Screen>
  );
}
