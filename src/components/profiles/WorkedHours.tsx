import type { WorkRecord } from '@shoal/core/contract/profiles';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { BarChart } from '@/components/ui/BarChart';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatDateRange, formatHours, plural } from '@/lib/format';
import { useUser } from '@/stores/session';

const INITIAL_ROW_LIMIT = 5;

const formatApprovedHours = (hours: number): string => plural(hours, 'approved hour');

/** A work record, worded for its owner or for staff. */
export function WorkedHours({ record }: { record: WorkRecord }): ReactElement {
  const { hours, skills, assignments, shared } = record;
  const isOwner = useUser().role === 'talent';
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);

  if (skills.length + assignments.length === 0) {
    return (
      <Card>
        <Text tone="muted">
          {isOwner
            ? 'Hours that employers approve will add up here, by skill and by assignment.'
            : 'No approved hours with your company yet.'}
        </Text>
      </Card>
    );
  }
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={BadgeCheck} tone="good" size={48} />
        <View className="flex-1">
          <Text variant="figure">{formatHours(hours)}</Text>
          <Text variant="small">
            {isOwner ? `approved on ${plural(assignments.length, 'assignment')}` : 'approved by your company'}
          </Text>
        </View>
      </View>
      {skills.length > 0 && (
        <View className="gap-3 border-t border-line pt-4">
          <Text variant="label">
            {shared && !isOwner ? 'By skill, across all their employers' : 'By skill'}
          </Text>
          <BarChart
            horizontal
            label="Approved hours by skill"
            format={formatApprovedHours}
            bars={skills
              .slice(0, rowLimit)
              .map((skill) => ({ label: skill.name, value: Number(skill.hours) }))}
          />
        </View>
      )}
      {assignments.length > 0 && (
        <View className="-mb-2 border-t border-line pt-4">
          <Text variant="label">By assignment</Text>
          {assignments.slice(0, rowLimit).map((assignment) => (
            <Row
              key={assignment.id}
              title={assignment.job_title}
              subtitle={[
                isOwner && assignment.company_name,
                formatDateRange(assignment.start_date, assignment.end_date),
              ]
                .filter(Boolean)
                .join(' · ')}
              trailing={<Text variant="strong">{formatHours(assignment.hours)}</Text>}
              className="-mx-2"
            />
          ))}
        </View>
      )}
      {Math.max(skills.length, assignments.length) > rowLimit && (
        <Button variant="ghost" small label="Show the whole record" onPress={() => setRowLimit(Infinity)} />
      )}
    </Card>
  );
}
