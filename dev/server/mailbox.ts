import type { Mail, Mailer } from '@shoal/server/platform/mail/mailer';
import escapeHtml from 'escape-html';
import { Router } from 'express';

export const MAILBOX_PATH = '/dev/mailbox';
const MOST_KEPT = 50;

function show({ to, subject, html }: Mail, index: number): string {
  return `<details ${index === 0 ? 'open' : ''}>
    <summary><b>${escapeHtml(subject)}</b> to ${escapeHtml(to)}</summary>
    <iframe title="${escapeHtml(subject)}" srcdoc="${escapeHtml(`<base target="_blank">${html}`)}"></iframe>
  </details>`;
}

/** Sends nothing: it keeps the latest mail, and shows it on a page. */
export function localMailer(): Mailer & { page: Router } {
  let kept: Mail[] = [];
  return {
    send(mail) {
      kept = [mail, ...kept].slice(0, MOST_KEPT);
      return Promise.resolve();
    },
    page: Router().get(MAILBOX_PATH, (_, response) => {
      response.send(`<!doctype html>
        <html lang="en"><title>Mailbox</title><meta name="viewport" content="width=device-width">
        <style>
          body { max-width: 640px; margin: auto; padding: 16px; background: #09090b; color: #fafafa; font: 16px system-ui }
          summary { padding: 12px 0; cursor: pointer }
          iframe { width: 100%; height: 440px; border: 0 }
        </style>
        <h1>Mailbox</h1>${kept.map(show).join('') || '<p>No mail yet. Ask for a sign-in code, then reload this page.</p>'}`);
    }),
  };
}
