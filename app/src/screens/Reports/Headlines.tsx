import type {Report} from '@ropeline/core/contract/reports';
import {previousRange} from '@ropeline/core/ranges';
import {percentChange} from '@ropeline/core/series';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Banknote from 'lucide-react-native/icons/banknote';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {Inline} from '../../components/Inline';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Tile} from '../../components/Tile';
import {Tiles} from '../../components/Tiles';
import {useRangeText} from '../../components/useRangeText';
import {useFormat} from '../../store/useFormat';

const HEADLINES = [
  {name: 'revenue', figure: 'revenueCents', icon: Banknote, wanted: true},
  {name: 'attendance', figure: 'attendance', icon: Users, wanted: true},
  {
    name: 'discounts',
    figure: 'discountCents',
    icon: BadgePercent,
    wanted: false,
  },
  {name: 'refunds', figure: 'refundCents', icon: Undo2, wanted: false},
] as const;

/** The range's main figures, each beside that of the period before. */
export const Headlines = ({report}: {report: Report}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const dates = useRangeText(previousRange(report));
  return (
    <Stack gap={8}>
      <Tiles>
        {HEADLINES.map(({name, figure, icon, wanted}) => {
          const write = figure === 'attendance' ? format.count : format.money;
          const before = report.previous[figure];
          const change = percentChange(report.totals[figure], before);
          return (
            <Tile
              key={name}
              icon={icon}
              label={t(`reports.${name}`)}
              value={write(report.totals[figure])}
              detail={t('reports.venue.before', {
                value: write(before),
              })}>
              {change ? (
                <Inline style={styles.foot}>
                  <Chip
                    icon={change > 0 ? TrendingUp : TrendingDown}
                    tone={wanted ? (change > 0 ? 'green' : 'red') : 'neutral'}
                    label={t(
                      change > 0 ? 'reports.venue.up' : 'reports.venue.down',
                      {
                        percent: format.count(Math.abs(change)),
                      },
                    )}
                  />
                </Inline>
              ) : null}
            </Tile>
          );
        })}
      </Tiles>
      <Text variant="caption" tone="secondary">
        {t('reports.venue.comparedWith', {dates})}
      </Text>
    </Stack>
  );
};

const styles = StyleSheet.create({foot: {marginTop: 'auto'}});
