import {xor} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {SwitchRow} from '../../../components/SwitchRow';
import {useFormat} from '../../../store/useFormat';
import type {DoorEvents} from './useDoorEvents';

type Props = {events: DoorEvents; onClose: () => void};

export const EventsSheet = ({events, onClose}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const before = events.admitted.map(event => event.id);
  const [chosen, setChosen] = useState(before);

  const closeWith = (ids: string[]) => {
    events.choose(ids);
    onClose();
  };

  return (
    <Sheet
      title={t('door.scan.events.title')}
      subtitle={t('door.scan.events.hint')}
      onClose={() => closeWith(before)}
      footer={
        <Button
          size="large"
          label={t('door.scan.events.confirm')}
          disabled={chosen.length === 0}
          onPress={() => closeWith(chosen)}
        />
      }>
      <RowGroup>
        {events.passing.map(({id, name, startsAt, endsAt}) => (
          <SwitchRow
            key={id}
            label={name}
            hint={`${format.time(startsAt)}–${format.time(endsAt)}`}
            value={chosen.includes(id)}
            onChange={() => setChosen(xor(chosen, [id]))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};
