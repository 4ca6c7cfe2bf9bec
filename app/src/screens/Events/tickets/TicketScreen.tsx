import {useTranslation} from 'react-i18next';
import {useTicketQuery} from '../../../api/tickets';
import {Columns} from '../../../components/Columns';
import {Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {Stack} from '../../../components/Stack';
import type {RouteProps} from '../../../navigation/screens';
import {RefundNotice} from '../../Sales/RefundNotice';
import {TicketActions} from './TicketActions';
import {TicketFace} from './TicketFace';
import {TicketFacts} from './TicketFacts';

export const TicketScreen = ({route}: RouteProps<'Ticket'>) => {
  const {t} = useTranslation();
  const query = useTicketQuery({params: {id: route.params.id}});

  return (
    <Screen width="wide" title={t('tickets.title')}>
      <QueryView query={query}>
        {ticket => (
          <>
            {ticket.eventStatus === 'cancelled' && (
              <Notice tone="amber" message={t('tickets.cancelled')} />
            )}
            {ticket.sale && <RefundNotice sale={ticket.sale} />}
            <Columns max={2} gap={20}>
              <TicketFace ticket={ticket} />
              <Stack gap={20}>
                <TicketActions ticket={ticket} />
                <TicketFacts ticket={ticket} />
              </Stack>
            </Columns>
          </>
        )}
      </QueryView>
    </Screen>
  );
};
