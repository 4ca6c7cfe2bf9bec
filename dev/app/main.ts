import {mount} from '../../app/web/mount';
import {browserDevice} from '../../app/src/device/browser/browserDevice';
import {withRecordingPrinter} from './recordingPrinters';

mount({
  ...browserDevice,
  printers: withRecordingPrinter(browserDevice.printers),
});
