import { factsOf, type Fit, FIT_POINTS, fitPoints, type FitPoints } from '@shoal/core/rules/fit';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useUser } from '@/stores/session';
import { ABOUT_CANDIDATE, describeSkill, describeSkills, TO_TALENT, verdictOn } from './fit-words';
import { FitScore } from './FitScore';
import { SkillFitLine } from './SkillFitLine';

const PARTS = {
  skills: { title: 'Skills', icon: Wrench },
  availability: { title: 'Availability', icon: CalendarCheck },
  location: { title: 'Location', icon: MapPin },
};

function Part({
  part,
  points,
  reason,
}: {
  part: keyof FitPoints;
  points: FitPoints;
  reason: string;
}): ReactElement {
  const { title, icon } = PARTS[part];
  return (
    <WrappingRow
      className="justify-end border-t border-line pt-3"
      leading={<IconTile icon={icon} size={36} tone={points[part] === FIT_POINTS[part] ? 'good' : 'warn'} />}
      trailing={
        <Text variant="small">
          <Text variant="subheading">{points[part]}</Text>
          {` of ${FIT_POINTS[part]}`}
        </Text>
      }
    >
      <Text variant="strong">{title}</Text>
      <Text variant="small">{reason}</Text>
    </WrappingRow>
  );
}

/** A score with its reasons and their points. It speaks to talent of themselves, and to staff of a candidate. */
export function FitBreakdown({ fit }: { fit: Fit }): ReactElement {
  const own = useUser().role === 'talent';
  const wording = own ? TO_TALENT : ABOUT_CANDIDATE;
  const points = fitPoints(factsOf(fit));
  const skills = [...fit.matched, ...fit.missing];
  return (
    <Card aria-label="Fit breakdown" className="gap-3">
      <View className="flex-row items-center gap-4">
        <FitScore score={fit.score} size={64} />
        <View className="flex-1">
          <Text variant="overline">{own ? 'Your fit' : 'Fit'}</Text>
          <Text variant="heading">{verdictOn(fit.score).label}</Text>
        </View>
      </View>
      <Part part="skills" points={points} reason={describeSkills(fit)} />
      {skills.length > 0 && (
        <View role="list" className="gap-2">
          {skills.map((skill) => (
            <SkillFitLine
              key={skill.name}
              skill={skill}
              met={fit.matched.includes(skill)}
              description={describeSkill(skill, wording)}
            />
          ))}
        </View>
      )}
      <Part part="availability" points={points} reason={wording.availability[fit.availability]} />
      <Part part="location" points={points} reason={wording.location[fit.location]} />
    </Card>
  );
}
