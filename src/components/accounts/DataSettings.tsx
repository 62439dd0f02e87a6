import { accountRoutes } from '@shoal/core/contract/accounts';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useDownload } from '@/hooks/writes';
import { DeletionSheet } from './DeletionSheet';

export function DataSettings(): ReactElement {
  const download = useDownload(accountRoutes.exportMe);
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Section title="Your data">
      <Card className="gap-0 p-2 pr-4">
        <Row
          title="Export my data"
          subtitle="Your records and uploads, in one ZIP file."
          actions={
            <Button
              label="Export"
              aria-label="Export my data"
              variant="secondary"
              small
              onPress={() => download({})}
            />
          }
        />
        <Row
          title="Delete my account"
          subtitle="You first see what would be lost."
          actions={
            <Button
              label="Delete"
              aria-label="Delete my account"
              variant="danger"
              small
              onPress={() => setIsDeleting(true)}
            />
          }
        />
      </Card>
      {isDeleting && <DeletionSheet onClose={() => setIsDeleting(false)} />}
    </Section>
  );
}
