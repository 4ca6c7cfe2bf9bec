import {noop} from 'es-toolkit';
import {useEffect, useMemo, useState} from 'react';
import type {z} from 'zod';
import {storedValue} from '../db/storage';
import {useVenue} from './hooks';

/** State that this device keeps for the venue. Losing it loses no work. */
export const useRemembered = <Value>(
  name: string,
  schema: z.ZodType<Value>,
  initial: Value,
) => {
  const {id} = useVenue();
  const stored = useMemo(
    () => storedValue(`${name}/${id}`, 1, schema),
    [name, id, schema],
  );
  const [value, setValue] = useState(initial);
  const [isRead, setRead] = useState(false);

  useEffect(() => {
    stored.read().then(saved => {
      if (saved) setValue(saved);
      setRead(true);
    });
  }, [stored]);

  useEffect(() => {
    if (isRead) stored.write(value).catch(noop);
  }, [stored, isRead, value]);

  return [value, setValue, isRead] as const;
};
