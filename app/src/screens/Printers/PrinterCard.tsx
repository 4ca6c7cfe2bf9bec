import {MINUTE_MS} from '@ropeline/core/nights';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {Inline} from '../../components/Inline';
import {Segments} from '../../components/Segments';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useConfirmedAction} from '../../components/useConfirm';
import {usePrinting} from '../../components/usePrinting';
import type {Printer} from '../../printing/printers';
import {testPage} from '../../printing/receipts';
import {useNow} from '../../store/clock';
import {useVenue} from '../../store/hooks';
import {connectionOf} from './connectionOf';

type Props = {
  printer: Printer;
  isDefault: boolean;
  onChange: (printer: Printer) => void;
  onMakeDefault: (printer: Printer) => void;
  onRemove: (printer: Printer) => void;
};

export const PrinterCard = ({
  printer,
  isDefault,
  onChange,
  onMakeDefault,
  onRemove,
}: Props) => {
  const {t} = useTranslation();
  const venue = useVenue();
  const now = useNow(MINUTE_MS);
  const {print, printing} = usePrinting();
  const {name} = printer;

  const remove = useConfirmedAction(
    {
      title: t('printers.remove.title', {name}),
      message: t('printers.remove.message'),
      confirmLabel: t('common.remove'),
      danger: true,
    },
    () => onRemove(printer),
  );

  return (
    <Card
      title={name}
      detail={connectionOf(printer)}
      action={
        isDefault && (
          <Chip tone="green" icon={Check} label={t('printers.default')} />
        )
      }>
      <Stack gap={8}>
        <Text variant="label">{t('printers.paperWidth')}</Text>
        <Segments
          label={t('printers.paperWidth')}
          value={printer.paperWidth}
          options={printer.paperWidths.map(width => ({
            value: width,
            label: t('printers.millimetres', {width}),
          }))}
          onChange={paperWidth => onChange({...printer, paperWidth})}
        />
      </Stack>
      <Inline gap={8} wrap>
        <Button
          size="small"
          variant="outlined"
          label={t('printers.test')}
          busy={printing}
          onPress={() => print(testPage(venue, now, printer), printer)}
          style={styles.action}
        />
        {!isDefault && (
          <Button
            size="small"
            variant="outlined"
            label={t('printers.makeDefault')}
            onPress={() => onMakeDefault(printer)}
            style={styles.action}
          />
        )}
        <IconButton
          icon={Trash}
          variant="quiet"
          label={t('printers.remove.action', {name})}
          onPress={remove.run}
        />
      </Inline>
    </Card>
  );
};

const styles = StyleSheet.create({action: {flexGrow: 1}});
