import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Platform, Vibration} from 'react-native';
import type {Device} from '../device';
import {vibrations} from '../vibrations';

// An iPhone's buzz always lasts 400 ms, so there only the number of them differs.
const IOS_BUZZ_INTERVAL_MS = 550;

const iosPattern = (buzzesAndPauses: number[]) =>
  buzzesAndPauses
    .filter((_, index) => index % 2 === 0)
    .map((_, index) => (index === 0 ? 0 : IOS_BUZZ_INTERVAL_MS));

let screensAwake = 0;

export const phoneFeedback: Device['feedback'] = {
  signal: signal => {
    if (Platform.OS === 'android') {
      Vibration.vibrate([0, ...vibrations[signal]]);
    } else if (signal !== 'tap') {
      // Or a refusal would be dropped while the last guest's pattern still plays.
      Vibration.cancel();
      Vibration.vibrate(iosPattern(vibrations[signal]));
    }
  },

  keepAwake: () => {
    if (screensAwake++ === 0) activateKeepAwake();
    return () => {
      if (--screensAwake === 0) deactivateKeepAwake();
    };
  },
};
