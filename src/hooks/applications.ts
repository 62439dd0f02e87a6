import { applicationRoutes } from '@shoal/core/contract/applications';
import type { JobStatus } from '@shoal/core/rules/stages';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { useWrite } from './writes';

/** Returns a function that withdraws after a confirmation dialog, and resolves to false if the user cancels. */
export function useWithdraw(): (job: { id: string; title: string; status: JobStatus }) => Promise<boolean> {
  const withdraw = useWrite(applicationRoutes.withdraw);
  return async ({ id, title, status }) => {
    const isConfirmed = await confirm({
      title: `Withdraw from ${title}?`,
      message:
        status === 'open'
          ? 'You can apply again while the job is open.'
          : 'The job is no longer open, so you will not see it again.',
      confirmLabel: 'Withdraw',
      destructive: true,
    });
    if (!isConfirmed) return false;
    await withdraw({ id });
    toast('You have withdrawn.');
    return true;
  };
}
