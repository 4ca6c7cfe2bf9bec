import type {Table} from '@ropeline/core/contract/tables';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {themedStyles} from '../../constants/palette';
import {radius, shadow} from '../../constants/theme';

type Props = {
  table: Table;
  disabled?: boolean;
  onPress: (table: Table) => void;
};

export const TableButton = ({table, disabled, onPress}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress(table)}
      style={styles.table}>
      <Text variant="subheading" centred numberOfLines={2}>
        {table.label}
      </Text>
      <Text variant="small" tone="secondary" centred>
        {t('tables.seats', {count: table.capacity})}
      </Text>
    </Touchable>
  );
};

const useStyles = themedStyles(palette => ({
  table: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 76,
    padding: 8,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: shadow.resting,
  },
}));
