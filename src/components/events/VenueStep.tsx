import { splitPair, writeDegrees } from '@shoal/core/rules/coordinates';
import Building from 'lucide-react-native/icons/building';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { CityField } from '@/components/profiles/CityField';
import { bindField } from '@/components/ui/bind-field';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextBox, type TextBoxProps, TextField } from '@/components/ui/TextField';
import { coordinatesFormSchema } from '@/lib/events/form';
import { locateDevice } from '@/services/location';
import { toast } from '@/stores/toast';
import type { StepProps } from './step-props';
import { VenueMap } from './VenueMap';

// `decimal-pad` has no minus sign.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

function DegreesBox({
  onPastePair,
  onChange,
  ...box
}: TextBoxProps & { onPastePair: (lat: string, lng: string) => void }): ReactElement {
  function handleChange(text: string): void {
    // Split only pasted text: a typed pair would be split at the first digit of its longitude.
    const isPaste = text.slice(0, -1) !== box.value;
    const pair = isPaste && splitPair(text);
    if (pair) onPastePair(...pair);
    else onChange(text);
  }
  return (
    <TextBox
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      className="flex-1"
      {...box}
      onChange={handleChange}
    />
  );
}

const DegreesField = bindField(DegreesBox);

export function VenueStep({ form }: StepProps): ReactElement {
  const { control } = form;
  const coordinates = coordinatesFormSchema.safeParse(useWatch({ control })).data;

  function setCoordinates(lat: string, lng: string): void {
    form.setValue('lat', lat, { shouldDirty: true });
    form.setValue('lng', lng, { shouldDirty: true });
  }

  async function fillFromDeviceLocation(): Promise<void> {
    const location = await locateDevice();
    if (location) setCoordinates(writeDegrees(location.lat), writeDegrees(location.lng));
    else toast('Your location is not available. Type or paste the coordinates instead.', { tone: 'warn' });
  }

  return (
    <>
      <TextField
        control={control}
        name="venue"
        label="Venue"
        icon={Building}
        placeholder="Name and address"
        maxLength={200}
      />
      <CityField control={control} name="city" label="City" />
      <View className="flex-row items-start gap-2">
        <DegreesField control={control} name="lat" label="Latitude" onPastePair={setCoordinates} />
        <DegreesField control={control} name="lng" label="Longitude" onPastePair={setCoordinates} />
      </View>
      <Text variant="small">
        A pair copied from a map, like 41.1496, -8.6109, can be pasted into either box.
      </Text>
      <Button
        variant="secondary"
        label="Use my location"
        icon={LocateFixed}
        onPress={fillFromDeviceLocation}
        className="md:self-start"
      />
      {coordinates && <VenueMap {...coordinates} />}
    </>
  );
}
