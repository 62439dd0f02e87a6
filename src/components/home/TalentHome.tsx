import { poolRoutes } from '@shoal/core/contract/pools';
import type { ReactElement } from 'react';
import { OpenOffers } from '@/components/applications/OpenOffers';
import { ThisWeek } from '@/components/entries/ThisWeek';
import { UpcomingEvents } from '@/components/events/UpcomingEvents';
import { InvitationBanners } from '@/components/imports/InvitationBanners';
import { JobsSection } from '@/components/jobs/JobsSection';
import { NoJobs } from '@/components/jobs/NoJobs';
import { OneSkillAway } from '@/components/jobs/OneSkillAway';
import { UnreadMessages } from '@/components/messages/UnreadMessages';
import { LatestNews } from '@/components/news/LatestNews';
import { AvailabilityOffer } from '@/components/profiles/AvailabilityOffer';
import { useRead } from '@/hooks/reads';
import { useLayout } from '@/hooks/ui/layout';
import { HomeColumns } from './HomeColumns';

export function TalentHome(): ReactElement {
  const { isWide } = useLayout();
  const ownPools = useRead(poolRoutes.list, { own: true }).data?.items;
  // Without a membership the skill, event and news sections are empty, and would compete with the prompt to join a pool.
  const hasPoolSections = ownPools?.some(({ status }) => status === 'member') ?? true;
  const hasSideColumn = isWide && hasPoolSections;
  return (
    <>
      <OpenOffers />
      <InvitationBanners />
      <HomeColumns
        main={
          <>
            <ThisWeek />
            <AvailabilityOffer />
            <JobsSection title="Jobs for you" limit={3} empty={<NoJobs />} />
            {!hasSideColumn && <UnreadMessages />}
            {hasPoolSections && <OneSkillAway />}
          </>
        }
        side={
          hasPoolSections && (
            <>
              {hasSideColumn && <UnreadMessages />}
              <UpcomingEvents />
              <LatestNews />
            </>
          )
        }
      />
    </>
  );
}
