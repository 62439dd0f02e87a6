import type { ReactElement } from 'react';
import { SignUpGuard } from '@/components/accounts/SignUpGuard';
import { NewCompany } from '@/components/accounts/NewCompany';
import { AccentProvider } from '@/components/ui/AccentProvider';

export default function NewCompanyRoute(): ReactElement {
  return (
    <SignUpGuard>
      <AccentProvider side="staff" className="flex-1">
        <NewCompany />
      </AccentProvider>
    </SignUpGuard>
  );
}
