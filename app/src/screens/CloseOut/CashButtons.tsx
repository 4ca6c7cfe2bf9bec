import type {Drawer} from '@ropeline/core/contract/closeOuts';
import Coins from 'lucide-react-native/icons/coins';
import BanknoteArrowDown from 'lucide-react-native/icons/banknote-arrow-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Columns} from '../../components/Columns';
import {DropSheet} from './DropSheet';
import {FloatSheet} from './FloatSheet';

type Props = {drawer: Drawer};

export const CashButtons = ({drawer}: Props) => {
  const {t} = useTranslation();
  const [sheet, setSheet] = useState<'float' | 'drop'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <Columns minWidth={140} gap={12}>
        <Button
          variant="outlined"
          icon={Coins}
          label={t('closeOut.float.action')}
          onPress={() => setSheet('float')}
        />
        <Button
          variant="outlined"
          icon={BanknoteArrowDown}
          label={t('closeOut.drop.action')}
          onPress={() => setSheet('drop')}
        />
      </Columns>
      {sheet === 'float' && <FloatSheet drawer={drawer} onClose={close} />}
      {sheet === 'drop' && <DropSheet drawer={drawer} onClose={close} />}
    </>
  );
};
