import type { Fit } from '@shoal/core/rules/fit';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { ABOUT_CANDIDATE, describeSkills } from './fit-words';

/** Why a score is what it is, for a list's row: the skills met, then whatever cost points. */
export function FitSummary({ fit, children }: { fit: Fit; children?: ReactNode }): ReactElement {
  const [lacking, ...more] = fit.missing;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {lacking ? (
        <>
          <Pill label={describeSkills(fit)} />
          <Pill
            tone="warn"
            label={`Needs ${lacking.name} ${more.length > 0 ? `and ${more.length} more` : lacking.min_level}`}
          />
        </>
      ) : (
        <Pill tone="good" icon={Check} label={describeSkills(fit)} />
      )}
      {fit.availability !== 'in_time' && (
        <Pill icon={CalendarX} label={ABOUT_CANDIDATE.availability[fit.availability]} />
      )}
      {fit.location === 'elsewhere' && <Pill icon={MapPinOff} label={ABOUT_CANDIDATE.location.elsewhere} />}
      {children}
    </View>
  );
}
