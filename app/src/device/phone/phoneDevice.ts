import Clipboard from '@react-native-clipboard/clipboard';
import {noop} from 'es-toolkit';
import {Linking} from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import Share from 'react-native-share';
import {createThermalPrinters} from '../../printing/thermalPrinters';
import type {Device} from '../device';
import {findLanTargets} from './findLanTargets';
import {PhoneCamera} from './PhoneCamera';
import {PhoneDatePicker} from './PhoneDatePicker';
import {phoneFeedback} from './phoneFeedback';
import {phoneFiles} from './phoneFiles';
import {PhoneLayer} from './PhoneLayer';

const service = 'com.ropeline.app.session';

export const phoneDevice: Device = {
  serverUrl: null,
  CameraView: PhoneCamera,
  openSettings: () => Linking.openSettings(),
  DatePicker: PhoneDatePicker,
  Layer: PhoneLayer,
  askBeforeClosing: () => noop,
  printers: createThermalPrinters(findLanTargets),
  tokenStore: {
    read: async () => {
      const saved = await getGenericPassword({service});
      return saved ? saved.password : null;
    },
    write: async token => {
      await setGenericPassword('token', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    clear: async () => {
      await resetGenericPassword({service});
    },
  },
  files: phoneFiles,
  sharing: {
    shareLink: async link => {
      await Share.open({...link, failOnCancel: false});
    },
    copy: async text => Clipboard.setString(text),
  },
  feedback: phoneFeedback,
};
