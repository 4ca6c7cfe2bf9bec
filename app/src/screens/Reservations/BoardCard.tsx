import type {BoardTable} from '@ropeline/core/contract/reservations';
import {partyAtTable} from '@ropeline/core/reservations';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/Chip';
import {Inline} from '../../components/Inline';
import {MarkChip} from '../../components/MarkChip';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {themedStyles, usePalette} from '../../constants/palette';
import {radius} from '../../constants/theme';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';

type Props = {
  table: BoardTable;
  now: number;
  onPress?: (table: BoardTable) => void;
};

const TableCard = ({table, now, onPress}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {accentText} = usePalette();
  const format = useFormat();
  const party = partyAtTable(table.reservations, now);
  const others = table.reservations.length - 1;
  const isSeated = party?.status === 'seated';
  const style = [
    styles.card,
    party && (isSeated ? styles.seated : styles.booked),
  ];

  const content = (
    <>
      <Inline spread wrap gap={4}>
        <Text variant="heading" numberOfLines={1} style={styles.label}>
          {table.label}
        </Text>
        <Text
          variant="caption"
          tone={party ? (isSeated ? 'green' : 'accent') : 'secondary'}>
          {party
            ? t(`reservations.statuses.${party.status}`)
            : t('reservations.board.free')}
        </Text>
      </Inline>
      {party ? (
        <View>
          <Text variant="label" numberOfLines={1}>
            {party.name}
          </Text>
          <Text variant="small" figures numberOfLines={1}>
            {joinDetails(
              party.time,
              isSeated
                ? t('reservations.arrivals', {
                    arrived: party.arrivedCount,
                    size: party.partySize,
                  })
                : t('reservations.guests', {count: party.partySize}),
            )}
          </Text>
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {party.serverName ?? t('reservations.noServer')}
          </Text>
          {party.minSpendCents > 0 && (
            <Text variant="small" tone="secondary" figures>
              {t('reservations.minimum', {
                amount: format.money(party.minSpendCents),
              })}
            </Text>
          )}
        </View>
      ) : (
        <Inline spread style={styles.foot}>
          <Text variant="small" tone="secondary">
            {t('tables.seats', {count: table.capacity})}
          </Text>
          {onPress && <Plus size={20} color={accentText} />}
        </Inline>
      )}
      {(party?.mark || others > 0) && (
        <Inline wrap gap={4}>
          {party?.mark && <MarkChip kind={party.mark.kind} />}
          {others > 0 && (
            <Chip
              tone="blue"
              label={t('reservations.board.more', {count: others})}
            />
          )}
        </Inline>
      )}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress(table)} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
};

export const BoardCard = memo(TableCard);

const useStyles = themedStyles(palette => ({
  card: {
    flexGrow: 1,
    gap: 8,
    minHeight: 88,
    padding: 12,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  booked: {borderColor: palette.accent, backgroundColor: palette.tint},
  seated: {
    borderColor: palette.tones.green.text,
    backgroundColor: palette.tones.green.fill,
  },
  label: {flexShrink: 1},
  foot: {marginTop: 'auto'},
}));
