import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { splitLinks } from '@/lib/messages/links';

/** Renders `text` with its URLs as links. Must be a child of `Text`, whose style it inherits. */
export function LinkedText({ text }: { text: string }): ReactNode {
  return splitLinks(text).map((segment, index) =>
    segment.isLink ? (
      <Link
        key={index}
        href={segment.text}
        target="_blank"
        rel="noopener noreferrer"
        style={{ textDecorationLine: 'underline' }}
      >
        {segment.text}
      </Link>
    ) : (
      segment.text
    ),
  );
}
