import type { ReactElement } from 'react';
import { StaffHome } from '@/components/home/StaffHome';
import { TalentHome } from '@/components/home/TalentHome';
import { Screen } from '@/components/ui/Screen';
import { formatDate } from '@/lib/format';
import { today } from '@/lib/today';
import { useUser } from '@/stores/session';

export default function Home(): ReactElement {
  const { display_name, role } = useUser();
  const [firstName] = display_name.split(/\s/);
  return (
    <Screen title={`Hello, ${firstName}`} subtitle={formatDate(today(), 'full')} width="wide" wash>
      {role === 'talent' ? <TalentHome /> : <StaffHome />}
    </Screen>
  );
}
