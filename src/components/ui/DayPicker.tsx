import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import { useAccent } from '@/hooks/ui/accent';
import { getFirstWeekday } from '@/lib/locale';
import { colors, fonts } from '@/lib/theme';
import { DAY_FORMAT, type DateProps } from './date-props';
import { Icon } from './Icon';

const text = { color: colors.ink, fontFamily: fonts.body, fontSize: 16 };
const heading = { ...text, fontFamily: fonts.heading, fontSize: 17 };
const selectorButton = { paddingHorizontal: 4, paddingVertical: 12 };

export function DayPicker({
  value,
  onChange,
  min,
  max,
}: Pick<DateProps, 'value' | 'onChange' | 'min' | 'max'>): ReactElement {
  const accent = useAccent();
  const chosen = { backgroundColor: accent.fill, borderRadius: 12 };
  const chosenText = { color: accent.on, fontFamily: fonts.strong };
  return (
    <DateTimePicker
      mode="single"
      // Extends into the sheet's padding, so that a day is 44 px wide on a 320 px screen.
      style={{ marginHorizontal: -12 }}
      date={value ?? undefined}
      minDate={min}
      maxDate={max}
      firstDayOfWeek={getFirstWeekday()}
      onChange={({ date }) => onChange(dayjs(date).format(DAY_FORMAT))}
      components={{
        IconPrev: <Icon icon={ChevronLeft} size={24} />,
        IconNext: <Icon icon={ChevronRight} size={24} />,
      }}
      styles={{
        day_label: text,
        month_label: text,
        year_label: text,
        month_selector: selectorButton,
        year_selector: selectorButton,
        month_selector_label: heading,
        year_selector_label: heading,
        weekday_label: { ...text, color: colors.muted, fontSize: 14 },
        button_prev: { padding: 10 },
        button_next: { padding: 10 },
        today: { borderColor: colors.edge, borderWidth: 1, borderRadius: 12 },
        disabled: { opacity: 0.35 },
        selected: chosen,
        selected_label: chosenText,
        selected_month: chosen,
        selected_month_label: chosenText,
        selected_year: chosen,
        selected_year_label: chosenText,
      }}
    />
  );
}
