import { companyRoutes } from '@shoal/core/contract/companies';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccentProvider } from '@/components/ui/AccentProvider';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useRefreshUser } from '@/hooks/accounts';
import { useCheckedForm } from '@/hooks/form';
import { usePages } from '@/hooks/reads';
import { useRetryFailedQueries } from '@/hooks/ui/retry';
import { useWrite } from '@/hooks/writes';
import { NameField } from './NameField';

function Invitation({ id, company }: { id: string; company: string }): ReactElement {
  const acceptInvitation = useWrite(companyRoutes.accept);
  const refreshUser = useRefreshUser();
  const form = useCheckedForm(companyRoutes.accept.input, { id, display_name: '' });
  const joinCompany = form.submit((values) => acceptInvitation(values).then(refreshUser));
  return (
    <Card selected aria-label={`Invitation from ${company}`} className="gap-4">
      <View className="flex-row items-center gap-4">
        <IconTile icon={MailOpen} size={48} />
        <View className="flex-1">
          <Text variant="subheading">{company}</Text>
          <Text variant="small">has invited you as a recruiter.</Text>
        </View>
      </View>
      <NameField control={form.control} name="display_name" onSubmitEditing={joinCompany} />
      <Button label="Accept invitation" onPress={joinCompany} busy={form.formState.isSubmitting} />
    </Card>
  );
}

export function RecruiterInvitations(): ReactElement | null {
  const { data = [], isError } = usePages(companyRoutes.myInvitations, {});
  const retry = useRetryFailedQueries();
  // Without this warning, an invited user would create a duplicate company.
  if (isError) {
    return (
      <Banner
        tone="warn"
        message="We could not check whether a company has invited you."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (data.length === 0) return null;
  return (
    <AccentProvider side="staff" className="gap-4">
      {data.map(({ id, company_name }) => (
        <Invitation key={id} id={id} company={company_name} />
      ))}
      <Text variant="overline" className="text-center">
        Or
      </Text>
    </AccentProvider>
  );
}
