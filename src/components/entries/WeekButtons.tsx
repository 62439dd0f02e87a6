import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useWeekActions } from '@/hooks/entries/week-actions';
import type { Week } from '@/lib/week';

export function hasWeekActions({ copyableHours, drafts, recallableEntries }: Week): boolean {
  return copyableHours.length + drafts.length + recallableEntries.length > 0;
}

const BUTTON_CLASSES = 'grow px-2 md:grow-0 md:px-5';

/** The actions available for `week`, with the primary action last. */
export function WeekButtons({ week }: { week: Week }): ReactElement {
  const { isCopying, copyLastWeek, submitWeek, recallWeek } = useWeekActions(week);
  const { copyableHours, drafts, recallableEntries, status } = week;
  // Two buttons fit one row of a 320 px screen only without their icons.
  const hasIcons = [copyableHours, drafts, recallableEntries].filter(({ length }) => length > 0).length === 1;
  return (
    <View className="flex-row flex-wrap gap-2">
      {recallableEntries.length > 0 && (
        <Button
          variant="secondary"
          label="Recall week"
          icon={hasIcons ? Undo : undefined}
          onPress={recallWeek}
          className={BUTTON_CLASSES}
        />
      )}
      {copyableHours.length > 0 && (
        <Button
          variant={status ? 'secondary' : 'primary'}
          label="Same as last week"
          icon={hasIcons ? CopyPlus : undefined}
          onPress={copyLastWeek}
          className={BUTTON_CLASSES}
        />
      )}
      {drafts.length > 0 && !isCopying && (
        <Button
          label="Submit week"
          icon={hasIcons ? Send : undefined}
          onPress={submitWeek}
          className={BUTTON_CLASSES}
        />
      )}
    </View>
  );
}
