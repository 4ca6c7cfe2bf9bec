import {range} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Inline} from '../../../components/Inline';
import {MarkNotice} from '../../../components/MarkNotice';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../utils/format';
import type {ShownParty} from './describeParty';

type Props = {
  shown: ShownParty;
  onCount: (count: number) => void;
  onClose: () => void;
};

/** Arrivals add up, so a larger part of a party is two check-ins. */
const MOST_KEYS = 40;

/** Asks how many came, in one tap. For a banned guest it first asks whether any do. */
export const ArrivalSheet = ({shown, onCount, onClose}: Props) => {
  const {t} = useTranslation();
  const {name, size, arrived, awaited, mark, note, summary} = shown;
  const [overruled, setOverruled] = useState(false);
  const isBarred = mark?.kind === 'banned' && !overruled;

  const footer = isBarred ? (
    <>
      <Button
        variant="danger"
        label={t('door.party.letIn')}
        onPress={() => (awaited === 1 ? onCount(1) : setOverruled(true))}
      />
      <Button size="large" label={t('door.party.turnAway')} onPress={onClose} />
    </>
  ) : (
    awaited > 0 && (
      <Button
        size="large"
        label={t('door.party.all', {count: awaited})}
        onPress={() => onCount(awaited)}
      />
    )
  );

  return (
    <Sheet
      title={name}
      subtitle={joinDetails(t('door.party.soFar', {arrived, size}), summary)}
      footer={footer}
      onClose={onClose}>
      {mark && <MarkNotice mark={mark} />}
      {note ? <Notice tone="neutral" message={note} /> : null}
      {!isBarred && (
        <>
          <Text variant="subheading">
            {t(awaited > 0 ? 'door.party.howMany' : 'door.party.nobodyAwaited')}
          </Text>
          <Inline wrap gap={8}>
            {range(1, Math.min(awaited, MOST_KEYS) + 1).map(count => (
              <Button
                key={count}
                variant="outlined"
                size="large"
                label={String(count)}
                spokenLabel={t('door.party.checkInCount', {count})}
                onPress={() => onCount(count)}
                style={styles.key}
              />
            ))}
          </Inline>
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  key: {flexGrow: 1, flexBasis: '21%', maxWidth: '23.5%'},
});
