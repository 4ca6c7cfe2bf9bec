import {useCallback} from 'react';
import {messageOf} from '../../../api/failure';
import {toast} from '../../../components/toast';
import type {Signal} from '../../../device/device';
import {useDevice} from '../../../device/useDevice';
import {i18n} from '../../../locales/i18n';
import {StorageFailure} from '../../../sync/StorageFailure';

export const whyNotSaved = (error: unknown) =>
  error instanceof StorageFailure ? i18n.t('queue.notSaved') : messageOf(error);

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
        toast.error(whyNotSaved(error));
        return false;
      }
    },
    [feedback],
  );
};
