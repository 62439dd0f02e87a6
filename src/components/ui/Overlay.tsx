import { useEffect, useId, type ReactElement } from 'react';
import { addLayer } from '@/stores/layers';
import { Hosts } from './Hosts';
import { ModalFrame, type ModalFrameProps } from './ModalFrame';

/** A modal above which toasts and questions still show. It is open for as long as it is mounted. */
export function Overlay({ children, ...frame }: ModalFrameProps): ReactElement {
  const layer = useId();
  useEffect(() => addLayer(layer), [layer]);
  return (
    <ModalFrame {...frame}>
      {children}
      <Hosts layer={layer} />
    </ModalFrame>
  );
}
