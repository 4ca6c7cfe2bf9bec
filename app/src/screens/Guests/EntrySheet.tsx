import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../components/form/FormSheet';
import {QueryFallback} from '../../components/QueryFallback';
import {Sheet} from '../../components/Sheet';
import {EntryFields} from './EntryFields';
import {useEntry} from './useEntry';
import {useEntryForm, type EntryFormProps} from './useEntryForm';

type Props = {
  /** Left out for a new party. */
  id?: string;
  night: string;
  onClose: () => void;
};

/** Adds or edits a party without leaving the screen, in either palette. */
export const EntrySheet = ({id, night, onClose}: Props) => {
  const {t} = useTranslation();
  const {query, entry, isReady} = useEntry(id, night);
  return isReady ? (
    <Editor entry={entry} night={night} onDone={onClose} />
  ) : (
    <Sheet title={t('guests.edit')} onClose={onClose}>
      <QueryFallback query={query} />
    </Sheet>
  );
};

const Editor = (props: EntryFormProps) => {
  const frame = useEntryForm(props);
  return (
    <FormSheet {...frame} onClose={props.onDone}>
      <EntryFields {...props} form={frame.form} />
    </FormSheet>
  );
};
