import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {useEventQuery} from '../../../api/events';
import {IconButton} from '../../../components/IconButton';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import type {RouteProps} from '../../../navigation/screens';
import {useGo} from '../../../navigation/useGo';
import {TicketSales} from './TicketSales';

export const TicketSalesScreen = ({route}: RouteProps<'TicketSales'>) => {
  const {t} = useTranslation();
  const go = useGo();
  const {id} = route.params;
  const query = useEventQuery({params: {id}});
  const isEditable =
    query.currentData && query.currentData.status !== 'cancelled';

  return (
    <Screen
      width="wide"
      scroll={false}
      title={t('events.sales.title')}
      actions={
        isEditable && (
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => go.to('EventEditor', {id})}
          />
        )
      }>
      <QueryView query={query}>
        {event => <TicketSales key={id} event={event} onDeleted={go.back} />}
      </QueryView>
    </Screen>
  );
};
