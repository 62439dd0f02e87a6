import type { CvSuggestions, Profile } from '@shoal/core/contract/profiles';
import { DEFAULT_LEVEL } from '@shoal/core/contract/skills';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatDate } from '@/lib/format';
import { levelName } from './labels';
import { LevelPicker } from './LevelPicker';

export type CvSelection = Omit<CvSuggestions, 'skills'> & Pick<Profile, 'skills'>;

interface Props {
  suggestions: CvSuggestions;
  hasHeadline: boolean;
  onAdd: (selection: CvSelection) => void;
  onClose: () => void;
}

function formatCertificationDetails({ issuer, expires_on }: CvSuggestions['certifications'][number]): string {
  const expiry = expires_on ? `until ${formatDate(expires_on)}` : 'no expiry date found';
  return `${issuer || 'No issuer found'}, ${expiry}`;
}

function updateItem<Item>(items: Item[], target: Item, changes: Partial<Item>): Item[] {
  return items.map((item) => (item === target ? { ...item, ...changes } : item));
}

export function CvReview({ suggestions, hasHeadline, onAdd, onClose }: Props): ReactElement {
  const [isHeadlineChecked, setHeadlineChecked] = useState(!hasHeadline);
  const [skills, setSkills] = useState(
    suggestions.skills.map(({ name }) => ({ name, level: DEFAULT_LEVEL, checked: true })),
  );
  // Certifications start unchecked, because each one satisfies a required skill at any level.
  const [certifications, setCertifications] = useState(
    suggestions.certifications.map((certification) => ({ ...certification, checked: false })),
  );

  const selection = {
    headline: isHeadlineChecked ? suggestions.headline : null,
    skills: skills.filter(({ checked }) => checked),
    certifications: certifications.filter(({ checked }) => checked),
  };

  return (
    <Sheet
      open
      title="Found in your CV"
      dirty={skills.some(({ level }) => level !== DEFAULT_LEVEL)}
      onClose={onClose}
      footer={<Button label="Add to my profile" onPress={() => onAdd(selection)} />}
    >
      <Text tone="muted">Tick what is right, and set your level for each skill.</Text>
      {!!suggestions.headline && (
        <Section title={hasHeadline ? 'A new headline' : 'Headline'} className="gap-0">
          <Checkbox label={suggestions.headline} value={isHeadlineChecked} onChange={setHeadlineChecked} />
        </Section>
      )}
      {certifications.length > 0 && (
        <Section title="Certifications" className="gap-0">
          {certifications.map((certification) => (
            <View key={certification.name} className="pb-1">
              <Checkbox
                label={certification.name}
                value={certification.checked}
                onChange={(checked) =>
                  setCertifications(updateItem(certifications, certification, { checked }))
                }
              />
              <Text variant="small" className="pointer-events-none -mt-2 pl-8">
                {formatCertificationDetails(certification)}
              </Text>
            </View>
          ))}
        </Section>
      )}
      {skills.length > 0 && (
        <Section title="Skills" className="gap-0">
          {skills.map((skill) => (
            <View key={skill.name} className="border-b border-line py-1">
              <WrappingRow trailing={skill.checked && <Text variant="small">{levelName(skill.level)}</Text>}>
                <Checkbox
                  label={skill.name}
                  value={skill.checked}
                  onChange={(checked) => setSkills(updateItem(skills, skill, { checked }))}
                />
              </WrappingRow>
              {skill.checked && (
                <LevelPicker
                  skill={skill.name}
                  value={skill.level}
                  onChange={(level) => setSkills(updateItem(skills, skill, { level }))}
                />
              )}
            </View>
          ))}
        </Section>
      )}
    </Sheet>
  );
}
