import {useEffect, useRef, useState} from 'react';
import {messageOf, offlineFailure} from '../../api/failure';
import type {Transfer} from '../../api/imports';
import {useOnline} from '../../store/hooks';

export type Progress = {step: 'reading' | 'checking' | 'saving'; share: number};

/** Runs one long step at a time. A new one, or leaving the screen, cancels the last. */
export const useTransfer = () => {
  const isOnline = useOnline();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [error, setError] = useState<string | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const stop = () => {
    running.current?.abort();
    setProgress(null);
    setError(null);
  };

  const start = async (
    step: Progress['step'],
    work: (transfer: Transfer) => Promise<void>,
  ) => {
    stop();
    running.current = new AbortController();
    const {signal} = running.current;
    const onProgress = (share: number) =>
      setProgress(shown => (shown && !signal.aborted ? {step, share} : shown));
    setProgress({step, share: 0});
    try {
      if (!isOnline) throw offlineFailure();
      await work({signal, onProgress});
    } catch (failure) {
      if (!signal.aborted) setError(messageOf(failure));
    }
    if (!signal.aborted) setProgress(null);
  };

  return {progress, error, start, stop, fail: setError};
};
