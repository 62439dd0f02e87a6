import { alertRoutes, TOPIC_NAMES } from '@shoal/core/contract/notices';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { AuthFrame } from '@/components/shell/AuthFrame';
import { Button } from '@/components/ui/Button';
import { useWrite } from '@/hooks/writes';

/** Waits for a press, because mail scanners open every link. */
export default function Unsubscribe(): ReactElement {
  const link = alertRoutes.unsubscribe.input.safeParse(useLocalSearchParams()).data;
  const unsubscribe = useWrite(alertRoutes.unsubscribe);
  const [done, setDone] = useState(false);
  const settings = <Button label="Open settings" variant="secondary" href="/settings" />;
  if (!link) {
    return (
      <AuthFrame
        title="This link is incomplete"
        subtitle="Open it again from the mail, or turn the e-mail off in Settings."
      >
        {settings}
      </AuthFrame>
    );
  }

  const topic = TOPIC_NAMES[link.topic].toLowerCase();
  return (
    <AuthFrame
      title={done ? 'E-mail turned off' : 'Turn off this e-mail?'}
      subtitle={`You will get no more e-mail about ${topic}. Your inbox in Shoal still keeps every notice.`}
    >
      {!done && <Button label="Turn off" onPress={() => unsubscribe(link).then(() => setDone(true))} />}
      {settings}
    </AuthFrame>
  );
}
