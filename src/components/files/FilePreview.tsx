import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import type { LocalFile } from '@/services/api-client';
import { handOver } from '@/services/local-files';

export const THUMBNAIL_SIZE = 56;
export const FILE_TILE =
  'items-center justify-center overflow-hidden rounded-xl border border-line bg-raised';

interface Props {
  file: LocalFile;
  label: string;
  size?: number;
}

function Enlarged({ file, label, onClose }: Props & { onClose: () => void }): ReactElement {
  return (
    <Overlay label={label} onClose={onClose}>
      <SafeAreaView style={{ flex: 1, backgroundColor: '#000000d9' }}>
        <View className="flex-row items-center gap-1 py-2 pl-4 pr-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {label}
          </Text>
          <IconButton label="Save a copy" icon={Download} onPress={() => handOver(file)} />
          <IconButton label="Close" icon={X} onPress={onClose} />
        </View>
        <Image
          source={{ uri: file.uri }}
          aria-label={label}
          resizeMode="contain"
          style={{ flex: 1, margin: 16, marginTop: 0 }}
        />
      </SafeAreaView>
    </Overlay>
  );
}

/** A file on this device: an image as a thumbnail that enlarges, a PDF as a button that opens it. */
export function FilePreview({ file, label, size = THUMBNAIL_SIZE }: Props): ReactElement {
  const [enlarged, setEnlarged] = useState(false);
  const tile = { className: FILE_TILE, style: { width: size, height: size } };
  if (!file.type.startsWith('image/')) {
    return (
      <Tap aria-label={`Open PDF: ${label}`} onPress={() => handOver(file)} {...tile}>
        <Icon icon={FileText} tone="accent" />
        <Text variant="caption" tone="soft" allowFontScaling={false}>
          PDF
        </Text>
      </Tap>
    );
  }
  return (
    <>
      <Tap aria-label={`Enlarge: ${label}`} onPress={() => setEnlarged(true)} {...tile}>
        <Image source={{ uri: file.uri }} aria-hidden style={StyleSheet.absoluteFill} />
      </Tap>
      {enlarged && <Enlarged file={file} label={label} onClose={() => setEnlarged(false)} />}
    </>
  );
}
