import {newSightings} from '@ropeline/core/door/sightings';
import {MAX_CODE_LENGTH} from '@ropeline/core/ticketCodes';
import Flashlight from 'lucide-react-native/icons/flashlight';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {themedStyles, usePalette} from '../../../constants/palette';
import {GUTTER, radius} from '../../../constants/theme';
import {useDevice} from '../../../device/useDevice';
import {CameraOff, type CameraProblem} from './CameraOff';

type Props = {
  active: boolean;
  listening: boolean;
  onCode: (code: string) => void;
};

const BRACKETS =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

export const Viewfinder = ({active, listening, onCode}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {accent} = usePalette();
  const {CameraView} = useDevice();
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const [attempt, setAttempt] = useState(0);
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  const [cameIntoView] = useState(newSightings);

  return (
    <View style={styles.frame}>
      <CameraView
        key={attempt}
        active={active}
        torch={torch}
        onCode={code => {
          if (listening && cameIntoView(code, Date.now()))
            onCode(code.slice(0, MAX_CODE_LENGTH));
        }}
        onReady={camera => {
          setProblem(null);
          setHasTorch(camera.hasTorch);
        }}
        onUnavailable={setProblem}
      />
      {problem ? (
        <CameraOff problem={problem} onRetry={() => setAttempt(attempt + 1)} />
      ) : (
        <View style={styles.aim}>
          <View aria-hidden style={styles.brackets}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100">
              <Path
                d={BRACKETS}
                fill="none"
                stroke={accent}
                strokeWidth={2.2}
                strokeLinecap="round"
              />
            </Svg>
          </View>
          <Text variant="label" style={styles.hint}>
            {t('door.scan.hint')}
          </Text>
        </View>
      )}
      {hasTorch && !problem && (
        <View style={styles.torch}>
          <IconButton
            icon={Flashlight}
            variant={torch ? 'main' : 'outlined'}
            label={t(torch ? 'door.scan.torchOff' : 'door.scan.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: GUTTER,
    marginBottom: 12,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  aim: {
    flex: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: GUTTER,
  },
  brackets: {flex: 1, width: '85%', maxHeight: 320},
  hint: {
    overflow: 'hidden',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.panel,
    backgroundColor: palette.backdrop,
  },
  torch: {position: 'absolute', right: 12, bottom: 12},
}));
