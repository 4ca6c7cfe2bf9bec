import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loading} from '../../components/Loading';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useDevice} from '../../device/useDevice';
import {AddressSheet} from './AddressSheet';
import {FoundPrinters} from './FoundPrinters';
import {PrinterCard} from './PrinterCard';
import {usePrinterSearch} from './usePrinterSearch';
import {useSavedPrinters} from './useSavedPrinters';

export const PrintersScreen = () => {
  const {t} = useTranslation();
  const {atAddress} = useDevice().printers;
  const saved = useSavedPrinters();
  const search = usePrinterSearch();
  const [typingAddress, setTypingAddress] = useState(false);

  if (!saved) {
    return (
      <Screen title={t('printers.title')}>
        <Loading />
      </Screen>
    );
  }

  const searching = search.stage === 'running';
  const unsaved = search.found.filter(printer => !saved.has(printer));
  const addedAll =
    search.stage === 'ended' &&
    !search.fault &&
    search.found.length > 0 &&
    unsaved.length === 0;

  return (
    <Screen
      title={t('printers.title')}
      footer={
        <>
          <Button
            icon={Search}
            label={t(
              searching ? 'printers.search.running' : 'printers.search.start',
            )}
            busy={searching}
            onPress={() => search.start(saved.has)}
          />
          {atAddress && (
            <Button
              variant="outlined"
              label={t('printers.byAddress.title')}
              onPress={() => setTypingAddress(true)}
            />
          )}
        </>
      }>
      {search.stage === 'unstarted' && saved.printers.length === 0 && (
        <EmptyState
          picture="receipt"
          title={t('printers.empty.title')}
          message={t('printers.empty.message')}
        />
      )}
      {search.stage !== 'unstarted' && !addedAll && (
        <FoundPrinters
          printers={unsaved}
          searching={searching}
          fault={search.fault}
          onAdd={saved.save}
        />
      )}
      {saved.printers.length > 0 && (
        <Section title={t('printers.saved')} detail={t('printers.savedDetail')}>
          {saved.printers.map(printer => (
            <PrinterCard
              key={printer.id}
              printer={printer}
              isDefault={printer.id === saved.defaultId}
              onChange={saved.save}
              onMakeDefault={saved.makeDefault}
              onRemove={saved.remove}
            />
          ))}
        </Section>
      )}
      {typingAddress && atAddress && (
        <AddressSheet
          onAdd={(make, address) => saved.save(atAddress(make, address))}
          onClose={() => setTypingAddress(false)}
        />
      )}
    </Screen>
  );
};
