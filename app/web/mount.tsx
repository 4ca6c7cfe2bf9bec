import './withoutEval';
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import type {Device} from '../src/device/device';
import './page.css';

export const mount = (device: Device) => {
  const root = document.getElementById('root');
  if (root) createRoot(root).render(<App device={device} />);
};
