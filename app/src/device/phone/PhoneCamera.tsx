import {useEffect, useEffectEvent, useState} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {
  Camera,
  type CameraDevice,
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '../device';
import {useCodeOutput} from './useCodeOutput';

const findCamera = async () =>
  (await getDefaultCameraDevice('back')) ?? getDefaultCameraDevice('front');

const useIsInForeground = () => {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return state !== 'background';
};

const Viewfinder = ({
  camera,
  active,
  torch,
  onCode,
}: CameraViewProps & {camera: CameraDevice}) => {
  const output = useCodeOutput(onCode);
  const inForeground = useIsInForeground();
  // Only a running camera takes a torch mode, and stopping puts the torch out.
  const [running, setRunning] = useState(false);
  const torchMode = torch ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={camera}
      outputs={[output]}
      isActive={active && inForeground}
      torchMode={running && camera.hasTorch ? torchMode : undefined}
      onStarted={() => setRunning(true)}
      onStopped={() => setRunning(false)}
      allowHapticsAndSystemSoundsPlayback
    />
  );
};

export const PhoneCamera = (props: CameraViewProps) => {
  // Read again whenever the app returns, as from the system's settings.
  const {hasPermission, requestPermission} = useCameraPermission();
  const [camera, setCamera] = useState<CameraDevice>();

  const askForPermission = useEffectEvent(async () => {
    const granted = await requestPermission().catch(() => false);
    if (!granted) props.onUnavailable('denied');
  });

  const openCamera = useEffectEvent(async () => {
    const found = await findCamera().catch(() => undefined);
    setCamera(found);
    if (found) props.onReady({hasTorch: found.hasTorch});
    else props.onUnavailable('missing');
  });

  useEffect(() => {
    if (hasPermission) openCamera();
    else askForPermission();
  }, [hasPermission]);

  return camera ? <Viewfinder {...props} camera={camera} /> : null;
};
