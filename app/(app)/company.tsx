import { companyRoutes } from '@shoal/core/contract/companies';
import type { ReactElement } from 'react';
import { CompanyDetails } from '@/components/companies/CompanyDetails';
import { PendingInvitations } from '@/components/companies/PendingInvitations';
import { StaffList } from '@/components/companies/StaffList';
import { LoadableRecord } from '@/components/ui/LoadableGroup';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/reads';
import { useUser } from '@/stores/session';

export default function CompanyScreen(): ReactElement {
  const company = useRead(companyRoutes.get, {});
  const isAdmin = useUser().role === 'admin';
  return (
    <Screen title="Company">
      <LoadableRecord query={company}>
        {(details) => (
          <>
            <CompanyDetails company={details} canEdit={isAdmin} />
            <StaffList />
            {isAdmin && <PendingInvitations />}
          </>
        )}
      </LoadableRecord>
    </Screen>
  );
}
