import { phoneRoutes } from '@shoal/core/contract/notices';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useRead } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';
import { confirm } from '@/stores/confirm';
import { PhoneSheet } from './PhoneSheet';

/** Shows nothing where the server cannot send SMS, unless it still holds a number to remove. */
export function PhoneSettings(): ReactElement | null {
  const phone = useRead(phoneRoutes.read, {}).data;
  const removePhone = useWrite(phoneRoutes.remove);
  const [adding, setAdding] = useState(false);
  if (!phone?.offered && !phone?.number) return null;

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: 'Remove this number?',
      message: 'Sign-in codes will come by e-mail only.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (sure) await removePhone({});
  }

  return (
    <Section title="Sign-in codes by SMS">
      <Card className="p-2 pr-4">
        <Row
          leading={<IconTile icon={Smartphone} />}
          title={phone.number ?? 'No phone number'}
          subtitle={phone.number ? 'Codes come here and by e-mail.' : 'Get your codes by SMS too.'}
          actions={
            phone.number ? (
              <Button
                label="Remove"
                aria-label="Remove phone number"
                variant="secondary"
                small
                onPress={remove}
              />
            ) : (
              <Button
                label="Add"
                aria-label="Add phone number"
                variant="secondary"
                small
                onPress={() => setAdding(true)}
              />
            )
          }
        />
      </Card>
      {adding && <PhoneSheet onClose={() => setAdding(false)} />}
    </Section>
  );
}
