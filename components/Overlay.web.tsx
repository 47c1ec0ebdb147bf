import { Fragment } from 'react';
import { Modal } from 'react-native';
import { useOverlayLayer } from './layers';
import type { OverlayProps } from './Overlay';

export const OverlayHost = Fragment;

// On the web a Modal traps the focus and closes on Escape.
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { inView, covered } = useOverlayLayer();
  return (
    inView && (
      <Modal
        transparent
        aria-label={label}
        aria-hidden={covered}
        onRequestClose={onClose}
      >
        {children}
      </Modal>
    )
  );
}
