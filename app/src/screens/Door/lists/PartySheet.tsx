import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {factRows} from '../../../components/factRows';
import {Inline} from '../../../components/Inline';
import {MarkNotice} from '../../../components/MarkNotice';
import {Notice} from '../../../components/Notice';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {useGo} from '../../../navigation/useGo';
import {useCan} from '../../../store/hooks';
import {useFormat} from '../../../store/useFormat';
import type {ShownParty} from './describeParty';
import {PartyBadges} from './PartyBadges';
import type {PartyActions} from './usePartyActions';

type Props = {shown: ShownParty; actions: PartyActions};

/** All that is known of a party, with a button for all that can be done. */
export const PartySheet = ({shown, actions}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {party, mark, note, badges, lastArrivalAt} = shown;
  const go = useGo();
  const canEdit = {
    ticket: false,
    guest_list: useCan('guests.edit'),
    reservation: useCan('reservations.edit'),
  }[party.source];
  const canCharge = useCan('door.charge') && shown.isUnpaid;
  const {id, phone} = party.row;

  const facts: ShownParty['facts'] = [
    ['guests.status.arrived', `${shown.arrived}/${shown.size}`],
    [
      'door.party.lastArrival',
      lastArrivalAt !== null && format.time(lastArrivalAt),
    ],
    ...shown.facts,
    ['terms.fields.phone', phone !== null && format.phone(phone)],
  ];

  const edit = () => {
    if (party.source === 'guest_list') return actions.show('edit', party);
    actions.close();
    go.to('ReservationEditor', {id});
  };

  const footer = (
    <Inline wrap gap={8}>
      {canEdit && (
        <Button
          variant="outlined"
          icon={Pencil}
          label={t('common.edit')}
          onPress={edit}
          style={styles.shared}
        />
      )}
      {shown.undoableId !== null && (
        <Button
          variant="outlined"
          icon={Undo2}
          label={t('door.party.undoLast')}
          onPress={() => actions.onAction('undo', shown)}
          style={styles.shared}
        />
      )}
      {canCharge && (
        <Button
          variant={shown.awaited > 0 ? 'outlined' : 'main'}
          size="large"
          icon={Banknote}
          label={t('door.charge.cover')}
          onPress={() => actions.show('charge', party)}
          style={styles.whole}
        />
      )}
      {shown.awaited > 0 && (
        <Button
          size="large"
          icon={Check}
          label={t('door.party.checkIn')}
          onPress={() => actions.onAction('arrive', shown)}
          style={styles.whole}
        />
      )}
    </Inline>
  );

  return (
    <Sheet
      title={shown.name}
      subtitle={t(`terms.parties.${party.source}`)}
      footer={footer}
      onClose={actions.close}>
      {badges.length > 0 && (
        <Inline wrap gap={4}>
          <PartyBadges badges={badges} />
        </Inline>
      )}
      {mark && <MarkNotice mark={mark} />}
      {note ? <Notice tone="neutral" message={note} /> : null}
      <RowGroup>
        {factRows(facts.map(([label, value]) => [t(label), value]))}
      </RowGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  shared: {flexGrow: 1},
  whole: {width: '100%'},
});
