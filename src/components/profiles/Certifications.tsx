import type { Certification, Profile } from '@shoal/core/contract/profiles';
import { isExpiringSoon } from '@shoal/core/rules/certifications';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StoredFile } from '@/components/files/StoredFile';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatDate } from '@/lib/format';
import { today } from '@/lib/today';

function formatValidity({ expires_on, expired }: Certification): string {
  if (expires_on === null) return 'Does not expire';
  return `${expired ? 'Was valid' : 'Valid'} until ${formatDate(expires_on)}`;
}

export function Certifications({ certifications }: Pick<Profile, 'certifications'>): ReactElement {
  return (
    <Section title="Certifications">
      <Card className="gap-4">
        {certifications.length === 0 && <Text tone="muted">No certifications listed yet.</Text>}
        {certifications.map((certification) => (
          <WrappingRow
            key={certification.id}
            leading={<IconTile icon={Award} tone={certification.expired ? 'neutral' : 'good'} />}
            trailing={
              !!certification.file_url && (
                <StoredFile url={certification.file_url} label={certification.name} size={48} />
              )
            }
          >
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="strong" className="shrink">
                {certification.name}
              </Text>
              {certification.expired && <Pill tone="bad" label="Expired" />}
              {isExpiringSoon(certification, today()) && <Pill tone="warn" label="Expires soon" />}
            </View>
            <Text variant="small">{certification.issuer}</Text>
            <Text variant="small">{formatValidity(certification)}</Text>
          </WrappingRow>
        ))}
      </Card>
    </Section>
  );
}
