import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StaffHome } from '@/components/home/StaffHome';
import { TalentHome } from '@/components/home/TalentHome';
import { NEW_JOB_ACTION } from '@/components/jobs/labels';
import { Button } from '@/components/ui/Button';
import { LoadableGroup } from '@/components/ui/LoadableGroup';
import { Screen } from '@/components/ui/Screen';
import { useRenderOnForeground } from '@/hooks/foreground';
import { formatDate } from '@/lib/format';
import { today } from '@/lib/today';
import { useUser } from '@/stores/session';

export default function Home(): ReactElement {
  useRenderOnForeground();
  const { display_name, role } = useUser();
  const queryClient = useQueryClient();
  const [firstName] = display_name.split(/\s/);
  const isTalent = role === 'talent';
  return (
    <Screen
      title={`Hello, ${firstName}`}
      subtitle={formatDate(today(), 'full')}
      actions={!isTalent && <Button small {...NEW_JOB_ACTION} />}
      onRefresh={() => queryClient.invalidateQueries()}
      width="wide"
      wash
    >
      <LoadableGroup>{isTalent ? <TalentHome /> : <StaffHome />}</LoadableGroup>
    </Screen>
  );
}
