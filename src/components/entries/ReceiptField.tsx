import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bindField, type InputProps } from '@/components/ui/bind-field';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import type { LocalFile } from '@/services/api-client';
import { pickDocument, pickPhoto } from '@/services/pickers';
import { type Receipt, ReceiptPreview } from './ReceiptPreview';

type PickerResult = Promise<LocalFile | null>;

const RECEIPT_SOURCES = [
  { label: 'Camera', icon: Camera, pickFile: (): PickerResult => pickPhoto('camera') },
  { label: 'Gallery', icon: Images, pickFile: (): PickerResult => pickPhoto('gallery') },
  { label: 'PDF', icon: FileText, pickFile: (): PickerResult => pickDocument(['application/pdf']) },
];

function ReceiptBox({ value, onChange, ...frame }: InputProps<Receipt | null>): ReactElement {
  return (
    <FieldFrame {...frame}>
      {value ? (
        <View className="flex-row flex-wrap items-center gap-3">
          <ReceiptPreview receipt={value} />
          <Button variant="secondary" small label="Remove receipt" icon={X} onPress={() => onChange(null)} />
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {RECEIPT_SOURCES.map(({ pickFile, ...action }) => (
            <Button
              key={action.label}
              variant="secondary"
              small
              {...action}
              onPress={() => pickFile().then((file) => file && onChange(file))}
              className="grow px-2"
            />
          ))}
        </View>
      )}
    </FieldFrame>
  );
}

export const ReceiptField = bindField(ReceiptBox);
