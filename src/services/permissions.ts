import { Linking, Platform } from 'react-native';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';

/** Tells how to undo a refused permission. `what` completes "Shoal cannot use…". */
export async function offerSettings(what: string): Promise<void> {
  const title = `Shoal cannot use ${what}`;
  // A page cannot open the browser's settings.
  if (Platform.OS === 'web') return toast(`${title}. Allow it in your browser's settings.`, { tone: 'warn' });
  const agreed = await confirm({
    title,
    message: 'You can allow it in Settings, or carry on without it.',
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (agreed) await Linking.openSettings();
}
