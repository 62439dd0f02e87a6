import { jobRoutes } from '@shoal/core/contract/jobs';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Loadable } from '@/components/ui/Loadable';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Fact } from '@/components/ui/Fact';
import { useRead } from '@/hooks/reads';
import { plural } from '@/lib/format';
import { buildGapFilter } from './SkillGapChips';

export function OneSkillAway(): ReactElement {
  return (
    <Section title="One skill away">
      <Loadable query={useRead(jobRoutes.skillGaps, { limit: 3 })} skeleton={<Skeleton rows={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <Fact icon={TrendingUp}>When you are one skill short of a job, that skill shows here.</Fact>
            </Card>
          ) : (
            <Card className="gap-0 p-2">
              {items.map((gap) => (
                <Row
                  key={`${gap.name} ${gap.min_level}`}
                  leading={<IconTile icon={TrendingUp} />}
                  title={`${gap.name}, level ${gap.min_level}`}
                  subtitle={`The only skill you lack for ${plural(gap.jobs, 'open job')}`}
                  href={{ pathname: '/jobs', params: buildGapFilter(gap) }}
                />
              ))}
            </Card>
          )
        }
      </Loadable>
    </Section>
  );
}
