import {
  exportFileName,
  reportRoutes,
  rowExport,
  summaryExport,
  type ExportName,
  type NightRange,
} from '@ropeline/core/contract/reports';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {messageOf} from '../../api/failure';
import {useDownload} from '../../api/useDownload';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useRangeText} from '../../components/useRangeText';
import {usePalette} from '../../constants/palette';

type Props = {range: NightRange; onClose: () => void};

const GROUPS = [
  {title: 'reports.export.rows', names: rowExport.options},
  {title: 'reports.export.summaries', names: summaryExport.options},
] as const;

export const ExportSheet = ({range, onClose}: Props) => {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('reports.export.title')}
      subtitle={useRangeText(range)}
      onClose={onClose}>
      {GROUPS.map(({title, names}) => (
        <Section key={title} title={t(title)}>
          <RowGroup>
            {names.map(name => (
              <ExportRow key={name} name={name} range={range} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Sheet>
  );
};

type Progress = 'idle' | 'busy' | 'done' | {failure: string};

const ExportRow = ({name, range}: {name: ExportName; range: NightRange}) => {
  const {t} = useTranslation();
  const {accentText, tones} = usePalette();
  const download = useDownload();
  const [progress, setProgress] = useState<Progress>('idle');
  const label = t(`reports.export.names.${name}`);

  const start = () => {
    setProgress('busy');
    download(
      reportRoutes.export,
      {params: {name}, query: range},
      exportFileName(name, range),
    ).then(
      () => setProgress('done'),
      error => setProgress({failure: messageOf(error)}),
    );
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={progress === 'busy'}
      disabled={progress === 'busy'}
      onPress={start}
      style={styles.row}>
      <View style={styles.words}>
        <Text>{label}</Text>
        {typeof progress === 'object' && (
          <Text role="alert" variant="small" tone="red">
            {progress.failure}
          </Text>
        )}
      </View>
      {progress === 'busy' ? (
        <ActivityIndicator aria-hidden color={accentText} />
      ) : progress === 'done' ? (
        <Check size={20} color={tones.green.text} />
      ) : (
        <Download size={20} color={accentText} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingVertical: 8,
  },
  words: {flex: 1},
});
