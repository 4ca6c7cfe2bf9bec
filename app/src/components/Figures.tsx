import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from './Text';
import {themedStyles} from '../constants/palette';
import {radius, shadow} from '../constants/theme';
import {useFormat} from '../store/useFormat';

type Props = {figures: [label: string, value: number | string][]};

/** A row of small status cards. */
export const Figures = ({figures}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={styles.row}>
      {figures.map(([label, figure]) => {
        const value =
          typeof figure === 'number' ? format.count(figure) : figure;
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={t('common.labelled', {label, value})}
            style={styles.card}>
            <Text variant="heading" figures>
              {value}
            </Text>
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: shadow.resting,
  },
}));
