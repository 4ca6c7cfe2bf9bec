import type {Customer} from '@ropeline/core/contract/customers';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {MarkChip} from '../../components/MarkChip';
import {PersonRow} from '../../components/PersonRow';
import {Text} from '../../components/Text';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';

type Props = {
  customer: Customer;
  selected: boolean;
  onOpen: (id: string) => void;
};

const Row = ({
  customer: {id, name, phone, visits, spendCents, mark},
  selected,
  onOpen,
}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <PersonRow
      name={name}
      detail={joinDetails(
        t('customers.visits', {count: visits}),
        phone && format.phone(phone),
      )}
      trailing={
        <>
          {mark && <MarkChip kind={mark.kind} />}
          {spendCents > 0 && (
            <Text variant="label" figures>
              {format.money(spendCents)}
            </Text>
          )}
        </>
      }
      selected={selected}
      onPress={() => onOpen(id)}
    />
  );
};

export const CustomerRow = memo(Row);
