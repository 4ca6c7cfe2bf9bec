import {Modal} from 'react-native';
import type {LayerProps} from '../device';

export const BrowserLayer = ({label, onClose, children}: LayerProps) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);
