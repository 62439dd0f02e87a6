import { searchRoutes } from '@shoal/core/contract/search';
import type { ReactElement } from 'react';
import { SkillSupplyChart } from '@/components/search/PoolHealth';
import { Section } from '@/components/ui/Section';
import { useRead } from '@/hooks/reads';

const ROW_COUNT = 3;

/** The first rows of pool health, which is sorted by shortage. */
export function ScarceSkills(): ReactElement | null {
  const skills = useRead(searchRoutes.poolHealth, {}).data?.skills ?? [];
  if (skills.length === 0) return null;
  return (
    <Section title="Scarcest skills" action={{ label: 'Pool health', href: '/talent/health' }}>
      <SkillSupplyChart skills={skills.slice(0, ROW_COUNT)} />
    </Section>
  );
}
