import { renderMail } from '@shoal/server/platform/mail/template';
import { expect, test } from 'vitest';

const CONTENT = {
  to: 'ana@example.com',
  subject: 'You have an offer',
  paragraphs: ['Douro Marine would like to hire you.'],
  action: { label: 'Open in Shoal', url: 'https://shoal.example/applications' },
  optOut: { label: 'Turn off', url: 'https://shoal.example/unsubscribe', oneClick: true },
};

test('the text part has the subject, the paragraphs and both links', () => {
  expect(renderMail(CONTENT).text.split('\n\n')).toEqual([
    'You have an offer',
    'Douro Marine would like to hire you.',
    'Open in Shoal: https://shoal.example/applications',
    'Turn off: https://shoal.example/unsubscribe',
  ]);
});

test('the HTML part escapes every field', () => {
  const markup = '"><script>';
  const link = { label: markup, url: markup };

  const { html } = renderMail({
    ...CONTENT,
    subject: markup,
    code: markup,
    paragraphs: [markup],
    action: link,
    optOut: link,
  });

  expect(html).toContain('&quot;&gt;&lt;script&gt;');
  expect(html).not.toContain('<script>');
});

test('a one-click optOut adds both unsubscribe headers', () => {
  expect(renderMail(CONTENT).headers).toEqual({
    'List-Unsubscribe': '<https://shoal.example/unsubscribe>',
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  });
});
