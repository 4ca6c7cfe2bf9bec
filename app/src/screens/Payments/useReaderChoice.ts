import type {PaymentOptions} from '@ropeline/core/contract/payments';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {storedValue} from '../../db/storage';
import {useVenue} from '../../store/hooks';

/** The own terminal's id is null. */
export type Reader = {id: string | null; label: string};

const storedReader = (venueId: string) =>
  storedValue(`reader:${venueId}`, 1, z.object({id: z.string().nullable()}));

/**
 * This phone's reader: undefined while it is looked up, null when staff must
 * pick. Only staff change it, so a waiting card never moves to another reader.
 */
export const useReaderChoice = ({gateway, ownTerminal}: PaymentOptions) => {
  const {t} = useTranslation();
  const venueId = useVenue().id;
  const readers: Reader[] = [
    ...(gateway?.readers ?? []),
    ...(ownTerminal ? [{id: null, label: t('payments.terminal.title')}] : []),
  ];
  const [offered] = useState(readers);
  const [reader, setReader] = useState<Reader | null | undefined>(
    offered.length === 1 ? offered[0] : undefined,
  );

  useEffect(() => {
    if (offered.length === 1) return;
    void storedReader(venueId)
      .read()
      .then(last => setReader(offered.find(({id}) => id === last?.id) ?? null));
  }, [venueId, offered]);

  const choose = (chosen: Reader | null) => {
    setReader(chosen);
    // On a full phone staff are merely asked again next time.
    if (chosen)
      storedReader(venueId)
        .write(chosen)
        .catch(() => {});
  };
  return {readers, reader, choose};
};
