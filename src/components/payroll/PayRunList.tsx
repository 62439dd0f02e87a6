import { type PayRun, payRunRoutes } from '@shoal/core/contract/payroll';
import { usePathname } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { IconTile } from '@/components/ui/IconTile';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePages } from '@/hooks/reads';
import { formatDate, formatHours, formatPersonCount } from '@/lib/format';
import { formatAmounts } from '@/lib/pay-format';

export const NEXT_RUN_PATH = '/payroll/next';

function PayRunCard({ run }: { run: PayRun }): ReactElement {
  const href = `/payroll/${run.id}`;
  return (
    <Card href={href} selected={usePathname() === href} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong" className="shrink">{`Through ${formatDate(run.through)}`}</Text>
        <Text variant="subheading" className="shrink">
          {formatAmounts(run.totals.pay)}
        </Text>
      </View>
      <Fact
        icon={Lock}
      >{`Run ${run.number} · ${formatPersonCount(run.people)} · ${formatHours(run.totals.hours)}`}</Fact>
    </Card>
  );
}

export function PayRunList(): ReactElement {
  const runs = usePages(payRunRoutes.list, {});
  const pathname = usePathname();
  return (
    <Screen title="Payroll" body="list">
      <PagedList
        query={runs}
        keyOf={({ id }) => id}
        header={
          <>
            <Card selected={pathname === NEXT_RUN_PATH} className="p-2">
              <Row
                title="Next pay run"
                subtitle="All that is approved and unpaid"
                leading={<IconTile icon={Banknote} />}
                href={NEXT_RUN_PATH}
              />
            </Card>
            <Section title="Closed runs" className="-mb-2" />
          </>
        }
        renderItem={(run) => <PayRunCard run={run} />}
        empty={<Text variant="small">None yet. Open the next pay run to preview and close your first.</Text>}
      />
    </Screen>
  );
}
