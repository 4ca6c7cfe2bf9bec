import type {Activity} from '@ropeline/core/contract/activity';
import {i18n} from '../../locales/i18n';
import {joinDetails, type Formats} from '../../utils/format';
import {differenceWords} from '../CloseOut/drawerWords';
import {coverHours, coverNights, promotionOffer} from '../Pricing/pricingWords';

const {t} = i18n;

export const activitySentence = (
  {memberName, detail}: Activity,
  format: Formats,
): string => {
  const {money} = format;
  const facts = {...detail, who: memberName ?? t('common.appName')};

  switch (facts.kind) {
    case 'refund':
      return t('activity.lines.refund', {
        ...facts,
        amount: money(facts.amountCents),
      });
    case 'void':
      return t('activity.lines.void', facts);
    case 'event_cancelled':
      return t('activity.lines.eventCancelled', facts);
    case 'comp_tickets':
      return t('activity.lines.compTickets', facts);
    case 'comp_guests':
      return facts.night
        ? t('activity.lines.compGuests', {
            ...facts,
            night: format.night(facts.night),
          })
        : t('activity.lines.compAllTime', facts);
    case 'undo':
      return t(`activity.lines.undo.${facts.source}`, facts);
    case 'ticket_price':
      return t('activity.lines.ticketPrice', {
        ...facts,
        from: money(facts.fromCents),
        to: money(facts.toCents),
      });
    case 'cover':
      return t(`activity.lines.cover.${facts.change}`, {
        ...facts,
        when: joinDetails(coverNights(facts, format), coverHours(facts)),
        men: money(facts.priceMenCents),
        women: money(facts.priceWomenCents),
      });
    case 'promotion':
      return t(`activity.lines.promotion.${facts.change}`, {
        ...facts,
        offer: promotionOffer({...facts, kind: facts.promotionKind}, format),
      });
    case 'promoter_rate':
      return t('activity.lines.promoterRate', {
        ...facts,
        perArrival: money(facts.perArrivalCents),
        perTicket: money(facts.perTicketCents),
      });
    case 'invite':
      return t('activity.lines.invite', {
        ...facts,
        role: t(`common.roles.${facts.role}`),
      });
    case 'role':
      return t('activity.lines.role', {
        ...facts,
        from: t(`common.roles.${facts.from}`),
        to: t(`common.roles.${facts.to}`),
      });
    case 'access':
      return t(
        `activity.lines.${facts.active ? 'reactivated' : 'deactivated'}`,
        facts,
      );
    case 'payment_account':
      return t(`activity.lines.paymentAccount.${facts.change}`, facts);
    case 'customer_erased':
      return t('activity.lines.customerErased', facts);
    case 'float':
      return t('activity.lines.float', {
        ...facts,
        night: format.night(facts.night),
        amount: money(facts.amountCents),
      });
    case 'drop':
      return t(`activity.lines.drop.${facts.change}`, {
        ...facts,
        night: format.night(facts.night),
        amount: money(facts.amountCents),
      });
    case 'close_out':
      return t('activity.lines.closeOut', {
        ...facts,
        night: format.night(facts.night),
        result: differenceWords(facts.differenceCents, format),
      });
  }
};
