import { type SQL, sql } from 'drizzle-orm';
import { toLiteral } from '../platform/db/sql';
import { BLOCK_SIZE, MAX_POSTING_OFFSETS } from './schema';

const SIZE = toLiteral(BLOCK_SIZE);
const EMPTY_BITMAP = sql`0::bit(${SIZE})`;

/** A `from` item with a row for each two-byte `element` of `offsets`. */
function splitOffsets(offsets: SQL): SQL {
  return sql`(select substr(${offsets}, start, 2) from generate_series(1, length(${offsets}), 2) start) elements(element)`;
}

/**
 * `changes` selects `term, seq`. Each row adds the person to the term's posting, or removes them if they are in it.
 * Returns the `ctid`, `block` and `is_empty` of each changed posting.
 */
export function buildPostingUpdate(changes: SQL): SQL {
  const changedOffsets = sql`
    select term collate "C", seq / ${SIZE} as block, string_agg(int2send((seq % ${SIZE})::int2), '') as offsets
    from (${changes}) change group by 1, 2`;
  // `limit 1` keeps this an index lookup, where a join might scan the table.
  const storedPosting = sql`
    select bitmap, offsets || changed.offsets as all_offsets from search_postings
    where term = changed.term and block = changed.block limit 1`;
  const symmetricDifference = sql`
    select coalesce(string_agg(element, ''), '') as offsets, count(*) as person_count from (
      select element from ${splitOffsets(sql`coalesce(stored.all_offsets, changed.offsets)`)}
      group by element having count(*) = 1) unpaired`;
  const isBitmap = sql`(stored.bitmap is not null or merged.person_count > ${toLiteral(MAX_POSTING_OFFSETS)})`;
  const mergedAsBitmap = sql`
    select bit_or(set_bit(${EMPTY_BITMAP}, get_byte(element, 0) * 256 + get_byte(element, 1), 1))
    from ${splitOffsets(sql`merged.offsets`)}`;
  return sql`
    insert into search_postings (term, block, bitmap, offsets)
    select term, block,
      case when ${isBitmap} then coalesce(stored.bitmap, ${EMPTY_BITMAP}) # (${mergedAsBitmap}) end,
      case when not ${isBitmap} then merged.offsets end
    from (${changedOffsets}) changed
    left join lateral (${storedPosting}) stored on true, lateral (${symmetricDifference}) merged
    on conflict (term, block) do update set bitmap = excluded.bitmap, offsets = excluded.offsets
    returning ctid, block, coalesce(bit_count(bitmap), length(offsets)) = 0 as is_empty`;
}
