import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { useStoredFile } from '@/hooks/files';
import { cn } from '@/lib/cn';
import { FILE_TILE, FilePreview, THUMBNAIL_SIZE } from './FilePreview';

interface Props {
  url: string;
  /** What it is, such as "Receipt". */
  label?: string;
  /** A thumbnail is a button. A logo and a cover are only pictures, so they can stand in a card that is a link. */
  variant?: 'thumbnail' | 'logo' | 'cover';
  /** The side of a thumbnail or a logo. A cover fills the width. */
  size?: number;
  /** Rendered instead of the error icon when the download fails. */
  errorFallback?: ReactElement;
}

export function StoredFile({
  url,
  label = 'Attached file',
  variant = 'thumbnail',
  size = THUMBNAIL_SIZE,
  errorFallback,
}: Props): ReactElement {
  const { data: file, isError, isPending, refetch } = useStoredFile(url);
  const shape: ViewStyle =
    variant === 'cover' ? { width: '100%', aspectRatio: 2 } : { width: size, height: size };

  if (isError && errorFallback) return errorFallback;
  if (variant === 'thumbnail' && file) return <FilePreview file={file} label={label} size={size} />;
  if (variant === 'thumbnail' && isError) {
    return (
      <Tap
        aria-label={`${label} did not load. Try again`}
        onPress={refetch}
        className={FILE_TILE}
        style={shape}
      >
        <Icon icon={RotateCw} tone="warn" />
      </Tap>
    );
  }
  return (
    <View className={cn(FILE_TILE, isPending && 'opacity-60')} style={shape}>
      {isError && <Icon icon={ImageOff} />}
      {file && (
        <Image
          source={{ uri: file.uri }}
          aria-label={label}
          resizeMode={variant === 'logo' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
