import {useRef, useState} from 'react';
import {messageOf} from '../api/failure';
import {toast} from './toast';

/** For a button outside a form: one run at a time, and a toast if it fails. */
export const useAction = <Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) => {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = async (...args: Args) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      toast.error(messageOf(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  };

  return {run, busy};
};
