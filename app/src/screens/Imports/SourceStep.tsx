import {
  MAX_IMPORT_BYTES,
  type CheckedRow,
} from '@ropeline/core/contract/imports';
import FileUp from 'lucide-react-native/icons/file-up';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {TextBox} from '../../components/form/TextBox';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useAction} from '../../components/useAction';
import {useDevice} from '../../device/useDevice';
import {StepFooter} from './StepFooter';
import type {Import} from './useImport';

type Props<Row extends CheckedRow> = {
  job: Import<Row>;
  subtitle?: string;
  text: string;
  onType: (text: string) => void;
};

export const SourceStep = <Row extends CheckedRow>({
  job,
  subtitle,
  text,
  onType,
}: Props<Row>) => {
  const {t} = useTranslation();
  const {files} = useDevice();
  const {kind} = job;
  const pick = useAction(async () => {
    const file = await files.pickSpreadsheet();
    if (!file) return;
    if (file.size > MAX_IMPORT_BYTES)
      return job.fail(t('imports.file.tooLarge'));
    await job.read(file.name, async () => ({base64: await file.readBase64()}));
  });

  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      subtitle={subtitle}
      footer={
        <StepFooter
          job={job}
          label={t('imports.preview')}
          disabled={text.trim() === ''}
          onPress={() => job.read(t('imports.pasted'), async () => ({text}))}
        />
      }>
      <Card
        tinted
        title={t('imports.file.title')}
        detail={t(`imports.${kind}.fileHint`)}>
        <Button
          variant="outlined"
          icon={FileUp}
          label={t('imports.file.pick')}
          disabled={job.progress !== null}
          onPress={pick.run}
        />
        <Text variant="caption" tone="secondary" centred>
          {t('imports.file.limits')}
        </Text>
      </Card>
      <TextBox
        multiline
        autoCorrect={false}
        autoComplete="off"
        label={t(`imports.${kind}.paste`)}
        hint={t(`imports.${kind}.pasteHint`)}
        placeholder={t(`imports.${kind}.example`)}
        value={text}
        onChangeText={onType}
        style={styles.paste}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({paste: {minHeight: 240, maxHeight: 240}});
