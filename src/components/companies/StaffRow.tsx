import { type Colleague, companyRoutes } from '@shoal/core/contract/companies';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Menu } from '@/components/ui/Menu';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { useLayout } from '@/hooks/ui/layout';
import { useWrite } from '@/hooks/writes';
import { confirm } from '@/stores/confirm';
import { useUser } from '@/stores/session';
import { getDepartureLabel } from './labels';

const PROMOTION = {
  role: 'admin',
  label: 'Make admin',
  icon: Shield,
  noun: 'an admin',
  message: "Admins change the company's details, manage its staff and can decide any entry.",
} as const;

const DEMOTION = {
  role: 'recruiter',
  label: 'Make recruiter',
  icon: ShieldOff,
  noun: 'a recruiter',
  message:
    'Recruiters cannot manage the company or its staff, and decide only the entries of their own assignments.',
} as const;

interface Props {
  colleague: Colleague;
  isOnlyStaffMember: boolean;
  onRemove: () => void;
}

export function StaffRow({ colleague, isOnlyStaffMember, onRemove }: Props): ReactElement {
  const { id, display_name: name } = colleague;
  const user = useUser();
  const { isPhone } = useLayout();
  const setRole = useWrite(companyRoutes.setRole);
  const isSelf = id === user.id;
  const canManage = user.role === 'admin';
  const isAdmin = colleague.role === 'admin';
  const roleLabel = isAdmin ? 'Admin' : 'Recruiter';
  const { role, label, icon, noun, message } = isAdmin ? DEMOTION : PROMOTION;

  async function changeRole(): Promise<void> {
    const title = `Make ${isSelf ? 'yourself' : name} ${noun}?`;
    if (await confirm({ title, message, confirmLabel: label })) await setRole({ id, role });
  }

  return (
    <Row
      title={isSelf ? `${name} (you)` : name}
      subtitle={isPhone ? `${roleLabel} · ${colleague.email}` : colleague.email}
      leading={<Avatar name={name} />}
      trailing={!isPhone && <Pill label={roleLabel} tone={isAdmin ? 'accent' : 'neutral'} />}
      actions={
        (canManage || isSelf) && (
          <Menu
            label={`Actions for ${name}`}
            items={[
              canManage && !isOnlyStaffMember && { label, icon, onPress: changeRole },
              {
                label: getDepartureLabel({ isSelf, isOnlyStaffMember }),
                icon: UserMinus,
                destructive: true,
                onPress: onRemove,
              },
            ]}
          />
        )
      }
    />
  );
}
