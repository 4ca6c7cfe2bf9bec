import type {TicketType, VenueEvent} from '@ropeline/core/contract/events';
import {typeStateOf} from '@ropeline/core/eventStates';
import {MINUTE_MS} from '@ropeline/core/nights';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {Section} from '../../../components/Section';
import {useNow} from '../../../store/clock';
import {useFormat} from '../../../store/useFormat';
import {joinDetails} from '../../../utils/format';
import {SaleStateChip} from '../SaleStateChip';
import {FigureRow} from './FigureRow';

type Props = {event: VenueEvent};

export const TypeSales = ({event}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const {ticketTypes, imported} = event;
  if (ticketTypes.length + imported.count === 0) return null;

  const counted = (
    figure: 'sold' | 'remaining' | 'scanned' | 'importedCount',
    count: number,
  ) => ({label: t(`events.sales.${figure}`), value: format.count(count)});
  const termsOf = ({priceCents, saleStart, saleEnd, held}: TicketType) =>
    joinDetails(
      priceCents > 0 ? format.money(priceCents) : t('events.sales.free'),
      saleStart && t('events.sales.from', {time: format.dateTime(saleStart)}),
      saleEnd && t('events.sales.until', {time: format.dateTime(saleEnd)}),
      held > 0 && t('events.sales.held', {number: format.count(held)}),
    );

  return (
    <Section title={t('events.editor.types')}>
      {ticketTypes.map(type => (
        <Card
          key={type.id}
          title={type.name}
          detail={termsOf(type)}
          action={
            event.status === 'on_sale' && (
              <SaleStateChip state={typeStateOf(event, type, now)} />
            )
          }>
          <ProgressBar
            label={t('events.soldOf', {
              sold: type.sold,
              quantity: type.quantity,
            })}
            value={type.sold}
            max={type.quantity}
          />
          <FigureRow
            figures={[
              counted('sold', type.sold),
              counted('remaining', type.remaining),
              counted('scanned', type.scanned),
              {
                label: t('events.sales.revenue'),
                value: format.money(type.revenueCents),
              },
            ]}
          />
        </Card>
      ))}
      {imported.count > 0 && (
        <Card
          title={t('events.sales.imported')}
          detail={t('events.sales.importedHint')}>
          <FigureRow
            figures={[
              counted('importedCount', imported.count),
              counted('scanned', imported.scanned),
            ]}
          />
        </Card>
      )}
    </Section>
  );
};
