import {AccessibilityInfo} from 'react-native';
import Toast, {type ToastShowParams} from 'react-native-toast-message';

let latest: {content: ToastShowParams; until: number} | undefined;

const drawLatest = () => {
  const visibilityTime = (latest?.until ?? 0) - Date.now();
  if (visibilityTime > 0) Toast.show({...latest?.content, visibilityTime});
};

const show =
  (type: string, millis: number) => (message: string, detail?: string) => {
    latest = {
      content: {type, text1: message, text2: detail},
      until: Date.now() + millis,
    };
    drawLatest();
    AccessibilityInfo.announceForAccessibility(message);
  };

export const toast = {
  success: show('success', 2500),
  info: show('info', 4000),
  error: show('error', 6000),
};

/** An effect for a sheet: a toast that began above it stays when it closes. */
export const handDownToast = () => {
  const before = latest;
  return () => {
    if (latest !== before) drawLatest();
  };
};
