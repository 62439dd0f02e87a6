import { FILE_TYPES, fileRoutes } from '@shoal/core/contract/files';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bindField, type InputProps } from '@/components/ui/bind-field';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFileUpload } from '@/hooks/files';
import { formatPercent } from '@/lib/format';
import type { LocalFile } from '@/services/api-client';
import { pickDocument, pickPhoto } from '@/services/pickers';
import { StoredFile } from './StoredFile';

const KINDS = {
  image: {
    verb: 'Choose an image',
    icon: ImagePlus,
    pickFile: (): Promise<LocalFile | null> => pickPhoto('gallery'),
  },
  document: {
    verb: 'Attach a file',
    icon: Paperclip,
    pickFile: (): Promise<LocalFile | null> => pickDocument([...FILE_TYPES, 'image/heic']),
  },
};

interface Props extends InputProps<string | null> {
  /** A document is a PDF or an image. */
  kind?: keyof typeof KINDS;
}

/** Uploads a file as soon as it is picked. Its value is the stored file's address. */
function UploadBox({ kind = 'document', value, onChange, error, disabled, ...frame }: Props): ReactElement {
  const { verb, icon, pickFile } = KINDS[kind];
  const { pickAndUpload, progress, errorMessage } = useFileUpload(
    fileRoutes.upload,
    {},
    { pickFile, onUploaded: ({ url }) => onChange(url) },
  );
  const action = value ? 'Replace' : verb;

  return (
    <FieldFrame {...frame} error={errorMessage ?? error}>
      <View className="flex-row flex-wrap items-center gap-2">
        {!!value && <StoredFile url={value} label={frame.label} />}
        <Button
          variant="secondary"
          small
          label={action}
          aria-label={`${action}: ${frame.label}`}
          icon={icon}
          disabled={disabled}
          onPress={pickAndUpload}
        />
        {!!value && progress === null && (
          <IconButton
            label={`Remove: ${frame.label}`}
            icon={X}
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        )}
        {progress !== null && (
          <>
            <ProgressBar label="Uploading" value={progress} max={1} className="flex-1" />
            <Text variant="small">{formatPercent(progress)}</Text>
          </>
        )}
      </View>
    </FieldFrame>
  );
}

export const UploadField = bindField(UploadBox);
