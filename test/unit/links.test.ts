import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitLinks } from '@/lib/messages/links';

test.each([
  ['See https://example.com/a?b=1#c today', ['https://example.com/a?b=1#c']],
  ['Is it http://example.com/a?', ['http://example.com/a']],
  ['The map (https://example.com/map).', ['https://example.com/map']],
  ['https://example.com/Weld_(metal)', ['https://example.com/Weld_(metal)']],
  ['https://a.example\nhttps://b.example', ['https://a.example', 'https://b.example']],
  ['javascript:alert(1) file:///notes.txt https://', []],
])('the links in %j are %j', (text, expectedLinks) => {
  const links = splitLinks(text).filter(({ isLink }) => isLink);

  expect(links.map((link) => link.text)).toEqual(expectedLinks);
});

test('the segments concatenate to the input', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.string(), fc.webUrl())), (fragments) => {
      const input = fragments.join('');

      expect(
        splitLinks(input)
          .map(({ text }) => text)
          .join(''),
      ).toBe(input);
    }),
  );
});
