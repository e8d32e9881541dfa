import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

type WindowModalProps = { label: string; onRequestClose: () => void; children: ReactNode };

/** A transparent layer over the whole window, system bars included. It is visible while mounted. */
export function WindowModal({ label, onRequestClose, children }: WindowModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
