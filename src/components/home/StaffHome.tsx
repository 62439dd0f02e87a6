import { homeRoutes } from '@shoal/core/contract/home';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactElement } from 'react';
import { UpcomingEvents } from '@/components/events/UpcomingEvents';
import { JobsSection } from '@/components/jobs/JobsSection';
import { UnreadMessages } from '@/components/messages/UnreadMessages';
import { ExpiringCertifications } from '@/components/profiles/ExpiringCertifications';
import { RedeploymentSection } from '@/components/redeployment/RedeploymentFigures';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loadable } from '@/components/ui/Loadable';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRead } from '@/hooks/reads';
import { useLayout } from '@/hooks/ui/layout';
import { FirstSteps } from './FirstSteps';
import { HomeColumns } from './HomeColumns';
import { PendingCounts } from './PendingCounts';
import { ScarceSkills } from './ScarceSkills';
import { Shortcuts } from './Shortcuts';

export function StaffHome(): ReactElement {
  const { isPhone } = useLayout();
  const homeQuery = useRead(homeRoutes.get, {});
  return (
    <>
      <Loadable query={homeQuery} skeleton={<Skeleton rows={1} />}>
        {(home) => (
          <>
            {home.first_steps.pool && <PendingCounts home={home} />}
            {!home.first_steps.hire && <FirstSteps completedSteps={home.first_steps} />}
          </>
        )}
      </Loadable>
      <ExpiringCertifications />
      {isPhone && <Shortcuts />}
      <HomeColumns
        main={
          <JobsSection
            title="Open jobs"
            limit={isPhone ? 3 : 6}
            empty={
              <EmptyState
                icon={Briefcase}
                title="No open jobs"
                action={{ label: 'Write a job', href: '/edit-job' }}
              />
            }
          />
        }
        side={
          <>
            <UnreadMessages />
            <RedeploymentSection />
            <ScarceSkills />
            <UpcomingEvents />
          </>
        }
      />
    </>
  );
}
