import { expect, test } from 'vitest';
import { selectBestMatches } from '@/lib/best-matches';

const buildMatch = (score, fields = {}) => ({ fit: { score }, invited: false, stage: null, ...fields });

test('a member is selected before an invitee with the same score', () => {
  const member = buildMatch(90);
  expect(selectBestMatches([buildMatch(90, { invited: true }), member], 1)).toEqual([member]);
});

test('an invitee is selected before a member with a lower score', () => {
  const invitee = buildMatch(90, { invited: true });
  expect(selectBestMatches([invitee, buildMatch(80)], 1)).toEqual([invitee]);
});

test('someone who is already in the pipeline is skipped', () => {
  expect(selectBestMatches([buildMatch(90, { stage: 'sourced' })], 1)).toEqual([]);
});
