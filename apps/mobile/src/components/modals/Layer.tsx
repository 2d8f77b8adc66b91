import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label?: string;
  onClose(): void;
  children: ReactNode;
}

/** True wherever a modal may lie underneath. */
export const OverModal = createContext(false);

/**
 * Covers the whole app. When iOS closes a modal that has another open, it closes
 * only the upper one, and the lower stays, empty, and takes every touch. So no
 * modal opens over another there.
 */
export function Layer({ label, onClose, children }: Props): ReactElement {
  const overModal = useContext(OverModal);
  if (overModal && Platform.OS === 'ios')
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <OverModal value>{children}</OverModal>
    </Modal>
  );
}
