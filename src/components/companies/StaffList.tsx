import { type Colleague, companyRoutes } from '@shoal/core/contract/companies';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Loadable } from '@/components/ui/Loadable';
import { Section } from '@/components/ui/Section';
import { useAllPages } from '@/hooks/reads';
import { DepartureSheet } from './DepartureSheet';
import { StaffRow } from './StaffRow';

export function StaffList(): ReactElement {
  const query = useAllPages(companyRoutes.staff, {});
  const [departingColleague, setDepartingColleague] = useState<Colleague>();
  return (
    <Section title="Staff">
      <Loadable query={query}>
        {(staff) => (
          <Card className="gap-0 p-2">
            {staff.map((colleague) => (
              <StaffRow
                key={colleague.id}
                colleague={colleague}
                isOnlyStaffMember={staff.length === 1}
                onRemove={() => setDepartingColleague(colleague)}
              />
            ))}
          </Card>
        )}
      </Loadable>
      {departingColleague && (
        <DepartureSheet
          colleague={departingColleague}
          isOnlyStaffMember={query.data?.length === 1}
          onClose={() => setDepartingColleague(undefined)}
        />
      )}
    </Section>
  );
}
