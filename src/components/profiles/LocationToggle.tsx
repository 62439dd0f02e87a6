import type { ReactElement } from 'react';
import { Toggle } from '@/components/ui/ToggleField';
import { useBusyPress } from '@/hooks/ui/busy-press';
import { type Coordinates, locateDevice } from '@/services/location';
import { toast } from '@/stores/toast';

interface Props {
  enabled: boolean;
  onChange: (coordinates: Coordinates | null) => unknown;
}

export function LocationToggle({ enabled, onChange }: Props): ReactElement {
  async function enableLocation(): Promise<void> {
    const coordinates = await locateDevice();
    if (coordinates) await onChange(coordinates);
    else toast('Your location is not available, so Shoal will use your city.');
  }

  const [busy, toggleLocation] = useBusyPress(enabled ? () => onChange(null) : enableLocation);
  return (
    <Toggle
      label="Use my location"
      hint={
        busy && !enabled
          ? 'Finding where you are…'
          : 'Finds events near you, and nobody else sees it. Otherwise your city is used.'
      }
      value={enabled}
      onChange={toggleLocation}
    />
  );
}
