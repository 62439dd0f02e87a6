import { type Assignment, assignmentRoutes } from '@shoal/core/contract/assignments';
import Briefcase from 'lucide-react-native/icons/briefcase';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AssignmentEntries } from '@/components/entries/AssignmentEntries';
import { MessageButton } from '@/components/messages/MessageButton';
import { AssignmentCertifications } from '@/components/profiles/ExpiringCertifications';
import { PayTermsSection } from '@/components/payroll/PayTermsSection';
import { AssignmentTotals } from '@/components/reports/AssignmentTotals';
import { LoadableRecord } from '@/components/ui/LoadableGroup';
import { Menu } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/reads';
import { AssignmentSummary } from './AssignmentSummary';

function RelatedLinks({ assignment }: { assignment: Assignment }): ReactElement {
  const { talent_id, talent_name, job_id, is_frozen } = assignment;
  return (
    <>
      {!is_frozen && <MessageButton iconOnly userId={talent_id} name={talent_name} />}
      <Menu
        label="More about this assignment"
        items={[
          !is_frozen && { label: 'Open profile', icon: User, href: `/talent/${talent_id}` },
          { label: 'Open job', icon: Briefcase, href: `/jobs/${job_id}` },
          { label: 'Open pipeline', icon: SquareKanban, href: `/board/${job_id}?stage=hired` },
        ]}
      />
    </>
  );
}

export function AssignmentDetail({ id }: { id: string }): ReactElement {
  const query = useRead(assignmentRoutes.get, { id });
  return (
    <Screen
      title={query.data?.talent_name ?? 'Assignment'}
      subtitle={query.data?.job_title}
      back="/assignments"
      width="wide"
      actions={query.data && <RelatedLinks assignment={query.data} />}
    >
      <LoadableRecord query={query}>
        {(assignment) => (
          <>
            <AssignmentCertifications assignmentId={assignment.id} />
            <View className="gap-4 lg:flex-row lg:items-start lg:gap-6">
              <View className="gap-4 lg:flex-[5]">
                <AssignmentSummary assignment={assignment} />
                <AssignmentTotals assignment={assignment} />
                <PayTermsSection assignment={assignment} />
              </View>
              <View className="lg:flex-[3]">
                <AssignmentEntries assignment={assignment} />
              </View>
            </View>
          </>
        )}
      </LoadableRecord>
    </Screen>
  );
}
