import {
  entryFields,
  type EntryFields,
  type GuestEntry,
} from '@ropeline/core/contract/guests';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {
  useAddGuestEntryMutation,
  useEditGuestEntryMutation,
} from '../../api/guests';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {toast} from '../../components/toast';
import {useFormat} from '../../store/useFormat';

export type EntryFormProps = {
  /** Left out for a new party. */
  entry?: GuestEntry;
  night: string;
  onDone: () => void;
};

export const useEntryForm = ({entry, night, onDone}: EntryFormProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [add] = useAddGuestEntryMutation();
  const [edit] = useEditGuestEntryMutation();
  const [newId] = useState(() => uuid());
  const [defaults] = useState<EntryFields>({
    name: '',
    partySize: 1,
    promoterMemberId: null,
    allTime: false,
    comp: false,
    compUntil: null,
    note: '',
    ...entry,
    night: entry?.night ?? night,
    phone: entry?.phone ? format.phone(entry.phone) : '',
  });

  const form = useSchemaForm({
    schema: entryFields,
    defaults,
    onSubmit: async (values, changes) => {
      if (entry) {
        const body = defaults.allTime
          ? {...changes, night: values.night}
          : changes;
        await edit({params: {id: entry.id}, body}).unwrap();
        toast.success(t('common.saved'));
      } else {
        await add({body: {...values, localId: newId}}).unwrap();
        toast.success(t('guests.added', {name: values.name}));
      }
      onDone();
    },
  });
  return {
    form,
    title: t(entry ? 'guests.edit' : 'guests.add'),
    submitLabel: t(entry ? 'common.save' : 'guests.submit'),
  };
};
