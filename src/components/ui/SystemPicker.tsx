import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useAccent } from '@/hooks/ui/accent';
import type { InputProps } from './bind-field';
import { Button } from './Button';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

interface Props extends Omit<InputProps<Date>, 'value'> {
  mode: 'date' | 'time';
  text: string | undefined;
  startAt: Date;
  limits?: { minimumDate?: Date; maximumDate?: Date };
  onClear?: () => void;
}

/** Phones only: Android's dialog, or the iOS picker in a sheet. */
export function SystemPicker({ mode, startAt, limits, onChange, ...field }: Props): ReactElement {
  const accent = useAccent();
  const [draft, setDraft] = useState<Date | null>(null);

  function open(): void {
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({
        mode,
        value: startAt,
        ...limits,
        onValueChange: (_, date) => onChange(date),
      });
    else setDraft(startAt);
  }

  function finish(date: Date): void {
    setDraft(null);
    onChange(date);
  }

  return (
    <>
      <PickerButton {...field} icon={mode === 'date' ? Calendar : Clock} placeholder="Choose" onOpen={open} />
      {draft && (
        <Sheet
          open
          title={field.label}
          onClose={() => setDraft(null)}
          footer={<Button label="Done" onPress={() => finish(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant="dark"
            accentColor={accent.text}
            value={draft}
            {...limits}
            onValueChange={(_, date) => setDraft(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
