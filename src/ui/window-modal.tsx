import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

type WindowModalProps = {
  label: string;
  onRequestClose: () => void;
  /** Called once the modal is on screen, which is when an input in it can take the focus. */
  onShow?: () => void;
  children: ReactNode;
};

/**
 * A transparent layer over the whole window, system bars included. It is visible while mounted.
 * Do not nest two: when both unmount together, iOS can dismiss only the inner one.
 */
export function WindowModal({
  label,
  onRequestClose,
  onShow,
  children,
}: WindowModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
      onShow={onShow}
    >
      {children}
    </Modal>
  );
}
