import type { Pool } from '@shoal/core/contract/pools';
import { useGlobalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CompanyLogo } from '@/components/companies/CompanyLogo';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { plural } from '@/lib/format';
import { useUser } from '@/stores/session';
import { MEMBER_PILLS } from './labels';
import { PoolFacts } from './PoolFacts';

export function PoolCard({ pool, action }: { pool: Pool; action?: ReactNode }): ReactElement {
  const { id: selectedId, city } = useGlobalSearchParams<{ id?: string; city?: string }>();
  const isTalent = useUser().role === 'talent';
  const selected = pool.id === selectedId;
  return (
    <Card selected={selected} className="gap-0 p-0">
      <Tap
        href={{ pathname: '/pools/[id]', params: { id: pool.id, ...(city && { city }) } }}
        aria-current={selected}
        className="gap-3 rounded-2xl p-4 hover:bg-white/5"
      >
        <WrappingRow
          leading={
            isTalent ? (
              <CompanyLogo name={pool.company_name} url={pool.logo_url} />
            ) : (
              <IconTile icon={Users} />
            )
          }
          trailing={
            <>
              {pool.status && !action && <Pill {...MEMBER_PILLS[pool.status]} />}
              {!!pool.request_count && <Pill label={plural(pool.request_count, 'request')} tone="warn" />}
            </>
          }
        >
          <Text variant="subheading" numberOfLines={2}>
            {pool.name}
          </Text>
          {isTalent && (
            <Text variant="small" numberOfLines={1}>
              {pool.company_name}
            </Text>
          )}
        </WrappingRow>
        <PoolFacts pool={pool} />
      </Tap>
      {!!action && <View className="px-4 pb-4">{action}</View>}
    </Card>
  );
}
