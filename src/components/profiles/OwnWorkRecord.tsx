import { type Profile, profileRoutes, type WorkRecord } from '@shoal/core/contract/profiles';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Loadable } from '@/components/ui/Loadable';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/ToggleField';
import { keys, useRead } from '@/hooks/reads';
import { showRefusal } from '@/hooks/ui/busy-press';
import { useWrite } from '@/hooks/writes';
import { today } from '@/lib/today';
import { printHtml } from '@/services/printing';
import { renderWorkRecordPage } from './work-record-page';
import { WorkedHours } from './WorkedHours';

export function OwnWorkRecord({ profile }: { profile: Profile }): ReactElement {
  const query = useRead(profileRoutes.workRecord, {});
  const updateProfile = useWrite(profileRoutes.update, {
    optimistic: (cache, { shares_work_record: shared = false }) =>
      cache.setQueryData<WorkRecord>(
        keys.read(profileRoutes.workRecord, {}),
        (record) => record && { ...record, shared },
      ),
  });

  async function printRecord(): Promise<void> {
    if (query.data) await printHtml(renderWorkRecordPage(profile, query.data, today()));
  }

  const printAction = { label: 'Print or save', icon: Printer, onPress: printRecord };
  return (
    <Section title="Work record" action={query.data?.assignments.length ? printAction : undefined}>
      <Loadable query={query}>
        {(record) => (
          <>
            <WorkedHours record={record} />
            <Card className="py-3">
              <Toggle
                label="Share my totals by skill"
                hint="Each employer sees the hours that you worked for them. This adds your totals from all the others, with no names or rates."
                value={record.shared}
                onChange={(shares_work_record) =>
                  void updateProfile({ shares_work_record }).catch(showRefusal)
                }
              />
            </Card>
          </>
        )}
      </Loadable>
    </Section>
  );
}
