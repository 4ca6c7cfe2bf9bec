import {useState} from 'react';
import {messageOf} from '../api/failure';
import {Notice} from './Notice';
import {useAction} from './useAction';

/** `useAction` for a button in a sheet, which would cover a toast. Draw `notice`. */
export const useSheetAction = <Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) => {
  const [failure, setFailure] = useState<string | null>(null);
  const {run, busy} = useAction(async (...args: Args) => {
    setFailure(null);
    await action(...args).catch(error => setFailure(messageOf(error)));
  });
  return {
    run,
    busy,
    notice: failure !== null && <Notice tone="red" message={failure} />,
  };
};
