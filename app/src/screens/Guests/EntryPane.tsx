import X from 'lucide-react-native/icons/x';
import {useImperativeHandle, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Footer} from '../../components/Footer';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useCloseGuard} from '../../components/form/useLeaveGuard';
import type {Submission} from '../../components/form/useSchemaForm';
import {IconButton} from '../../components/IconButton';
import {GUTTER} from '../../constants/theme';
import {EntryFields} from './EntryFields';
import {useEntryForm, type EntryFormProps} from './useEntryForm';

type Props = EntryFormProps & {
  ref: Ref<Submission>;
  header: ReactNode;
  onClose: () => void;
};

/** The editor beside the list on a wide screen. Its button stays in view. */
export const EntryPane = ({ref, header, onClose, ...props}: Props) => {
  const {t} = useTranslation();
  const {form, title, submitLabel} = useEntryForm(props);
  useImperativeHandle(ref, () => form);
  useCloseGuard(form.unsaved);
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {header}
        <Card
          title={title}
          action={
            props.entry && (
              <IconButton
                icon={X}
                label={t('common.close')}
                onPress={onClose}
              />
            )
          }>
          <EntryFields {...props} form={form} />
        </Card>
      </ScrollView>
      <Footer>
        <SubmitButton form={form} label={submitLabel} />
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({content: {gap: 20, padding: GUTTER}});
