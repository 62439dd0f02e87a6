import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { NewUserInvitations } from '@/components/imports/NewUserInvitations';
import { AuthFrame } from '@/components/shell/AuthFrame';
import { AccentProvider } from '@/components/ui/AccentProvider';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/accounts';
import type { Side } from '@/lib/theme';
import { useUser } from '@/stores/session';
import { DeletionSheet } from './DeletionSheet';
import { RecruiterInvitations } from './RecruiterInvitations';

interface RoleLinkProps {
  side: Side;
  href: string;
  icon: LucideIcon;
  title: string;
  message: string;
}

function RoleLink({ side, href, icon, title, message }: RoleLinkProps): ReactElement {
  return (
    <AccentProvider side={side}>
      <Card
        href={href}
        className="flex-row items-center gap-4 border-accent/30 bg-accent/5 py-5 hover:border-accent"
      >
        <IconTile icon={icon} size={48} />
        <View className="flex-1">
          <Text variant="subheading" tone="accent">
            {title}
          </Text>
          <Text variant="small">{message}</Text>
        </View>
        <Icon icon={ChevronRight} />
      </Card>
    </AccentProvider>
  );
}

export function RoleChoice(): ReactElement {
  const { email } = useUser();
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <AuthFrame title="What brings you here?" subtitle="An account is either for finding work or for hiring.">
      <RecruiterInvitations />
      <NewUserInvitations />
      <RoleLink
        side="talent"
        href="/onboarding"
        icon={HardHat}
        title="I'm looking for work"
        message="Join talent pools, find jobs that fit and log your hours."
      />
      <RoleLink
        side="staff"
        href="/new-company"
        icon={Building}
        title="I'm hiring"
        message="Set up as an employer, build pools and fill jobs."
      />
      <View className="mt-2">
        <Text variant="small" className="text-center">{`Signed in as ${email}`}</Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button variant="ghost" small label="Sign out" onPress={signOut} />
          <Button variant="ghost" small label="Delete my account" onPress={() => setIsDeleting(true)} />
        </View>
      </View>
      {isDeleting && <DeletionSheet onClose={() => setIsDeleting(false)} />}
    </AuthFrame>
  );
}
