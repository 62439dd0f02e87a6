import type { Assignment } from '@shoal/core/contract/assignments';
import { payTermRoutes } from '@shoal/core/contract/payroll';
import type { DatedRate } from '@shoal/core/rules/pay';
import { overtimeInWords } from '@shoal/core/rules/pay-terms';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useWrite } from '@/hooks/writes';
import { formatCount, formatDate, formatMoney } from '@/lib/format';
import { confirm } from '@/stores/confirm';
import { OvertimeFormSheet } from './OvertimeFormSheet';
import { RateFormSheet } from './RateFormSheet';

function DatedRateRow({ assignment, rate }: { assignment: Assignment; rate: DatedRate }): ReactElement {
  const removeRate = useWrite(payTermRoutes.removeRate);
  const fromDate = formatDate(rate.from_date);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove the rate from ${fromDate}?`,
      message: 'The rate before it applies instead. The next pay run adjusts work that is already paid.',
      confirmLabel: 'Remove rate',
      destructive: true,
    });
    if (isConfirmed) await removeRate({ id: assignment.id, from_date: rate.from_date });
  }

  return (
    <Row
      title={`${formatMoney(rate.hourly_rate, assignment.currency)} an hour`}
      subtitle={`From ${fromDate}`}
      leading={<IconTile icon={CalendarClock} size={36} />}
      actions={
        <IconButton label={`Remove the rate from ${fromDate}`} icon={Trash2} onPress={confirmRemoval} />
      }
    />
  );
}

/** An assignment's dated rates and overtime terms, editable by staff. */
export function PayTermsSection({ assignment }: { assignment: Assignment }): ReactElement {
  const { hourly_rate, currency, rates, overtime } = assignment;
  const [openSheet, setOpenSheet] = useState<'rate' | 'overtime' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section
      title="Rates and overtime"
      action={{ label: 'Change rate', icon: Plus, onPress: () => setOpenSheet('rate') }}
    >
      <Card className="gap-0 p-2">
        <Row
          title={`${formatMoney(hourly_rate, currency)} an hour`}
          subtitle="Agreed at the hire"
          leading={<IconTile icon={Banknote} size={36} />}
        />
        {rates.map((rate) => (
          <DatedRateRow key={rate.from_date} assignment={assignment} rate={rate} />
        ))}
        <Row
          title="Overtime"
          subtitle={overtime ? overtimeInWords(overtime, formatCount) : 'Off'}
          leading={<IconTile icon={Timer} tone={overtime ? 'good' : 'neutral'} size={36} />}
          onPress={() => setOpenSheet('overtime')}
        />
      </Card>
      {openSheet === 'rate' && <RateFormSheet assignments={[assignment]} onClose={closeSheet} />}
      {openSheet === 'overtime' && <OvertimeFormSheet assignments={[assignment]} onClose={closeSheet} />}
    </Section>
  );
}
