import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

type ReceivedMail = ParsedMail & { recipient?: string };

export interface Mailbox {
  url: string;
  /** What has arrived and has not been taken. */
  unread: ReceivedMail[];
  /** Waits for the next mail to that address whose subject matches. */
  take(recipient: string, subject?: RegExp): Promise<ReceivedMail>;
  takeCode(recipient: string): Promise<string>;
  close(): Promise<void>;
}

const MAIL_TIMEOUT_MS = 30_000;

/** A real SMTP server on loopback. `options.onRcptTo` can delay or reject a recipient. */
export async function openMailbox(options: SMTPServerOptions = {}): Promise<Mailbox> {
  const unread: ReceivedMail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    greetingDelay: 0,
    closeTimeout: 100,
    ...options,
    onData(stream, { envelope }, done): void {
      simpleParser(stream).then((mail) => {
        unread.push({ ...mail, recipient: envelope.rcptTo[0]?.address });
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail is no fault of the mailbox.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  async function take(recipient: string, subject = /./): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    for (;;) {
      const mail = unread.find((each) => each.recipient === recipient && subject.test(each.subject ?? ''));
      if (mail) {
        unread.splice(unread.indexOf(mail), 1);
        return mail;
      }
      await once(arrivals, 'mail', { signal }).catch(() => {
        throw new Error(`No mail matching ${subject} came to ${recipient}.`);
      });
    }
  }

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    unread,
    take,
    takeCode: async (recipient) =>
      /\d{6}/.exec((await take(recipient, /sign-in code/)).text ?? '')?.[0] ?? '',
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
