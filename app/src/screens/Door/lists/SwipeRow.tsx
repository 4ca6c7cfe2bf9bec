import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Inline} from '../../../components/Inline';
import {Text} from '../../../components/Text';
import {themedStyles, usePalette} from '../../../constants/palette';
import {GUTTER, scanColours} from '../../../constants/theme';

type Props = {
  canArrive: boolean;
  canUndo: boolean;
  /** Both are called also when they cannot act, so that staff learn why. */
  onArrive: () => void;
  onUndo: () => void;
  onDragging: (dragging: boolean) => void;
  children: ReactNode;
};

const START = 12;
const ENOUGH = 80;
const FURTHEST = 140;
const RESISTANCE = 0.2;

export const SwipeRow = ({
  canArrive,
  canUndo,
  onArrive,
  onUndo,
  onDragging,
  children,
}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {onAccent} = usePalette();
  const [dragging, setDragging] = useState(false);
  const shift = useSharedValue(0);
  const drag = (begun: boolean) => {
    setDragging(begun);
    onDragging(begun);
  };

  const pan = usePanGesture({
    activeOffsetX: [-START, START],
    failOffsetY: [-2 * START, 2 * START],
    onActivate: () => {
      scheduleOnRN(drag, true);
    },
    onUpdate: ({translationX}) => {
      const gives = translationX > 0 ? canArrive : canUndo;
      const distance = Math.max(-FURTHEST, Math.min(translationX, FURTHEST));
      shift.set(gives ? distance : distance * RESISTANCE);
    },
    onDeactivate: ({translationX, canceled}) => {
      if (!canceled && Math.abs(translationX) >= ENOUGH)
        scheduleOnRN(translationX > 0 ? onArrive : onUndo);
      shift.set(
        withTiming(0, {duration: 160}, finished => {
          if (finished) scheduleOnRN(drag, false);
        }),
      );
    },
  });
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: shift.get()}],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.track}>
        {dragging && canArrive && (
          <Inline aria-hidden gap={8} style={[styles.side, styles.arrive]}>
            <Check size={24} color={onAccent} />
            <Text variant="strong" tone="onAccent">
              {t('door.party.checkIn')}
            </Text>
          </Inline>
        )}
        {dragging && canUndo && (
          <Inline aria-hidden gap={8} style={[styles.side, styles.undo]}>
            <Text variant="strong" tone="onAccent">
              {t('door.undo')}
            </Text>
            <Undo2 size={24} color={onAccent} />
          </Inline>
        )}
        <Animated.View style={[styles.row, slide]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

const useStyles = themedStyles(palette => ({
  track: {overflow: 'hidden'},
  row: {backgroundColor: palette.page},

  side: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '50%',
    paddingHorizontal: GUTTER,
  },
  arrive: {left: 0, backgroundColor: scanColours.green.fill},
  undo: {
    right: 0,
    justifyContent: 'flex-end',
    backgroundColor: scanColours.amber.fill,
  },
}));
