import type { ReactElement } from 'react';
import { OpenOffers } from '@/components/applications/OpenOffers';
import { ThisWeek } from '@/components/entries/ThisWeek';
import { UpcomingEvents } from '@/components/events/UpcomingEvents';
import { JobsSection } from '@/components/jobs/JobsSection';
import { NoJobs } from '@/components/jobs/NoJobs';
import { OneSkillAway } from '@/components/jobs/OneSkillAway';
import { UnreadMessages } from '@/components/messages/UnreadMessages';
import { LatestNews } from '@/components/news/LatestNews';
import { AvailabilityOffer } from '@/components/profiles/AvailabilityOffer';
import { HomeColumns } from './HomeColumns';

export function TalentHome(): ReactElement {
  return (
    <>
      <OpenOffers />
      <AvailabilityOffer />
      <HomeColumns
        main={
          <>
            <ThisWeek />
            <JobsSection title="Jobs for you" limit={3} empty={<NoJobs />} />
            <OneSkillAway />
          </>
        }
        side={
          <>
            <UnreadMessages />
            <UpcomingEvents />
            <LatestNews />
          </>
        }
      />
    </>
  );
}
