import {noop} from 'es-toolkit';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import type {CameraViewProps} from '../device';

declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

export const BrowserCamera = ({active, torch, ...props}: CameraViewProps) => {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const onCode = useEffectEvent(props.onCode);
  const onReady = useEffectEvent(props.onReady);
  const onUnavailable = useEffectEvent(props.onUnavailable);

  useEffect(() => {
    const screen = video.current;
    if (!active || !screen) return;
    const session = new AbortController();
    const {signal} = session;

    const scan = async () => {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: {facingMode: 'environment'},
      });
      const [camera] = stream.getVideoTracks();
      if (signal.aborted) return camera?.stop();
      signal.addEventListener('abort', () => camera?.stop());
      screen.srcObject = stream;
      setTrack(camera);
      onReady({hasTorch: Boolean(camera?.getCapabilities().torch)});
      const {watchForCodes} = await import('./watchForCodes');
      await watchForCodes(screen, code => onCode(code), signal);
    };

    scan().catch((error: Error) => {
      if (!signal.aborted)
        onUnavailable(error.name === 'NotAllowedError' ? 'denied' : 'missing');
      session.abort();
    });
    return () => session.abort();
  }, [active]);

  useEffect(() => {
    track?.applyConstraints({advanced: [{torch}]}).catch(noop);
  }, [track, torch]);

  return (
    <video ref={video} aria-hidden autoPlay muted playsInline style={fill} />
  );
};

const fill: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
