import { type MessageReport, moderationRoutes } from '@shoal/core/contract/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useWrite } from '@/hooks/writes';
import { formatInstant, formatRelative } from '@/lib/format';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { MessageButton } from './MessageButton';
import { QuotedMessage } from './QuotedMessage';

const OUTCOMES = {
  dismissed: {
    confirmation: {
      title: 'Dismiss this report?',
      message: 'The message stays, and the person who reported it is told.',
      confirmLabel: 'Dismiss',
    },
    result: { label: 'Report dismissed', tone: 'neutral' },
  },
  removed: {
    confirmation: {
      title: 'Remove this message?',
      message: 'It goes from the conversation for good, and both people are told.',
      confirmLabel: 'Remove',
      destructive: true,
    },
    result: { label: 'Message removed', tone: 'bad' },
  },
} as const;

export function ReportedMessage({ report }: { report: MessageReport }): ReactElement {
  const handleReport = useWrite(moderationRoutes.handle);

  async function confirmOutcome(outcome: keyof typeof OUTCOMES): Promise<void> {
    if (!(await confirm(OUTCOMES[outcome].confirmation))) return;
    await handleReport({ id: report.id, outcome });
    toast(`${OUTCOMES[outcome].result.label}.`);
  }

  return (
    <Card aria-label={`Message from ${report.sender_name}`} className="gap-3">
      <Row
        className="-m-2"
        leading={<Avatar name={report.sender_name} />}
        title={report.sender_name}
        subtitle={`Sent ${formatInstant(report.sent_at)}`}
        actions={<MessageButton iconOnly userId={report.sender_id} name={report.sender_name} />}
      />
      <QuotedMessage body={report.body} />
      <View>
        <Text variant="small">
          Reported by {report.reporter_name}, {formatRelative(report.created_at)}
        </Text>
        {!!report.reason && <Text tone="soft">{report.reason}</Text>}
      </View>
      {report.outcome ? (
        <View className="flex-row flex-wrap items-center gap-2">
          <Pill {...OUTCOMES[report.outcome].result} />
          <Text variant="small">by {report.handled_by_name}</Text>
        </View>
      ) : (
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button label="Dismiss" variant="secondary" small onPress={() => confirmOutcome('dismissed')} />
          <Button label="Remove message" variant="danger" small onPress={() => confirmOutcome('removed')} />
        </View>
      )}
    </Card>
  );
}
