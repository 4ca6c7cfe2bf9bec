import {useTranslation} from 'react-i18next';
import {usePromoterEarningsQuery} from '../../api/promoters';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {RangePicker} from '../../components/RangePicker';
import {Screen} from '../../components/Screen';
import type {RouteProps} from '../../navigation/screens';
import {useRangeParams} from '../../navigation/useRangeParams';
import {useMember} from '../../store/hooks';
import {ExportPayoutsButton} from './ExportPayoutsButton';
import {PromoterDetail} from './PromoterDetail';

/** Without an id, the signed-in promoter's own page. */
export const PromoterScreen = ({
  route,
}: RouteProps<'Promoter' | 'OwnEarnings'>) => {
  const {t} = useTranslation();
  const member = useMember();
  const id = route.params?.id ?? member.id;
  const isOwn = id === member.id;
  const [range, setRange] = useRangeParams('last30');
  const report = usePromoterEarningsQuery({query: range});
  const earnings = report.data?.find(promoter => promoter.id === id);
  return (
    <Screen
      width="wide"
      title={
        isOwn
          ? t('promoters.ownTitle')
          : (earnings?.displayName ?? t('common.roles.promoter'))
      }
      actions={isOwn && <ExportPayoutsButton range={range} />}
      toolbar={<RangePicker range={range} onChange={setRange} />}>
      <QueryView query={report}>
        {() =>
          earnings ? (
            <PromoterDetail earnings={earnings} />
          ) : (
            <EmptyState
              picture="people"
              title={t('promoters.former')}
              message={t('promoters.nights.none')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};
