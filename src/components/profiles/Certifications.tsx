import type { Certification, Profile } from '@shoal/core/contract/profiles';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { StoredFile } from '@/components/files/StoredFile';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format';

function validity({ expires_on, expired }: Certification): string {
  if (expires_on === null) return 'Does not expire';
  return `${expired ? 'Ended' : 'Valid until'} ${formatDate(expires_on)}`;
}

export function Certifications({ certifications }: Pick<Profile, 'certifications'>): ReactElement {
  return (
    <Card className="gap-0 p-2">
      {certifications.length === 0 && (
        <Text tone="muted" className="p-2">
          No certifications listed.
        </Text>
      )}
      {certifications.map((held) => (
        <Row
          key={held.id}
          title={held.name}
          subtitle={`${held.issuer} · ${validity(held)}`}
          leading={<IconTile icon={Award} tone={held.expired ? 'neutral' : 'good'} />}
          trailing={held.expired && <Pill tone="bad" label="Expired" />}
          actions={held.file_url && <StoredFile url={held.file_url} label={held.name} size={44} />}
        />
      ))}
    </Card>
  );
}
