import { profileRoutes } from '@shoal/core/contract/profiles';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Loadable } from '@/components/ui/Loadable';
import { Section } from '@/components/ui/Section';
import { useRead } from '@/hooks/reads';
import { Certifications } from './Certifications';
import { Identity } from './Identity';
import { SkillLevels } from './SkillLevels';

interface Props {
  id: string;
  /** Small buttons, shown beside Message. */
  actions?: ReactNode;
  /** Shown between the person's card and their skills: a fit breakdown, say. */
  children?: ReactNode;
}

/** As much of another person as the reader may see. It is a body for a `Screen` or a `Sheet`. */
export function TalentProfile({ id, actions, children }: Props): ReactElement {
  const query = useRead(profileRoutes.get, { id });
  return (
    <View className="gap-4">
      <Loadable query={query}>
        {(person) => (
          <>
            <Identity person={person}>{actions}</Identity>
            {children}
            {'skills' in person && (
              <>
                <Section title="Skills">
                  <SkillLevels skills={person.skills} />
                </Section>
                <Section title="Certifications">
                  <Certifications certifications={person.certifications} />
                </Section>
              </>
            )}
          </>
        )}
      </Loadable>
    </View>
  );
}
