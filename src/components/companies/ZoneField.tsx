import { queryOptions, useQuery } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { bindField, type PresetInputProps } from '@/components/ui/bind-field';
import { SelectBox } from '@/components/ui/SelectField';
import { formatTimeZone } from './labels';

// Hermes has no `Intl.supportedValuesOf`.
const ZONE_NAMES_QUERY = queryOptions({
  queryKey: ['time zone names'],
  queryFn: async () => (await import('@vvo/tzdb/time-zones-names.json')).default,
  staleTime: 'static',
  meta: { transient: true },
});

function ZoneBox({ label = 'Time zone', ...input }: PresetInputProps<string>): ReactElement {
  const { data: zoneNames = [] } = useQuery(ZONE_NAMES_QUERY);
  // A device may report a deprecated name that `zoneNames` lacks.
  const names = new Set([input.value || 'UTC', 'UTC', ...zoneNames]);
  const options = [...names].map((zone) => ({ value: zone, label: formatTimeZone(zone) }));
  return <SelectBox {...input} label={label} icon={Globe} options={options} />;
}

export const ZoneField = bindField(ZoneBox);
