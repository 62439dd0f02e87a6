import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bindField, type InputProps } from '@/components/ui/bind-field';
import { Chip } from '@/components/ui/Chip';
import { NumberBox } from '@/components/ui/NumberField';

const PRESETS_KM = [10, 25, 50, 100];

function RadiusBox(props: InputProps<number | null>): ReactElement {
  return (
    <View className="gap-2">
      <NumberBox {...props} maxLength={3} />
      <View role="radiogroup" aria-label="Common distances" className="flex-row flex-wrap gap-2">
        {PRESETS_KM.map((km) => (
          <Chip
            key={km}
            role="radio"
            label={`${km} km`}
            selected={props.value === km}
            onPress={() => props.onChange(km)}
          />
        ))}
      </View>
    </View>
  );
}

export const RadiusField = bindField(RadiusBox);
