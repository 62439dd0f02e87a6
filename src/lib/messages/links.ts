interface TextSegment {
  text: string;
  isLink: boolean;
}

/** An http(s) URL with balanced parentheses. The last group excludes trailing sentence punctuation. */
const URL_PATTERN = /(https?:\/\/(?:[^\s<>"()]|\([^\s()]*\))*(?:[^\s<>"().,;:!?']|\([^\s()]*\)))/i;

export function splitLinks(text: string): TextSegment[] {
  // With one capture group, `split` puts the matches at the odd indexes.
  return text
    .split(URL_PATTERN)
    .map((segment, index) => ({ text: segment, isLink: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
