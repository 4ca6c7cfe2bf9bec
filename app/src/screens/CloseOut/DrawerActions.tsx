import type {Drawer} from '@ropeline/core/contract/closeOuts';
import {MINUTE_MS} from '@ropeline/core/nights';
import Printer from 'lucide-react-native/icons/printer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Inline} from '../../components/Inline';
import {usePrinting} from '../../components/usePrinting';
import {useNow, useTonight} from '../../store/clock';
import {useVenue} from '../../store/hooks';
import {drawerReceipt} from './drawerReceipt';
import {SignOffSheet} from './SignOffSheet';

type Props = {drawer: Drawer};

export const DrawerActions = ({drawer}: Props) => {
  const {t} = useTranslation();
  const venue = useVenue();
  const now = useNow(MINUTE_MS);
  const tonight = useTonight();
  const {print, printing} = usePrinting();
  const [counting, setCounting] = useState(false);
  const canSign = !drawer.signOff && drawer.night <= tonight;

  return (
    <Inline>
      <Button
        variant="outlined"
        icon={Printer}
        label={t('common.print')}
        busy={printing}
        onPress={() => print(drawerReceipt(drawer, venue, now))}
        style={!canSign && styles.fill}
      />
      {canSign && (
        <Button
          label={t('closeOut.sign.action')}
          onPress={() => setCounting(true)}
          style={styles.fill}
        />
      )}
      {counting && (
        <SignOffSheet drawer={drawer} onClose={() => setCounting(false)} />
      )}
    </Inline>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});
