import { Fragment, use } from 'react';
import { Modal } from 'react-native';
import { InView } from './inView';
import type { OverlayProps } from './Overlay';

export const OverlayHost = Fragment;

// On the web a Modal traps the focus and closes on Escape.
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    use(InView) && (
      <Modal transparent aria-label={label} onRequestClose={onClose}>
        {children}
      </Modal>
    )
  );
}
