import { blockRoutes } from '@shoal/core/contract/messages';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useWholeList } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';

export function BlockedPeople(): ReactElement | null {
  const people = useWholeList(blockRoutes.list, {});
  const unblockUser = useWrite(blockRoutes.remove);
  if (people.length === 0) return null;
  return (
    <Section title="Blocked people">
      <Card className="gap-0 p-2 pr-4">
        {people.map(({ user_id, display_name }) => (
          <Row
            key={user_id}
            title={display_name}
            leading={<Avatar name={display_name} />}
            actions={
              <Button
                label="Unblock"
                aria-label={`Unblock ${display_name}`}
                variant="secondary"
                small
                onPress={() => unblockUser({ user_id })}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
