import { useEffect, useId, type ReactElement } from 'react';
import { useQuestion } from '@/stores/confirm';
import { addLayer, useLayers } from '@/stores/layers';
import { Hosts } from './Hosts';
import { ModalFrame, type ModalFrameProps } from './ModalFrame';

/** A modal above which toasts and questions still show. It is open for as long as it is mounted. */
export function Overlay({ children, ...frame }: ModalFrameProps): ReactElement {
  const layer = useId();
  useEffect(() => addLayer(layer), [layer]);
  const below = useLayers(({ ids }) => ids.slice(0, -1).includes(layer));
  const asking = useQuestion(({ open }) => open !== null);
  return (
    <ModalFrame {...frame} covered={below || asking}>
      {children}
      <Hosts layer={layer} />
    </ModalFrame>
  );
}
