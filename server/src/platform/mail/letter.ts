import escapeHtml from 'escape-html';
import type { Mail } from './mailer';

interface Link {
  label: string;
  url: string;
}

/** What a mail says. All of it is plain text. */
export interface Letter {
  to: string;
  subject: string;
  /** Shown large, and first in the text part. */
  code?: string;
  paragraphs: string[];
  action?: Link;
  /** The way to stop mail of this kind. With `oneClick`, a POST to its address is enough. */
  optOut?: Link & { oneClick?: boolean };
}

function anchor({ label, url }: Link, style: string): string {
  return `<p style="margin:24px 0 0"><a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a></p>`;
}

const BUTTON =
  'display:inline-block;padding:12px 20px;border-radius:12px;background:#7b2cbf;color:#fff;font-weight:700;text-decoration:none';

function html({ subject, code, paragraphs, action, optOut }: Letter): string {
  return `<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px;background:#09090b;font:16px/1.5 'Source Sans 3',Helvetica,Arial,sans-serif">
<div style="max-width:480px;margin:auto;padding:32px;border-radius:16px;background:#18181b;color:#e4e4e7">
<p style="margin:0;color:#c77dff;font-size:20px;font-weight:800">Shoal</p>
<h1 style="margin:16px 0;color:#fff;font-size:22px">${escapeHtml(subject)}</h1>
${code ? `<p style="color:#fff;font-size:36px;font-weight:800;letter-spacing:8px;margin:16px 0">${escapeHtml(code)}</p>` : ''}
${paragraphs.map((paragraph) => `<p style="white-space:pre-line">${escapeHtml(paragraph)}</p>`).join('\n')}
${action ? anchor(action, BUTTON) : ''}
${optOut ? anchor(optOut, 'color:#a1a1aa;font-size:14px') : ''}
</div>
</body>
</html>`;
}

function headers({ optOut }: Letter): Mail['headers'] {
  return (
    optOut && {
      'List-Unsubscribe': `<${optOut.url}>`,
      ...(optOut.oneClick && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
    }
  );
}

export function toMail(letter: Letter): Mail {
  const links = [letter.action, letter.optOut].map((link) => link && `${link.label}: ${link.url}`);
  const text = [letter.code, ...letter.paragraphs, ...links].filter(Boolean).join('\n\n');
  return { to: letter.to, subject: letter.subject, text, html: html(letter), headers: headers(letter) };
}
