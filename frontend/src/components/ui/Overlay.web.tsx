import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlayProps';
import { TapShield } from './TapShield';
import { ToastEcho } from './toast';

export function Overlay({ label, transparent, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent={transparent} onRequestClose={onClose} aria-label={label}>
      {children}
      <ToastEcho />
      <TapShield />
    </Modal>
  );
}
