import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createHistory,
  hasGap,
  mergeMessages,
  mergeMissedMessages,
  mergeOlderPage,
} from '@/lib/messages/history';

const buildMessages = (seqs) => seqs.map((seq) => ({ seq }));
const buildHistory = (seqs) => createHistory({ items: buildMessages(seqs), next_cursor: 'older' });

test('messages merged in any order are sorted and deduplicated by seq', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 6 })), (seqs) => {
      const history = seqs.reduce(
        (merged, seq) => mergeMessages(merged, buildMessages([seq])),
        buildHistory([]),
      );

      expect(history.messages).toEqual(buildMessages([...new Set(seqs)].sort()));
    }),
  );
});

test('a consecutive message advances syncedSeq', () => {
  expect(mergeMessages(buildHistory([4, 5]), buildMessages([6])).syncedSeq).toBe(6);
});

test('a message after a gap does not advance syncedSeq', () => {
  const history = mergeMessages(buildHistory([4, 5]), buildMessages([8]));

  expect(history.syncedSeq).toBe(5);
  expect(hasGap(history)).toBe(true);
});

test('missed messages close a gap', () => {
  const history = mergeMessages(buildHistory([4, 5]), buildMessages([8]));

  expect(mergeMissedMessages(history, buildMessages([6, 7]))).toMatchObject({
    syncedSeq: 8,
    messages: buildMessages([4, 5, 6, 7, 8]),
  });
});

test('a seq that the server has deleted is not a gap', () => {
  expect(hasGap(mergeMissedMessages(buildHistory([1, 3]), buildMessages([6])))).toBe(false);
});

test('an older page is prepended and replaces olderCursor', () => {
  const history = mergeOlderPage(buildHistory([3, 4]), { items: buildMessages([1, 2]), next_cursor: null });

  expect(history).toEqual({ messages: buildMessages([1, 2, 3, 4]), syncedSeq: 4, olderCursor: null });
});
