import type { ReactElement } from 'react';
import { useLayers } from '@/stores/layers';
import { ConfirmHost } from './ConfirmHost';
import { ToastHost } from './ToastHost';

/**
 * The root and each overlay have one, and only the topmost draws: a native modal covers all that is
 * outside it, and iOS shows a second modal only from inside the first.
 */
export function Hosts({ layer }: { layer?: string }): ReactElement | null {
  const onTop = useLayers(({ ids }) => ids.at(-1) === layer);
  if (!onTop) return null;
  return (
    <>
      <ToastHost />
      <ConfirmHost />
    </>
  );
}
