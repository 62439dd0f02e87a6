import { type PipelineEntry, pipelineRoutes, type StageChange } from '@shoal/core/contract/pipeline';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Loadable } from '@/components/ui/Loadable';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { Row } from '@/components/ui/Row';
import { usePages } from '@/hooks/reads';
import { formatInstant } from '@/lib/format';
import { STAGE_LOOKS } from './stages';

function describeStageChange({ from_stage, stage, moved_by }: StageChange, talentId: string): string {
  if (moved_by === talentId) return stage === 'rejected' ? 'Withdrew' : 'Expressed interest';
  if (from_stage === null) return 'Added to the pipeline';
  if (from_stage === 'hired') return 'Hire undone';
  if (stage === 'hired') return 'Hired';
  return `Moved from ${STAGE_LOOKS[from_stage].label} to ${STAGE_LOOKS[stage].label}`;
}

export function CandidateHistory({ card }: { card: PipelineEntry }): ReactElement {
  const history = usePages(pipelineRoutes.history, { id: card.id });
  return (
    <View>
      <Loadable query={history}>
        {(changes) =>
          changes.map((change) => (
            <Row
              key={change.seq}
              className="-mx-2"
              leading={
                <IconTile icon={STAGE_LOOKS[change.stage].icon} tone={STAGE_LOOKS[change.stage].tone} />
              }
              title={describeStageChange(change, card.talent_id)}
              subtitle={`${change.moved_by_name} · ${formatInstant(change.moved_at)}`}
            />
          ))
        }
      </Loadable>
      <NextPageButton label="Show older moves" query={history} />
    </View>
  );
}
