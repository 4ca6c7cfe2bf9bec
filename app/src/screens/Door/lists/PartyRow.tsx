import {isEqual} from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {MarkChip} from '../../../components/MarkChip';
import {PersonRow} from '../../../components/PersonRow';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../utils/format';
import type {ShownParty} from './describeParty';
import {PartyBadges} from './PartyBadges';
import {SwipeRow} from './SwipeRow';
import type {RowAction} from './usePartyActions';

type Props = {
  shown: ShownParty;
  /** Among search results, a row says which list it is on. */
  namesSource: boolean;
  /** There is room for both buttons at once. */
  roomy: boolean;
  onAction: (action: RowAction, shown: ShownParty) => void;
};

const Row = ({shown, namesSource, roomy, onAction}: Props) => {
  const {t} = useTranslation();
  const {party, name, size, arrived, awaited, mark, badges} = shown;
  const canArrive = awaited > 0;
  const canUndo = shown.undoableId !== null;
  const arrive = () => onAction('arrive', shown);
  const undo = () => onAction('undo', shown);
  // A mouse that lets go of a row also clicks it.
  const dragging = useRef(false);
  const open = () => dragging.current || onAction('open', shown);
  const whole =
    party.source === 'reservation'
      ? 'reservations.statuses.seated'
      : 'guests.status.arrived';
  const tone = arrived < size ? 'amber' : 'green';

  return (
    <SwipeRow
      canArrive={canArrive}
      canUndo={canUndo}
      onArrive={arrive}
      onUndo={undo}
      onDragging={begun => (dragging.current = begun)}>
      <PersonRow
        name={name}
        detail={joinDetails(
          namesSource && t(`terms.parties.${party.source}`),
          shown.summary,
          shown.note,
        )}
        badges={
          (mark || badges.length > 0) && (
            <>
              {mark && <MarkChip kind={mark.kind} />}
              <PartyBadges badges={badges} />
            </>
          )
        }
        onPress={open}
        // Undo never takes Check in's place, where a double tap would hit it.
        actions={
          <>
            {canUndo && (roomy || !canArrive) && (
              <IconButton
                icon={Undo2}
                label={t('door.party.undoName', {name})}
                onPress={undo}
              />
            )}
            <View style={styles.progress}>
              <Chip
                label={`${arrived}/${size}`}
                tone={arrived > 0 ? tone : 'neutral'}
              />
              {arrived > 0 && (
                <Text variant="caption" tone={tone}>
                  {t(arrived < size ? 'guests.status.partial' : whole)}
                </Text>
              )}
            </View>
            {canArrive && (
              <IconButton
                icon={Check}
                variant="main"
                label={t('door.party.checkInName', {name})}
                onPress={arrive}
              />
            )}
          </>
        }
      />
    </SwipeRow>
  );
};

export const PartyRow = memo(Row, isEqual);

const styles = StyleSheet.create({
  progress: {minWidth: 52, alignItems: 'center', gap: 2},
});
