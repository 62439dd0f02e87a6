// Hermes has no `Intl.supportedValuesOf`.
import zones from '@vvo/tzdb/time-zones-names.json';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { bindField, type PresetInputProps } from '@/components/ui/bind-field';
import { SelectBox } from '@/components/ui/SelectField';
import { formatTimeZone } from './labels';

function ZoneBox({ label = 'Time zone', ...input }: PresetInputProps<string>): ReactElement {
  // A device may give its zone by an older name than the list has.
  const names = new Set([input.value || 'UTC', 'UTC', ...zones]);
  const options = [...names].map((zone) => ({ value: zone, label: formatTimeZone(zone) }));
  return <SelectBox {...input} label={label} icon={Globe} options={options} />;
}

export const ZoneField = bindField(ZoneBox);
