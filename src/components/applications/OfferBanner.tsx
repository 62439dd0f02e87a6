import type { JobDetail } from '@shoal/core/contract/jobs';
import type { ReactElement } from 'react';
import { useOpenThread } from '@/components/messages/MessageButton';
import { Banner } from '@/components/ui/Banner';
import { APPLICATION_STATUS_PILLS } from './labels';

/** Only staff can hire, so talent accept an offer by messaging `contact`. */
export function OfferBanner({ contact }: { contact: NonNullable<JobDetail['contact']> }): ReactElement {
  const openThread = useOpenThread();
  const { tone, icon } = APPLICATION_STATUS_PILLS.offered;
  return (
    <Banner
      tone={tone}
      icon={icon}
      message={`Tell ${contact.name} whether you take the offer.`}
      action={{ label: 'Reply', onPress: () => openThread(contact.id) }}
    />
  );
}
