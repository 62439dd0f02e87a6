import escapeHtml from 'escape-html';
import type { Mail } from './mailer';

interface Link {
  label: string;
  url: string;
}

/** Every field is plain text, and is escaped in the HTML part. */
interface MailContent {
  to: string;
  subject: string;
  /** Rendered large in the HTML part, and first in the text part. */
  code?: string;
  paragraphs: string[];
  action?: Link;
  /** The unsubscribe link. With `oneClick`, a POST to `url` unsubscribes (RFC 8058). */
  optOut?: Link & { oneClick?: boolean };
}

const BODY_FONT = "font-family:'Source Sans 3','Segoe UI',Helvetica,Arial,sans-serif";
const HEADING_FONT = "font-family:Outfit,'Segoe UI',Helvetica,Arial,sans-serif;font-weight:700";
// Outlook on Windows ignores padding and backgrounds outside table cells.
const LAYOUT_TABLE = 'role="presentation" cellpadding="0" cellspacing="0" border="0"';

function renderCode(code: string): string {
  return `<p style="margin:16px 0 0;padding:16px;border-radius:12px;background:#27272a;color:#ffffff;${HEADING_FONT};font-size:32px;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`;
}

function renderParagraph(text: string): string {
  return `<p style="margin:16px 0 0;white-space:pre-line">${escapeHtml(text)}</p>`;
}

function renderButton({ label, url }: Link): string {
  return `<table ${LAYOUT_TABLE} style="margin-top:24px"><tr><td bgcolor="#7b2cbf" style="border-radius:12px">
<a href="${escapeHtml(url)}" style="display:inline-block;padding:12px 24px;color:#ffffff;${HEADING_FONT};text-decoration:none">${escapeHtml(label)}</a>
</td></tr></table>`;
}

function renderFooter({ label, url }: Link): string {
  return `<tr><td style="padding:16px 24px;${BODY_FONT};font-size:14px"><a href="${escapeHtml(url)}" style="color:#a1a1aa">${escapeHtml(label)}</a></td></tr>`;
}

function renderHtml({ subject, code, paragraphs, action, optOut }: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;background:#09090b">
<table ${LAYOUT_TABLE} width="100%" bgcolor="#09090b"><tr><td align="center" style="padding:24px 16px">
<table ${LAYOUT_TABLE} width="100%" style="max-width:520px;table-layout:fixed">
<tr><td bgcolor="#7b2cbf" style="padding:16px 24px;border-radius:16px 16px 0 0;background-image:linear-gradient(100deg,#7b2cbf 30%,#ea698b 75%,#ff8c42);color:#ffffff;${HEADING_FONT};font-size:24px">Shoal</td></tr>
<tr><td bgcolor="#18181b" style="padding:24px;border-radius:0 0 16px 16px;color:#e4e4e7;${BODY_FONT};font-size:16px;line-height:1.5;overflow-wrap:break-word">
<h1 style="margin:0;color:#ffffff;${HEADING_FONT};font-size:22px;line-height:1.3">${escapeHtml(subject)}</h1>
${code ? renderCode(code) : ''}
${paragraphs.map(renderParagraph).join('\n')}
${action ? renderButton(action) : ''}
</td></tr>
${optOut ? renderFooter(optOut) : ''}
</table>
</td></tr></table>
</body>
</html>`;
}

function renderText({ subject, code, paragraphs, action, optOut }: MailContent): string {
  const links = [action, optOut].map((link) => link && `${link.label}: ${link.url}`);
  return [code ?? subject, ...paragraphs, ...links].filter(Boolean).join('\n\n');
}

function buildHeaders({ optOut }: MailContent): Mail['headers'] {
  if (!optOut) return undefined;
  return {
    'List-Unsubscribe': `<${optOut.url}>`,
    ...(optOut.oneClick && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
  };
}

export function renderMail(content: MailContent): Mail {
  const { to, subject } = content;
  return {
    to,
    subject,
    text: renderText(content),
    html: renderHtml(content),
    headers: buildHeaders(content),
  };
}
