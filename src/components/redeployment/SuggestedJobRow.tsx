import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import type { RollOff, SuggestedJob } from '@shoal/core/contract/redeployment';
import { daysBetween } from '@shoal/core/rules/dates';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { describeSkills } from '@/components/jobs/fit-words';
import { FitScore } from '@/components/jobs/FitScore';
import { STAGE_LOOKS } from '@/components/pipeline/stages';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { useWrite } from '@/hooks/writes';
import { plural } from '@/lib/format';
import { toast } from '@/stores/toast';

function describeGap(endDate: string, nextStartDate: string): string {
  const gapDays = daysBetween(endDate, nextStartDate) - 1;
  if (gapDays < 0) return 'starts before they are free';
  return gapDays === 0 ? 'starts the next day' : `a gap of ${plural(gapDays, 'day')}`;
}

export function SuggestedJobRow({ person, job }: { person: RollOff; job: SuggestedJob }): ReactElement {
  const addToPipeline = useWrite(pipelineRoutes.add);

  async function addPerson(): Promise<void> {
    await addToPipeline({ id: job.id, talent_id: person.talent_id });
    toast(`${person.talent_name} is in the pipeline for ${job.title}.`, { tone: 'good' });
  }

  return (
    <Row
      leading={<FitScore score={job.fit.score} size={40} />}
      title={job.title}
      subtitle={`${describeSkills(job.fit)} · ${describeGap(person.end_date, job.start_date)}`}
      href={job.stage ? `/board/${job.id}?stage=${job.stage}` : `/jobs/${job.id}`}
      trailing={job.stage && <Pill {...STAGE_LOOKS[job.stage]} />}
      actions={
        !job.stage && (
          <Button
            small
            variant="secondary"
            label="Add"
            aria-label={`Add ${person.talent_name} to the pipeline for ${job.title}`}
            icon={Plus}
            className="mr-2"
            onPress={addPerson}
          />
        )
      }
    />
  );
}
