import type { PublicPool } from '@shoal/core/contract/pools';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';

/** Lists the benefits of joining `pool` and the data that joining shares. */
export function MembershipTerms({ pool }: { pool: PublicPool }): ReactElement {
  return (
    <Card className="gap-0 p-2">
      <Row
        leading={<IconTile icon={Briefcase} />}
        title={`Jobs from ${pool.company_name}`}
        subtitle="Each one shows how well it fits you."
      />
      <Row
        leading={<IconTile icon={Calendar} tone="coral" />}
        title="Events, news and messages"
        subtitle="Stay in touch between jobs."
      />
      <Row
        leading={<IconTile icon={Eye} tone="info" />}
        title="Its recruiters see your profile and e-mail"
        subtitle="Other members see only your name, headline and city."
      />
    </Card>
  );
}
