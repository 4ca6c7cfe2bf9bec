import {formatTicketCode} from '@ropeline/core/ticketCodes';
import Printer from 'lucide-react-native/icons/printer';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useRefundSaleMutation, useSaleQuery} from '../../api/sales';
import {Button} from '../../components/Button';
import {Inline} from '../../components/Inline';
import {MenuRow} from '../../components/MenuRow';
import {Notice} from '../../components/Notice';
import {QueryFallback} from '../../components/QueryFallback';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {useGo} from '../../navigation/useGo';
import {useCan} from '../../store/hooks';
import {useBook} from '../../sync/useDoor';
import {RefundButton} from './RefundButton';
import {RefundNotice} from './RefundNotice';
import {SaleFacts} from './SaleFacts';
import {SaleTotal} from './SaleTotal';
import {fromCopy, type ShownSale} from './shownSale';
import {usePrintSale} from './usePrintSale';

type Props = {id: string};

export const SalePane = ({id}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const book = useBook();
  const opensTickets = useCan('events.manage');
  const query = useSaleQuery({params: {id}});
  const [refundSale] = useRefundSaleMutation();
  const {printSale, printing} = usePrintSale();

  // The server knows nothing yet of a Sale that waits in the queue.
  const own = book?.sales.get(id);
  const sale: ShownSale | undefined =
    query.currentData ?? (own && fromCopy(book, own));
  if (!sale) return <QueryFallback query={query} />;
  const {status, tickets} = sale;

  return (
    <>
      <SaleTotal sale={sale} />
      <RefundNotice sale={sale} />
      {status === 'pending' || status === 'failed' ? (
        <Notice tone="neutral" message={t(`sales.notes.${status}`)} />
      ) : (
        <Inline>
          <Button
            icon={Printer}
            label={t('sales.reprint')}
            busy={printing}
            onPress={() => printSale(sale, {reprint: true})}
            style={styles.half}
          />
          {query.currentData && (
            <RefundButton
              sale={sale}
              send={body => refundSale({params: {id}, body}).unwrap()}
            />
          )}
        </Inline>
      )}
      <SaleFacts sale={sale} />
      {tickets.length > 0 && (
        <Section title={t('sales.tickets')}>
          <RowGroup>
            {tickets.map(({id: ticketId, code}) => (
              <MenuRow
                key={code}
                icon={Ticket}
                label={formatTicketCode(code)}
                onPress={
                  opensTickets && ticketId
                    ? () => go.to('Ticket', {id: ticketId})
                    : undefined
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
};

const styles = StyleSheet.create({half: {flex: 1}});
