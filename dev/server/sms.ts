import type { SmsSender } from '@shoal/server/notices/sms';
import { toMail } from '@shoal/server/platform/mail/letter';
import type { Mailer } from '@shoal/server/platform/mail/mailer';

/** Delivers each SMS to the local mailbox. */
export function createLocalSmsSender(mailbox: Mailer): SmsSender {
  return { send: (to, text) => mailbox.send(toMail({ to, subject: 'SMS', paragraphs: [text] })) };
}
