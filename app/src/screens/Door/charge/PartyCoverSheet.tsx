import {gender, type Gender} from '@ropeline/core/contract/enums';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Inline} from '../../../components/Inline';
import {Text} from '../../../components/Text';
import {ChargeSheet} from './ChargeSheet';
import {HeadSteppers} from './HeadSteppers';

type Props = {entryId: string; name: string; due: number; onClose: () => void};

const NOBODY = {men: 0, women: 0};

/** Asks how the heads that are due split. Those left out stay unpaid. */
export const PartyCoverSheet = ({entryId, name, due, onClose}: Props) => {
  const {t} = useTranslation();
  const [placed, setHeads] = useState(NOBODY);
  // Another door may take this party's cover meanwhile.
  const heads = placed.men + placed.women > due ? NOBODY : placed;

  // Once all are placed, one more of these is one fewer of the others.
  const place = (who: Gender, count: number) => {
    const rest = Math.max(0, due - count);
    setHeads({
      men: Math.min(heads.men, rest),
      women: Math.min(heads.women, rest),
      [who]: count,
    });
  };

  return (
    <ChargeSheet
      title={t('door.charge.cover')}
      subtitle={name}
      item={{kind: 'cover_guest_list', entryId, ...heads}}
      onClose={onClose}>
      <Text
        variant="strong"
        tone={heads.men + heads.women === due ? 'secondary' : 'accent'}>
        {t('door.charge.split', {count: due})}
      </Text>
      {due > 1 && (
        <Inline gap={8}>
          {gender.options.map(who => (
            <Button
              key={who}
              variant="outlined"
              size="small"
              label={t(`door.charge.all.${who}`)}
              onPress={() => place(who, due)}
              style={styles.half}
            />
          ))}
        </Inline>
      )}
      <HeadSteppers
        audience="guest_list"
        heads={heads}
        max={due}
        onChange={place}
      />
    </ChargeSheet>
  );
};

const styles = StyleSheet.create({half: {flex: 1}});
