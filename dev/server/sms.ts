import type { SmsSender } from '@shoal/server/notices/sms';
import { renderMail } from '@shoal/server/platform/mail/template';
import type { Mailer } from '@shoal/server/platform/mail/mailer';

/** Delivers each SMS to the local mailbox. */
export function createLocalSmsSender(mailbox: Mailer): SmsSender {
  return { send: (to, text) => mailbox.send(renderMail({ to, subject: 'SMS', paragraphs: [text] })) };
}
