import type {Reservation} from '@ropeline/core/contract/reservations';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {MarkNotice} from '../../components/MarkNotice';
import {Sheet} from '../../components/Sheet';
import {Stepper} from '../../components/Stepper';
import {useAction} from '../../components/useAction';

type Props = {
  reservation: Reservation;
  awaited: number;
  onSeat: (count: number) => Promise<unknown>;
  onClose: () => void;
};

export const SeatSheet = ({
  reservation: {name, tableLabel, mark},
  awaited,
  onSeat,
  onClose,
}: Props) => {
  const {t} = useTranslation();
  const [picked, setPicked] = useState(awaited);
  // A door may let some of the party in while this is open.
  const count = Math.min(picked, awaited);
  const seat = useAction(() => onSeat(count).then(onClose));

  return (
    <Sheet
      title={t('reservations.seat.title', {name})}
      subtitle={tableLabel ?? t('reservations.noTable')}
      onClose={onClose}
      footer={
        <Button
          label={t('reservations.seat.submit', {count})}
          busy={seat.busy}
          onPress={seat.run}
        />
      }>
      {mark && <MarkNotice mark={mark} />}
      <Stepper
        label={t('reservations.seat.howMany')}
        detail={t('reservations.seat.awaited', {count: awaited})}
        value={count}
        min={1}
        max={awaited}
        onChange={setPicked}
      />
    </Sheet>
  );
};
