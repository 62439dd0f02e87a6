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

/** Omits the SMTP response text, because it quotes the recipient and a job's error is stored and logged. */
function toJobError({ code, command, responseCode, message }: SmtpError): Error {
  if (!responseCode) return new Error(`The mail was not sent: ${code === 'EENVELOPE' ? code : message}`);
  const reason = `The mail server answered ${responseCode} to ${command}.`;
  // The operator can fix a rejected login or sender, so only a rejected recipient or message is permanent.
  const isPermanent = responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
  return isPermanent ? new PermanentFailure(reason) : new Error(reason);
}

/** Mail contains sign-in codes, so TLS is mandatory unless the host of `url` is a loopback address. */
export function getTlsOptions(url: string): { requireTLS: boolean; ignoreTLS: boolean } {
  const isLoopback = LOOPBACK.test(new URL(url).hostname);
  return { requireTLS: !isLoopback, ignoreTLS: isLoopback };
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    ...getTlsOptions(url),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from }).catch((error: SmtpError) => {
        throw toJobError(error);
      });
    },
  };
}
