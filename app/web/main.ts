import {mount} from './mount';
import {browserDevice} from '../src/device/browser/browserDevice';

mount(browserDevice);
