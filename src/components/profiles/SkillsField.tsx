import { type Profile, profileRoutes } from '@shoal/core/contract/profiles';
import { DEFAULT_LEVEL } from '@shoal/core/contract/skills';
import { LIMITS } from '@shoal/core/limits';
import type { RequiredSkill } from '@shoal/core/rules/fit';
import { matchKey } from '@shoal/core/rules/text';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { bindField, type InputProps } from '@/components/ui/bind-field';
import { IconButton } from '@/components/ui/IconButton';
import { SuggestBox } from '@/components/ui/SuggestBox';
import { Text } from '@/components/ui/Text';
import { useSuggestions } from '@/hooks/suggestions';
import { cn } from '@/lib/cn';
import { levelName } from './labels';
import { LevelPicker } from './LevelPicker';

type Skill = Profile['skills'][number];

interface Props extends InputProps<Skill[]> {
  maxCount: number;
  describe: (level: number) => string;
  /** A name counts as soon as it is typed, so that a form that is saved without pressing Add does not lose it. */
  countsDraft?: boolean;
}

function SkillList({
  value,
  onChange,
  maxCount,
  describe,
  countsDraft,
  error,
  className,
  ...box
}: Props): ReactElement {
  const [draft, setDraft] = useState<{ text: string; counted?: string; nameError?: string }>({ text: '' });
  const skills = (value ?? []).filter(({ name }) => name !== draft.counted);
  const drafted = (value ?? []).filter(({ name }) => name === draft.counted);
  const isListed = (name: string): boolean => skills.some((skill) => matchKey(skill.name) === matchKey(name));
  const suggestions = useSuggestions(profileRoutes.suggestSkills, draft.text).filter(
    (name) => !isListed(name),
  );

  function getNameError(name: string): string | undefined {
    if (name === '') return 'Type a skill first.';
    if (isListed(name)) return `${name} is already listed.`;
    return skills.length >= maxCount ? `The limit is ${maxCount} skills.` : undefined;
  }

  function handleTextChange(text: string): void {
    const counted = countsDraft && !getNameError(text.trim()) ? text.trim() : undefined;
    setDraft({ text, counted });
    if (countsDraft) onChange(counted ? [...skills, { name: counted, level: DEFAULT_LEVEL }] : skills);
  }

  function addSkill(text: string): void {
    const name = text.trim();
    const nameError = getNameError(name);
    setDraft({ text: nameError ? text : '', nameError });
    if (!nameError) onChange([...skills, { name, level: DEFAULT_LEVEL }]);
  }

  function replaceSkill(skill: Skill, ...replacement: Skill[]): void {
    onChange([...skills.flatMap((other) => (other === skill ? replacement : other)), ...drafted]);
  }

  return (
    <View className={cn('gap-2', className)}>
      <SuggestBox
        {...box}
        icon={Wrench}
        placeholder="Type a skill, like Welding"
        maxLength={80}
        enterKeyHint="done"
        blurOnSubmit={false}
        value={draft.text}
        error={draft.nameError ?? error}
        suggestions={suggestions}
        onChange={handleTextChange}
        onPick={addSkill}
        onSubmitEditing={() => addSkill(draft.text)}
        trailing={
          <IconButton
            label="Add skill"
            icon={Plus}
            tone="accent"
            disabled={box.disabled}
            onPress={() => addSkill(draft.text)}
          />
        }
      />
      {skills.map((skill) => (
        <View
          key={skill.name}
          className="flex-row flex-wrap items-center gap-x-2 rounded-xl border border-line bg-white/[0.03] py-1 pl-2.5"
        >
          <View className="shrink grow-[20] basis-48 flex-row flex-wrap items-baseline gap-x-2 py-1 pl-0.5">
            <Text variant="strong" className="shrink">
              {skill.name}
            </Text>
            <Text variant="small">{describe(skill.level)}</Text>
          </View>
          <View className="grow flex-row items-center">
            <LevelPicker
              skill={skill.name}
              value={skill.level}
              disabled={box.disabled}
              onChange={(level) => replaceSkill(skill, { ...skill, level })}
            />
            <IconButton
              label={`Remove ${skill.name}`}
              icon={X}
              tone="muted"
              disabled={box.disabled}
              onPress={() => replaceSkill(skill)}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

/** The skills that a person has. */
function SkillsBox(props: InputProps<Skill[]>): ReactElement {
  return <SkillList {...props} maxCount={LIMITS.profileSkills} describe={levelName} countsDraft />;
}

/** The skills that a job or a search asks for. */
export function RequiredSkillsBox({
  value,
  onChange,
  ...props
}: InputProps<RequiredSkill[]> & Pick<Props, 'countsDraft'>): ReactElement {
  return (
    <SkillList
      {...props}
      maxCount={LIMITS.jobSkills}
      describe={(level) => `at least ${levelName(level).toLowerCase()}`}
      value={value?.map(({ name, min_level }) => ({ name, level: min_level }))}
      onChange={(skills) => onChange(skills.map(({ name, level }) => ({ name, min_level: level })))}
    />
  );
}

export const SkillsField = bindField(SkillsBox);
export const RequiredSkillsField = bindField(RequiredSkillsBox);
