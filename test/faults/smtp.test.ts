import { expect, test } from 'vitest';
import { createDeployment } from '../support/deployment';
import { startLoad } from '../support/load';

const deployment = await createDeployment();
const server = await deployment.startSharedProcess();

test.each([
  {
    fault: 'down',
    startFault: deployment.smtpProxy.startOutage,
    waitForFault: () => server.waitForLog(/The mail was not sent/),
  },
  {
    fault: 'stalled',
    startFault: deployment.stallSmtp,
    waitForFault: () => expect.poll(deployment.getStalledMailCount).toBeGreaterThan(1),
  },
  {
    fault: 'rejecting recipients with 451',
    startFault: () => deployment.rejectRecipients(451),
    waitForFault: () => server.waitForLog(/answered 451/),
  },
])('writes continue while SMTP is $fault, and their mail follows', async ({ startFault, waitForFault }) => {
  const load = await startLoad(server);

  startFault();
  await waitForFault();
  await load.waitForProgress();
  deployment.restoreSmtp();

  await load.stopAndVerify();
});
