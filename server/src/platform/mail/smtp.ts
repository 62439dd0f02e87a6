import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const TIMEOUT_MS = 20_000;

export function smtpMailer(url: string, from: string): Mailer {
  // Mail carries sign-in codes, so it leaves this machine only over TLS.
  const onThisMachine = LOOPBACK.test(new URL(url).hostname);
  const transport = createTransport({
    url,
    requireTLS: !onThisMachine,
    ignoreTLS: onThisMachine,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
