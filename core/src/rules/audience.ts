import { invalid } from '../errors';

export const NO_AUDIENCE_MESSAGE = 'Choose at least one pool to publish to.';

/** Throws a 422 if `pool_ids` is empty, which only a draft job or post allows. */
export function validateAudience({ pool_ids }: { pool_ids: string[] }): void {
  if (pool_ids.length === 0) throw invalid(NO_AUDIENCE_MESSAGE, 'pool_ids');
}
