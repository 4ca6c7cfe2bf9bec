import {useTranslation} from 'react-i18next';
import {useDrawersQuery} from '../../api/closeOuts';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import type {RouteProps} from '../../navigation/screens';
import {useNightParam} from '../../navigation/useNightParam';
import {useFormat} from '../../store/useFormat';
import {DrawerActions} from './DrawerActions';
import {DrawerDetail} from './DrawerDetail';

export const DrawerScreen = ({route}: RouteProps<'CashDrawer'>) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [night] = useNightParam();
  const query = useDrawersQuery({params: {night}});
  const drawer = query.currentData?.find(
    ({memberId}) => memberId === route.params.memberId,
  );

  return (
    <Screen
      title={t('closeOut.drawer')}
      subtitle={format.night(night)}
      footer={drawer && <DrawerActions drawer={drawer} />}>
      <QueryView query={query}>
        {() =>
          drawer ? (
            <DrawerDetail drawer={drawer} />
          ) : (
            <EmptyState
              picture="search"
              title={t('closeOut.missing.title')}
              message={t('closeOut.missing.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};
