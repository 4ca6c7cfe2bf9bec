import type {Flag, FlagDetail} from '@ropeline/core/contract/flags';
import {i18n} from '../../locales/i18n';
import type {Formats} from '../../utils/format';

const {t} = i18n;

const actionOf = (
  {operationKind, amountCents}: FlagDetail,
  format: Formats,
) => {
  if (operationKind === 'cash_sale' && amountCents !== undefined)
    return t('flags.cashSaleOf', {amount: format.money(amountCents)});
  // A refused operation's kind is whatever the phone sent, so it is never used as a key.
  const known = Object.entries(t('flags.actions', {returnObjects: true}));
  return (
    known.find(([kind]) => kind === operationKind)?.[1] ??
    t('flags.unknownAction')
  );
};

export const flagSentence = (flag: Flag, format: Formats) => {
  const {
    reason,
    firstAt,
    amountCents = 0,
    expectedCents = 0,
    claimed,
    partySize,
  } = flag.detail;
  const sentence = t(`flags.lines.${flag.kind}`, {
    who: flag.memberName,
    subject: flag.subject ?? t('flags.unnamed'),
    firstWho: flag.firstMemberName,
    firstTime: firstAt && format.time(firstAt),
    amount: format.money(amountCents),
    expected: format.money(expectedCents),
    action: actionOf(flag.detail, format),
    claimed,
    partySize,
  });
  return reason
    ? t('flags.because', {sentence, reason: t(`queue.refusals.${reason}`)})
    : sentence;
};
