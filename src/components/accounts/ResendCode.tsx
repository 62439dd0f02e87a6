import { accountRoutes, RESEND_SECONDS } from '@shoal/core/contract/accounts';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useWrite } from '@/hooks/writes';
import { toast } from '@/stores/toast';

export function ResendCode({ email, onSent }: { email: string; onSent: () => void }): ReactElement {
  const requestCode = useWrite(accountRoutes.requestCode);
  const [secondsLeft, setSecondsLeft] = useState(RESEND_SECONDS);
  const isCoolingDown = secondsLeft > 0;

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    // Computed from `sentAt`, because timers pause while the app is in the background.
    const sentAt = dayjs();
    const timer = setInterval(() => setSecondsLeft(RESEND_SECONDS - dayjs().diff(sentAt, 'second')), 250);
    return () => clearInterval(timer);
  }, [isCoolingDown]);

  async function resendCode(): Promise<void> {
    await requestCode({ email });
    setSecondsLeft(RESEND_SECONDS);
    toast('We sent a new code.', { tone: 'good' });
    onSent();
  }

  return isCoolingDown ? (
    <Text
      variant="small"
      className="py-3 text-center"
    >{`No mail? You can ask again in ${secondsLeft} s.`}</Text>
  ) : (
    <Button variant="ghost" small label="Send a new code" onPress={resendCode} />
  );
}
