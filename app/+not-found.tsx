import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/shell/AuthFrame';
import { Button } from '@/components/ui/Button';

export default function NotFound(): ReactElement {
  return (
    <AuthFrame title="Page not found" subtitle="The link may be mistyped, or its page may have moved.">
      <Button label="Go to Home" onPress={() => router.replace('/')} />
    </AuthFrame>
  );
}
