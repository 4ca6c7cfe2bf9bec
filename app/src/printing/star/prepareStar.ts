import {PermissionsAndroid, Platform} from 'react-native';
import {InterfaceType, StarIO10DiagInfoUpload} from 'react-native-star-io10';
import {PrinterError} from '../printers';

const ANDROID_12 = 31;

export const isBeforeAndroid12 = () =>
  Platform.OS === 'android' && Platform.Version < ANDROID_12;

// iOS asks by itself, and older Androids grant Bluetooth at install.
const askForBluetooth = async () => {
  if (Platform.OS !== 'android' || isBeforeAndroid12()) return;
  const answers = await PermissionsAndroid.requestMultiple([
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.BLUETOOTH_SCAN',
  ]);
  if (Object.values(answers).some(answer => answer !== 'granted')) {
    throw new PrinterError('noPermission');
  }
};

export const prepareStar = async (interfaceTypes: InterfaceType[]) => {
  // The library reports to Star's servers unless told not to.
  StarIO10DiagInfoUpload.instance.isEnabled = false;
  if (interfaceTypes.some(type => type !== InterfaceType.Lan)) {
    await askForBluetooth();
  }
};
