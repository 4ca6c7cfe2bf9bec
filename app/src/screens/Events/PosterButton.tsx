import type {VenueEvent} from '@ropeline/core/contract/events';
import {memo} from 'react';
import {Touchable} from '../../components/Touchable';
import {themedStyles} from '../../constants/palette';
import {GUTTER, radius} from '../../constants/theme';
import {Poster} from './Poster';

type Props = {
  event: VenueEvent;
  selected: boolean;
  onOpen: (id: string) => void;
};

export const PosterButton = memo(({event, selected, onOpen}: Props) => {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onOpen(event.id)}
      style={[styles.ring, selected && styles.selected]}>
      <Poster event={event} />
    </Touchable>
  );
});

const RING = 4;

const useStyles = themedStyles(palette => ({
  ring: {
    marginHorizontal: GUTTER - RING,
    marginVertical: RING,
    padding: RING / 2,
    borderRadius: radius.card + RING,
    borderWidth: RING / 2,
    borderColor: palette.page,
  },
  selected: {borderColor: palette.accent},
}));
