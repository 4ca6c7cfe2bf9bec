import type {Operation, Refusal} from '@ropeline/core/contract/operations';
import type {Book} from '@ropeline/core/door/Book';
import Banknote from 'lucide-react-native/icons/banknote';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {MenuRow} from '../../../components/MenuRow';
import {i18n} from '../../../locales/i18n';
import {useFormat} from '../../../store/useFormat';
import {useBook} from '../../../sync/useDoor';
import {joinDetails, type Formats} from '../../../utils/format';

type Props = {
  /** One operation, or a run of taps. */
  operations: [Operation, ...Operation[]];
  refusal?: Refusal;
  action?: ReactNode;
};

const {t} = i18n;

/** "Women 3 · Out 1" */
const sumOfTaps = (taps: Operation[]) => {
  const sums = new Map<string, number>();
  const add = (label: string, count: number) =>
    sums.set(label, (sums.get(label) ?? 0) + count);
  for (const tap of taps) {
    if (tap.kind === 'count') add(t(`terms.genders.${tap.gender}`), tap.delta);
    if (tap.kind === 'pass')
      add(t(tap.delta < 0 ? 'door.counter.out' : 'door.counter.backIn'), 1);
  }
  return joinDetails(...[...sums].map(sum => sum.join(' ')));
};

const describe = (
  operations: Props['operations'],
  book: Book | null,
  format: Formats,
) => {
  const [operation] = operations;
  switch (operation.kind) {
    case 'admit':
      return {
        icon: ScanLine,
        label: t('queue.operations.admit'),
        subject:
          'id' in operation.ticket &&
          book?.tickets.get(operation.ticket.id)?.name,
      };
    case 'arrive':
      return {
        icon: UserCheck,
        label: t('queue.operations.arrive', {count: operation.count}),
        subject: (
          book?.entries.get(operation.refId) ??
          book?.reservations.get(operation.refId)
        )?.name,
      };
    case 'cash_sale':
      return {
        icon: Banknote,
        label: t('queue.operations.cash_sale', {
          amount: format.money(operation.amountCents),
        }),
        subject: t(`sales.kinds.${operation.item.kind}`),
      };
    case 'count':
    case 'pass':
      return {
        icon: Users,
        label: t('queue.operations.taps'),
        subject: sumOfTaps(operations),
      };
    default:
      return {icon: Undo2, label: t(`queue.operations.${operation.kind}`)};
  }
};

export const OperationRow = ({operations, refusal, action}: Props) => {
  const format = useFormat();
  const {icon, label, subject} = describe(operations, useBook(), format);
  return (
    <MenuRow
      icon={icon}
      label={label}
      detail={joinDetails(
        format.time(operations[0].at),
        subject,
        refusal && t(`queue.refusals.${refusal}`),
      )}
      trailing={action}
    />
  );
};
