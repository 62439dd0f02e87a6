import type { ReactElement } from 'react';
import { SignUpGuard } from '@/components/accounts/SignUpGuard';
import { RoleChoice } from '@/components/accounts/RoleChoice';

export default function Welcome(): ReactElement {
  return (
    <SignUpGuard>
      <RoleChoice />
    </SignUpGuard>
  );
}
