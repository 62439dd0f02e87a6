import { addDays, weekStart } from '@shoal/core/rules/dates';
import { monthOf } from '@shoal/core/rules/periods';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { DateBox } from '@/components/ui/DateField';
import { useWeekStartsOn } from '@/hooks/reports';
import { today } from '@/lib/today';

interface Props {
  value: string | null;
  error?: string;
  onChange: (through: string | null) => void;
}

export function ThroughDatePicker({ value, error, onChange }: Props): ReactElement {
  const currentDate = today();
  const presets = [
    { label: 'Today', date: currentDate },
    { label: 'Last week', date: addDays(weekStart(currentDate, useWeekStartsOn()), -1) },
    { label: 'Last month', date: addDays(monthOf(currentDate).from, -1) },
  ];
  return (
    <View className="gap-2 md:flex-row md:items-start">
      <DateBox label="Pay work through" value={value} error={error} onChange={onChange} className="md:w-52" />
      <View className="shrink flex-row flex-wrap gap-2 md:pt-[30px]">
        {presets.map(({ label, date }) => (
          <Chip key={label} label={label} selected={date === value} onPress={() => onChange(date)} />
        ))}
      </View>
    </View>
  );
}
