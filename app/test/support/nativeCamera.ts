import {act} from '@testing-library/react-native/pure';
import {useEffect} from 'react';

// Stands in for react-native-vision-camera, which is native from its first import.

export const camera = {
  allowed: true,
  device: {hasTorch: true},
  /** The props of the camera on screen, if there is one. */
  view: null,
};

/** Holds a QR code in front of the running camera for one frame. */
export const showCode = value =>
  act(async () => {
    if (!camera.view?.isActive) throw new Error('The camera is not running.');
    camera.view.outputs[0].onObjectsScanned([{type: 'qr', value}]);
  });

export const visionCamera = {
  Camera: function Camera(props) {
    useEffect(() => {
      camera.view = props;
      if (props.isActive) props.onStarted();
      else props.onStopped();
      return () => {
        camera.view = null;
      };
    });
    return null;
  },
  useCameraPermission: () => ({
    hasPermission: camera.allowed,
    requestPermission: async () => camera.allowed,
  }),
  getDefaultCameraDevice: async () => camera.device,
  useObjectOutput: output => output,
  isScannedCode: object => 'value' in object,
};
