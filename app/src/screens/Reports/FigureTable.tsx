import {sum} from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Inline} from '../../components/Inline';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {themedStyles, usePalette} from '../../constants/palette';
import {useSize} from '../../utils/useSize';

type Row = {
  key: string;
  name: string;
  figures: string[];
  onPress?: () => void;
};

type Props = {headings: string[]; rows: Row[]; ranked?: boolean};

const ROWS_AT_FIRST = 8;
const MORE_ROWS = 40;
const MOST_NAME_WIDTH = 140;
const CHARACTER_WIDTH = 8;
const GAP = 16;

/** Names with their figures: in columns where they fit, else under each name. */
export const FigureTable = ({headings, rows, ranked}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {secondary} = usePalette();
  const {width, onLayout} = useSize();
  const [limit, setLimit] = useState(ROWS_AT_FIRST);
  const shown = rows.slice(0, limit);

  const widths = headings.map(
    (heading, column) =>
      GAP +
      CHARACTER_WIDTH *
        Math.max(
          heading.length * 0.85,
          ...shown.map(({figures}) => figures[column]?.length ?? 0),
        ),
  );
  const nameWidth = Math.max(
    ...shown.map(
      ({name, onPress}) => name.length * CHARACTER_WIDTH + (onPress ? GAP : 0),
    ),
  );
  const spare = width - Math.min(MOST_NAME_WIDTH, nameWidth) - sum(widths);
  const inColumns = spare >= 0;
  const columnStyle = (column: number) => [
    styles.column,
    {width: (widths[column] ?? 0) + spare / (headings.length + 4)},
  ];

  const cellsOf = ({figures}: Row) =>
    figures.map((figure, column) =>
      inColumns ? (
        <Text key={column} variant="small" figures style={columnStyle(column)}>
          {figure}
        </Text>
      ) : (
        <View
          key={column}
          style={headings.length === 4 ? styles.quarter : styles.third}>
          <Text variant="caption" tone="secondary" style={styles.light}>
            {headings[column]}
          </Text>
          <Text variant="small" figures>
            {figure}
          </Text>
        </View>
      ),
    );

  const renderRow = (row: Row, index: number) => {
    const {key, name, figures, onPress} = row;
    const spoken = [
      name,
      ...figures.map((value, column) =>
        t('common.labelled', {label: headings[column], value}),
      ),
    ].join(', ');
    const content = (
      <>
        <Inline gap={0}>
          {ranked && (
            <Text variant="label" tone="accent" figures style={styles.rank}>
              {index + 1}
            </Text>
          )}
          <Inline gap={4} style={styles.fill}>
            <Text variant="label" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            {onPress && (
              <View>
                <ChevronRight size={16} color={secondary} />
              </View>
            )}
          </Inline>
          {inColumns && cellsOf(row)}
        </Inline>
        {!inColumns && (
          <Inline wrap gap={8}>
            {cellsOf(row)}
          </Inline>
        )}
      </>
    );
    return onPress ? (
      <Touchable
        key={key}
        aria-label={spoken}
        onPress={onPress}
        style={styles.row}>
        {content}
      </Touchable>
    ) : (
      <View
        key={key}
        accessible
        role="group"
        aria-label={spoken}
        style={styles.row}>
        {content}
      </View>
    );
  };

  return (
    <View onLayout={onLayout}>
      {inColumns && (
        <Inline aria-hidden gap={0} style={styles.headings}>
          {headings.map((heading, column) => (
            <Text
              key={heading}
              variant="caption"
              tone="secondary"
              style={columnStyle(column)}>
              {heading}
            </Text>
          ))}
        </Inline>
      )}
      {width > 0 && shown.map(renderRow)}
      {rows.length > limit && (
        <Button
          variant="quiet"
          size="small"
          label={t('reports.showMore')}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  headings: {justifyContent: 'flex-end', paddingBottom: 8},
  row: {
    minHeight: palette.target,
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  rank: {width: 28},
  fill: {flex: 1},
  name: {flexShrink: 1},
  column: {textAlign: 'right'},
  third: {minWidth: '30%'},
  quarter: {minWidth: '21%'},
  light: {fontWeight: '500'},
}));
