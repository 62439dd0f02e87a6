import type { ReactElement } from 'react';
import { SignUpGuard } from '@/components/accounts/SignUpGuard';
import { Onboarding } from '@/components/profiles/Onboarding';

export default function OnboardingRoute(): ReactElement {
  return (
    <SignUpGuard>
      <Onboarding />
    </SignUpGuard>
  );
}
