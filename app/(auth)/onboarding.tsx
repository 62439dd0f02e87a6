import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SignUpGuard } from '@/components/accounts/SignUpGuard';
import { InvitedOnboarding } from '@/components/imports/InvitedOnboarding';
import { Onboarding } from '@/components/profiles/Onboarding';

export default function OnboardingRoute(): ReactElement {
  const { invitation_id } = useLocalSearchParams<{ invitation_id?: string }>();
  return (
    <SignUpGuard>
      {invitation_id ? <InvitedOnboarding invitationId={invitation_id} /> : <Onboarding />}
    </SignUpGuard>
  );
}
