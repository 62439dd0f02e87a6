import type { PoolEvent } from '@shoal/core/contract/events';
import type { ReactElement } from 'react';

/** react-native-maps has no web implementation. `VenuePanel` links to an external map instead. */
export function VenueMap(_props: { event: PoolEvent }): ReactElement | null {
  return null;
}
