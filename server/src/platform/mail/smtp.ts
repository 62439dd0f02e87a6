import { createTransport } from 'nodemailer';
import { PermanentFailure } from '../tasks/task';
import type { Mailer } from './mailer';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const TIMEOUT_MS = 20_000;

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Leaves out the mail server's own words: they quote the address, and a job's error is stored and logged. */
function toFailure({ code, command, responseCode, message }: SmtpError): Error {
  if (!responseCode) return new Error(`The mail was not sent: ${code === 'EENVELOPE' ? code : message}`);
  const reason = `The mail server answered ${responseCode} to ${command}.`;
  // A refused login or sender can be put right, and the mail then goes out. A refused recipient or text cannot.
  const isFinal = responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
  return isFinal ? new PermanentFailure(reason) : new Error(reason);
}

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
      await transport.sendMail({ ...mail, from }).catch((error: SmtpError) => {
        throw toFailure(error);
      });
    },
  };
}
