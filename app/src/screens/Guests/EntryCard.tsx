import X from 'lucide-react-native/icons/x';
import {useImperativeHandle, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {SubmitButton} from '../../components/form/SubmitButton';
import type {Submission} from '../../components/form/useSchemaForm';
import {IconButton} from '../../components/IconButton';
import {EntryFields} from './EntryFields';
import {useEntryForm, type EntryFormProps} from './useEntryForm';

type Props = EntryFormProps & {ref: Ref<Submission>; onClose: () => void};

/** The editor beside the list on a wide screen. */
export const EntryCard = ({ref, onClose, ...props}: Props) => {
  const {t} = useTranslation();
  const {form, title, submitLabel} = useEntryForm(props);
  useImperativeHandle(ref, () => form);
  return (
    <Card
      title={title}
      action={
        props.entry && (
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        )
      }>
      <EntryFields {...props} form={form} />
      <SubmitButton form={form} label={submitLabel} />
    </Card>
  );
};
