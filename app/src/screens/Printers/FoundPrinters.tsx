import AppWindow from 'lucide-react-native/icons/app-window';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Wifi from 'lucide-react-native/icons/wifi';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Loading} from '../../components/Loading';
import {MenuRow} from '../../components/MenuRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {useDevice} from '../../device/useDevice';
import type {Printer, PrinterFault} from '../../printing/printers';
import {connectionOf} from './connectionOf';

type Props = {
  printers: Printer[];
  searching: boolean;
  fault: PrinterFault | null;
  onAdd: (printer: Printer) => void;
};

const icons = {lan: Wifi, bluetooth: Bluetooth, dialog: AppWindow};

export const FoundPrinters = ({printers, searching, fault, onAdd}: Props) => {
  const {t} = useTranslation();
  const {openSettings} = useDevice();
  const needsSettings = fault === 'noPermission' || fault === 'bluetoothOff';
  const none = printers.length === 0;

  return (
    <Section title={t('printers.search.title')}>
      {fault && (
        <Notice
          tone="amber"
          title={t('printers.search.unfinished')}
          message={t(
            needsSettings
              ? `printers.faults.${fault}`
              : 'printers.search.advice',
          )}
        />
      )}
      {needsSettings && openSettings && (
        <Button
          variant="outlined"
          label={t('printers.search.openSettings')}
          onPress={openSettings}
        />
      )}
      {none && searching && <Loading />}
      {none && !searching && !fault && (
        <Notice
          title={t('printers.search.nothing')}
          message={t('printers.search.advice')}
        />
      )}
      {!none && (
        <RowGroup>
          {printers.map(printer => (
            <MenuRow
              key={printer.id}
              icon={icons[printer.link]}
              label={printer.name}
              detail={connectionOf(printer)}
              trailing={
                <Button
                  size="small"
                  variant="outlined"
                  label={t('common.add')}
                  spokenLabel={t('printers.search.add', {name: printer.name})}
                  onPress={() => onAdd(printer)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
};
