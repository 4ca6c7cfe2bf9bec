import {useCallback} from 'react';
import {messageOf} from '../../../api/failure';
import {toast} from '../../../components/toast';
import type {Signal} from '../../../device/device';
import {useDevice} from '../../../device/useDevice';

/** Lets the hand feel whether a door action was saved, and resolves to that. */
export const useSaving = () => {
  const {feedback} = useDevice();
  return useCallback(
    async (action: Promise<void>, signal: Signal = 'tap') => {
      try {
        await action;
        feedback.signal(signal);
        return true;
      } catch (error) {
        feedback.signal('refused');
        toast.error(messageOf(error));
        return false;
      }
    },
    [feedback],
  );
};
