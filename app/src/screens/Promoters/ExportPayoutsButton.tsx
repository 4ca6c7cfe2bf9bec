import {promoterRoutes} from '@ropeline/core/contract/promoters';
import type {NightRange} from '@ropeline/core/contract/reports';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {useDownload} from '../../api/useDownload';
import {HeaderButton} from '../../components/HeaderButton';
import {useAction} from '../../components/useAction';

export const ExportPayoutsButton = ({range}: {range: NightRange}) => {
  const {t} = useTranslation();
  const download = useDownload();
  const {run, busy} = useAction(() =>
    download(
      promoterRoutes.export,
      {query: range},
      `payouts-${range.from}-to-${range.to}.csv`,
    ),
  );
  return (
    <HeaderButton
      icon={Download}
      label={t('promoters.export')}
      disabled={busy}
      onPress={run}
    />
  );
};
