import { LIMITS, MB } from '@shoal/core/limits';
import { isExpired } from '@shoal/core/rules/fit';
import Award from 'lucide-react-native/icons/award';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { UploadField } from '@/components/files/UploadField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useIsUploading } from '@/hooks/files';
import type { ProfileForm } from '@/hooks/profiles';
import { today } from '@/lib/today';

type Props = Pick<ProfileForm, 'control'>;

function CertificationCard({
  control,
  index,
  onRemove,
}: Props & { index: number; onRemove: () => void }): ReactElement {
  const path = `certifications.${index}` as const;
  const [name, expires_on = null] = useWatch({ control, name: [`${path}.name`, `${path}.expires_on`] });
  // Removing a card shifts `index`, so an upload in progress would be attached to another certification.
  const isUploading = useIsUploading();
  const title = name || 'New certification';
  return (
    <Card aria-label={`Certification ${index + 1}`} className="gap-3 pt-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="subheading" numberOfLines={1} className="shrink">
            {title}
          </Text>
          {isExpired({ expires_on }, today()) && <Pill tone="bad" label="Expired" />}
        </View>
        <IconButton
          label={`Remove ${title}`}
          icon={Trash}
          tone="muted"
          disabled={isUploading}
          onPress={onRemove}
          className="-mr-2"
        />
      </View>
      <View className="gap-3 md:flex-row">
        <TextField control={control} name={`${path}.name`} label="Name" icon={Award} className="md:flex-1" />
        <TextField
          control={control}
          name={`${path}.issuer`}
          label="Issuer"
          icon={Building}
          className="md:flex-1"
        />
      </View>
      <View className="gap-3 md:flex-row">
        <DateField
          control={control}
          name={`${path}.expires_on`}
          label="Expiry date"
          hint="Leave it empty if it never expires."
          clearable
          className="md:flex-1"
        />
        <UploadField
          control={control}
          name={`${path}.file_url`}
          label="File (optional)"
          hint={`A PDF or a photo, up to ${LIMITS.uploadBytes / MB} MB.`}
          className="md:flex-1"
        />
      </View>
    </Card>
  );
}

export function CertificationFields({ control }: Props): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'certifications' });
  const error = useFormState({ control, name: 'certifications' }).errors.certifications;
  return (
    <FieldFrame
      label="Certifications"
      hint="While it is valid, a certification meets a required skill of the same name."
      error={error?.message ?? error?.root?.message}
    >
      <View className="gap-2">
        {fields.map(({ id }, index) => (
          <CertificationCard key={id} control={control} index={index} onRemove={() => remove(index)} />
        ))}
        <Button
          variant="secondary"
          label="Add a certification"
          icon={Plus}
          disabled={fields.length >= LIMITS.certifications}
          onPress={() => append({ name: '', issuer: '', expires_on: null, file_url: null })}
          className="md:self-start"
        />
      </View>
    </FieldFrame>
  );
}
