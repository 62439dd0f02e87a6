import { profileRoutes } from '@shoal/core/contract/profiles';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MessageButton } from '@/components/messages/MessageButton';
import { Loadable } from '@/components/ui/Loadable';
import { Section } from '@/components/ui/Section';
import { useRead } from '@/hooks/reads';
import { Certifications } from './Certifications';
import { Identity } from './Identity';
import { SkillLevels } from './SkillLevels';
import { WorkedHours } from './WorkedHours';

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
            <Identity person={person}>
              {actions}
              <MessageButton userId={id} small />
            </Identity>
            {children}
            {'skills' in person && (
              <>
                <SkillLevels skills={person.skills} />
                <Certifications certifications={person.certifications} />
                <Section title="Work record">
                  <WorkedHours record={person.work_record} />
                </Section>
              </>
            )}
          </>
        )}
      </Loadable>
    </View>
  );
}
