import { printToFileAsync } from 'expo-print';
import { handOver } from './local-files';

export async function printHtml(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html });
  await handOver({ uri, name: 'Shoal.pdf', type: 'application/pdf' });
}
