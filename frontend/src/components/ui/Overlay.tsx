import { useEffect, useState, type ReactElement } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';
import type { OverlayProps } from './overlayProps';
import { TapShield } from './TapShield';
import { ToastEcho } from './toast';

/** iOS drops a modal that is presented while another is being dismissed, and the screen then takes no touches. */
const HANDOVER_MS = 150;
/** Left out, an iPhone turns upright for as long as the modal is open. */
const ANY_WAY_UP: ModalProps['supportedOrientations'] = ['portrait', 'landscape'];

const others = { open: 0, closedAtMs: -Infinity };

function mustWait(): boolean {
  return Platform.OS === 'ios' && (others.open > 0 || performance.now() - others.closedAtMs < HANDOVER_MS);
}

/** Covers the whole app while it is mounted. Use it in place of `Modal`. */
export function Overlay({ label, transparent, onClose, children }: OverlayProps): ReactElement {
  const [waiting, setWaiting] = useState(mustWait);
  useEffect(() => {
    others.open += 1;
    const handover = setTimeout(() => setWaiting(false), HANDOVER_MS);
    return () => {
      clearTimeout(handover);
      others.open -= 1;
      others.closedAtMs = performance.now();
    };
  }, []);

  return (
    <Modal
      visible={!waiting}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ANY_WAY_UP}
      onRequestClose={onClose}
      aria-label={label}
    >
      {children}
      <ToastEcho />
      <TapShield />
    </Modal>
  );
}
