import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const show =
  (type: string, visibilityTime: number) =>
  (message: string, detail?: string) => {
    Toast.show({type, text1: message, text2: detail, visibilityTime});
    AccessibilityInfo.announceForAccessibility(message);
  };

export const toast = {
  success: show('success', 2500),
  info: show('info', 4000),
  error: show('error', 6000),
};
