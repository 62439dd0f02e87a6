import type { Company } from '@shoal/core/contract/companies';
import Calendar from 'lucide-react-native/icons/calendar';
import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import { CompanyEditor } from './CompanyEditor';
import { CompanyLogo } from './CompanyLogo';
import { WEEKDAYS, formatTimeZone } from './labels';

export function CompanyDetails({ company, canEdit }: { company: Company; canEdit: boolean }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View className="max-w-full flex-row items-center gap-3">
          <CompanyLogo name={company.name} url={company.logo_url} size={56} />
          <Text variant="heading" className="shrink">
            {company.name}
          </Text>
        </View>
        {canEdit && (
          <Button label="Edit" icon={Pencil} variant="secondary" small onPress={() => setIsEditing(true)} />
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-5 gap-y-1">
        <Fact icon={Globe}>{formatTimeZone(company.time_zone)}</Fact>
        <Fact icon={Coins}>{company.currency}</Fact>
        <Fact icon={Calendar}>{`Weeks start on ${WEEKDAYS[company.week_starts_on]?.label}`}</Fact>
      </View>
      {isEditing && <CompanyEditor company={company} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
