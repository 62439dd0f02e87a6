import { redeploymentRoutes, type RollOff } from '@shoal/core/contract/redeployment';
import { ROLL_OFF_DAYS } from '@shoal/core/rules/redeployment';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { EndDateSheet } from '@/components/assignments/EndDateSheet';
import { RedeploymentFigures } from '@/components/redeployment/RedeploymentFigures';
import { RollOffCard } from '@/components/redeployment/RollOffCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { usePages, useRead } from '@/hooks/reads';

export default function RedeploymentScreen(): ReactElement {
  const people = usePages(redeploymentRoutes.list, {});
  const summary = useRead(redeploymentRoutes.summary, {});
  const [rollOffToExtend, setRollOffToExtend] = useState<RollOff | null>(null);
  return (
    <Screen
      title="Redeployment"
      subtitle={`Ending within ${ROLL_OFF_DAYS} days, with nothing after`}
      width="wide"
      body="list"
    >
      <PagedList
        query={people}
        header={summary.data && <RedeploymentFigures summary={summary.data} />}
        keyOf={({ assignment_id }) => assignment_id}
        renderItem={(person) => <RollOffCard person={person} onExtend={() => setRollOffToExtend(person)} />}
        empty={
          <EmptyState
            icon={Repeat}
            title="Nobody is rolling off"
            message="As an assignment nears its end, the person appears here with the open jobs that fit them best."
            action={{ label: 'See assignments', href: '/assignments' }}
          />
        }
      />
      {rollOffToExtend && (
        <EndDateSheet
          change="extend"
          assignments={[{ ...rollOffToExtend, id: rollOffToExtend.assignment_id }]}
          onClose={() => setRollOffToExtend(null)}
        />
      )}
    </Screen>
  );
}
