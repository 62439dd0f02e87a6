import { applicationRoutes } from '@shoal/core/contract/applications';
import type { JobDetail } from '@shoal/core/contract/jobs';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { useWrite } from './writes';

const WITHDRAWAL_TEXTS = {
  application: { question: 'Withdraw from', confirmLabel: 'Withdraw', result: 'You have withdrawn.' },
  offer: { question: 'Decline the offer for', confirmLabel: 'Decline offer', result: 'Offer declined.' },
};

type Withdraw = (
  job: Pick<JobDetail, 'id' | 'title' | 'status'>,
  subject?: keyof typeof WITHDRAWAL_TEXTS,
) => Promise<boolean>;

/** Returns a function that withdraws after a confirmation dialog, and resolves to false if the user cancels. */
export function useWithdraw(): Withdraw {
  const withdraw = useWrite(applicationRoutes.withdraw);
  return async ({ id, title, status }, subject = 'application') => {
    const { question, confirmLabel, result } = WITHDRAWAL_TEXTS[subject];
    const isConfirmed = await confirm({
      title: `${question} ${title}?`,
      message:
        status === 'open'
          ? 'You can apply again while the job is open.'
          : 'The job is no longer open, so you will not see it again.',
      confirmLabel,
      destructive: true,
    });
    if (!isConfirmed) return false;
    await withdraw({ id });
    toast(result);
    return true;
  };
}
