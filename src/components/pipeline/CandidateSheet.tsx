import { type Candidacy, pipelineRoutes } from '@shoal/core/contract/pipeline';
import { applicationStatus } from '@shoal/core/rules/stages';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { APPLICATION_STATUS_PILLS } from '@/components/applications/labels';
import { FitBreakdown } from '@/components/jobs/FitBreakdown';
import { TalentProfile } from '@/components/profiles/TalentProfile';
import { Button } from '@/components/ui/Button';
import { LoadableRecord } from '@/components/ui/LoadableGroup';
import { Pill } from '@/components/ui/Pill';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCheckedForm } from '@/hooks/form';
import { useRead } from '@/hooks/reads';
import { useCardActions } from './board-context';
import { CandidateHistory } from './CandidateHistory';
import { CandidateNotes } from './CandidateNotes';
import { MoveMenu } from './MoveMenu';
import { STAGE_LOOKS } from './stages';

function describeVisibility(card: Candidacy): string {
  if (card.stage === 'hired') return `Their fit was ${card.fit_score} at the hire.`;
  if (card.withdrawn) return 'They withdrew.';
  const visibleStatus = applicationStatus(card);
  return visibleStatus
    ? `They see this as “${APPLICATION_STATUS_PILLS[visibleStatus].label}”.`
    : 'They are not told that they are a candidate.';
}

function CandidateActions({ card }: { card: Candidacy }): ReactElement {
  const { moveCards, undoHire } = useCardActions();
  return (
    <View className="flex-row flex-wrap gap-2">
      {card.assignment_id ? (
        <>
          <Button label="Undo hire" variant="secondary" className="grow" onPress={() => undoHire(card)} />
          <Button
            label="Open assignment"
            className="shrink grow"
            href={`/assignments/${card.assignment_id}`}
          />
        </>
      ) : (
        <>
          <MoveMenu cards={[card]} />
          <Button label="Hire" className="grow" onPress={() => moveCards([card], 'hired')} />
        </>
      )}
    </View>
  );
}

interface Props {
  id: string;
  onClose: () => void;
  /** A sheet to open above this one. iOS presents a second modal only from inside the first. */
  children: ReactNode;
}

export function CandidateSheet({ id, onClose, children }: Props): ReactElement {
  const query = useRead(pipelineRoutes.get, { id });
  const [tab, setTab] = useState<'profile' | 'notes' | 'history'>('profile');
  // The form state is kept here, so that an unsaved note survives a change of `tab`.
  const noteForm = useCheckedForm(pipelineRoutes.addNote.input, { id, body: '' });
  return (
    <Sheet
      open
      title={query.data?.talent_name ?? 'Candidate'}
      dirty={noteForm.formState.isDirty}
      onClose={onClose}
      footer={query.data && <CandidateActions card={query.data} />}
    >
      <LoadableRecord query={query}>
        {(card) => (
          <>
            <View className="flex-row flex-wrap items-center gap-2">
              <Pill {...STAGE_LOOKS[card.stage]} />
              <Text variant="small">{describeVisibility(card)}</Text>
            </View>
            <Segments
              label="About this candidate"
              className="md:self-stretch"
              value={tab}
              onChange={setTab}
              options={[
                { value: 'profile', label: 'Profile' },
                { value: 'notes', label: 'Notes', count: card.note_count },
                { value: 'history', label: 'History' },
              ]}
            />
            {tab === 'profile' && !card.fit && (
              <Text tone="muted">This person has deleted their account.</Text>
            )}
            {tab === 'profile' && card.fit && (
              <TalentProfile id={card.talent_id}>
                <FitBreakdown fit={card.fit} />
              </TalentProfile>
            )}
            {tab === 'notes' && <CandidateNotes entryId={id} form={noteForm} />}
            {tab === 'history' && <CandidateHistory card={card} />}
          </>
        )}
      </LoadableRecord>
      {children}
    </Sheet>
  );
}
