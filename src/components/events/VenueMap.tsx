import type { ReactElement } from 'react';
import type { Coordinates } from '@/services/location';

/** react-native-maps has no web implementation. `VenuePanel` links to an external map instead. */
export function VenueMap(_props: Coordinates): ReactElement | null {
  return null;
}
