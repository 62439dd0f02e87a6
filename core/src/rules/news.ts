import { invalid } from '../errors';

export const NO_AUDIENCE_MESSAGE = 'Choose at least one pool to publish to.';

/** Throws a 422 if `poolIds` is empty. Only a draft may have no pools. */
export function validatePostAudience(poolIds: string[]): void {
  if (poolIds.length === 0) throw invalid(NO_AUDIENCE_MESSAGE, 'pool_ids');
}
