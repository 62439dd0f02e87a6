import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { JobChoices } from '@/components/jobs/JobBox';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { showRefusal } from '@/hooks/ui/busy-press';
import { useWrite } from '@/hooks/writes';
import { formatPersonCount } from '@/lib/format';
import { toast } from '@/stores/toast';

interface Props {
  talentIds: string[];
  /** Without one, the button asks which job. */
  jobId?: string;
  small?: boolean;
  onAdded?: () => void;
}

export function AddToPipeline({ talentIds, jobId, small, onAdded }: Props): ReactElement {
  const [isJobPickerOpen, setIsJobPickerOpen] = useState(false);
  const addMany = useWrite(pipelineRoutes.addMany);

  async function addToJob(id: string): Promise<void> {
    setIsJobPickerOpen(false);
    const { added } = await addMany({ id, talent_ids: talentIds });
    toast(added > 0 ? `Added ${formatPersonCount(added)} to the pipeline.` : 'Already in that pipeline.', {
      tone: 'good',
      action: { label: 'Open pipeline', onPress: () => router.push(`/board/${id}`) },
    });
    onAdded?.();
  }

  return (
    <>
      <Button
        small={small}
        icon={UserPlus}
        label={talentIds.length > 1 ? `Add ${talentIds.length} to pipeline` : 'Add to pipeline'}
        onPress={() => (jobId ? addToJob(jobId) : setIsJobPickerOpen(true))}
      />
      <Sheet
        open={isJobPickerOpen}
        title="Which job?"
        scroll={false}
        onClose={() => setIsJobPickerOpen(false)}
      >
        <JobChoices
          status="open"
          value={null}
          onClose={() => setIsJobPickerOpen(false)}
          onChange={(id) => void (id && addToJob(id).catch(showRefusal))}
        />
      </Sheet>
    </>
  );
}
