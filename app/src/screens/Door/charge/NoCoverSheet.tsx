import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {useGo} from '../../../navigation/useGo';
import {useCan} from '../../../store/hooks';
import {Total} from './Total';

type Props = {title: string; subtitle?: string; onClose: () => void};

export const NoCoverSheet = (sheet: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const maySetUp = useCan('setup.manage');
  const openCovers = () => {
    sheet.onClose();
    go.to('Covers');
  };

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {maySetUp && (
            <Button
              variant="outlined"
              label={t('covers.add')}
              onPress={openCovers}
            />
          )}
          <Button
            size="large"
            label={t('common.done')}
            onPress={sheet.onClose}
          />
        </>
      }>
      <Notice
        tone="neutral"
        title={t('covers.noCover')}
        message={t('door.charge.noCoverHint')}
      />
      <Total amountCents={0} discountCents={0} />
    </Sheet>
  );
};
