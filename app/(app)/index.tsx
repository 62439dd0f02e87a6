import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/session';

export default function Home(): ReactElement {
  return <Screen title={`Hello, ${useUser().display_name}`} width="wide" wash />;
}
