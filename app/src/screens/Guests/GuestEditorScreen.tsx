import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/form/FormScreen';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import type {RouteProps} from '../../navigation/screens';
import {useGo} from '../../navigation/useGo';
import {useNightParam} from '../../navigation/useNightParam';
import {EntryFields} from './EntryFields';
import {useEntry} from './useEntry';
import {useEntryForm, type EntryFormProps} from './useEntryForm';

export const GuestEditorScreen = ({route}: RouteProps<'GuestEditor'>) => {
  const {t} = useTranslation();
  const go = useGo();
  const [night] = useNightParam();
  const {query, entry, isReady} = useEntry(route.params?.id, night);
  return isReady ? (
    <Editor key={entry?.id} entry={entry} night={night} onDone={go.back} />
  ) : (
    <Screen title={t('guests.edit')}>
      <QueryFallback query={query} />
    </Screen>
  );
};

const Editor = (props: EntryFormProps) => {
  const frame = useEntryForm(props);
  return (
    <FormScreen {...frame}>
      <EntryFields {...props} form={frame.form} />
    </FormScreen>
  );
};
