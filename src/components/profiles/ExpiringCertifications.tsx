import { type ExpiringCertification, profileRoutes } from '@shoal/core/contract/profiles';
import Award from 'lucide-react-native/icons/award';
import { type ReactElement, useState } from 'react';
import { MessageButton } from '@/components/messages/MessageButton';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { usePages } from '@/hooks/reads';
import { formatDate, plural } from '@/lib/format';

function formatExpiry({ name, expired, expires_on }: ExpiringCertification): string {
  return `${name} ${expired ? 'expired' : 'expires'} on ${formatDate(expires_on)}`;
}

/** For staff: one banner per expiring certification of the assignment's talent. */
export function AssignmentCertifications({ assignmentId }: { assignmentId: string }): ReactElement[] {
  const { data = [] } = usePages(profileRoutes.expiringCertifications, { assignment_id: assignmentId });
  return data.map((certification) => (
    <Banner
      key={certification.id}
      icon={Award}
      tone={certification.expired ? 'bad' : 'warn'}
      message={`${formatExpiry(certification)}.`}
    />
  ));
}

/** For staff: a banner that opens the expiring certifications of all assigned talent. */
export function ExpiringCertifications(): ReactElement | null {
  const query = usePages(profileRoutes.expiringCertifications, {});
  const [open, setOpen] = useState(false);
  if (!query.data?.length) return null;
  const countLabel = `${query.hasNextPage ? 'Over ' : ''}${plural(query.data.length, 'certification')}`;
  return (
    <>
      <Banner
        icon={Award}
        tone="warn"
        message={`${countLabel} to renew`}
        action={{ label: 'See who', onPress: () => setOpen(true) }}
      />
      <Sheet open={open} title="Certifications to renew" scroll={false} onClose={() => setOpen(false)}>
        <PagedList
          query={query}
          flush
          keyOf={({ id }) => id}
          empty={null}
          renderItem={(certification) => (
            <Row
              title={certification.talent_name}
              subtitle={formatExpiry(certification)}
              leading={
                <Avatar name={certification.talent_name} tone={certification.expired ? 'bad' : 'warn'} />
              }
              href={`/talent/${certification.talent_id}`}
              actions={
                <MessageButton userId={certification.talent_id} name={certification.talent_name} iconOnly />
              }
            />
          )}
        />
      </Sheet>
    </>
  );
}
