import { type Pool, poolRoutes } from '@shoal/core/contract/pools';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { Platform, Share, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useWrite } from '@/hooks/writes';
import { printHtml } from '@/services/printing';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { renderPosterHtml, renderQrCodeSvg } from './poster';

const QR_SIZE = 220;

export function InviteLink({ pool, url }: { pool: Pool; url: string }): ReactElement {
  const withdraw = useWrite(poolRoutes.withdrawInviteLink);

  async function copyLink(): Promise<void> {
    if (await setStringAsync(url)) toast('Link copied.');
    else toast('Select the link to copy it.', { tone: 'warn' });
  }

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Withdraw this link?',
      message: 'It stops working, and so does every poster that shows it. People who have joined stay.',
      confirmLabel: 'Withdraw',
      destructive: true,
    });
    if (isConfirmed) await withdraw({ id: pool.id });
  }

  return (
    <>
      <View
        role="img"
        aria-label="QR code of the invite link"
        className="self-center overflow-hidden rounded-2xl"
      >
        <SvgXml xml={renderQrCodeSvg(url)} width={QR_SIZE} height={QR_SIZE} />
      </View>
      <View className="gap-1">
        <Text variant="strong" selectable className="text-center">
          {url}
        </Text>
        <Text variant="small" className="text-center">
          {pool.is_open
            ? 'Anyone with the link can join at once.'
            : 'Anyone with the link can ask to join, and you approve them.'}
        </Text>
      </View>
      <View className="gap-2">
        {Platform.OS === 'web' ? (
          <Button label="Copy link" icon={Copy} onPress={copyLink} />
        ) : (
          <Button label="Share link" icon={Share2} onPress={() => Share.share({ message: url })} />
        )}
        <Button
          label="Print or save a poster"
          icon={Printer}
          variant="secondary"
          onPress={() => printHtml(renderPosterHtml(pool, url))}
        />
        <Button label="Withdraw link" icon={Unlink} variant="danger" onPress={confirmWithdrawal} />
      </View>
    </>
  );
}
