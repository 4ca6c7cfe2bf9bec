import {useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {themedStyles} from '../constants/palette';
import {GUTTER} from '../constants/theme';
import {useLayout} from '../utils/useLayout';

type Props = {
  list: ReactNode;
  /** Left out on a narrow screen, where a row opens a screen of its own. */
  detail: ReactNode;
  /** False when the detail scrolls by itself. */
  scroll?: boolean;
};

export const ListDetail = ({list, detail, scroll = true}: Props) => {
  const styles = useStyles();
  const {split} = useLayout();
  // Turning a tablet must not lose what was typed in the detail.
  const [wasSplit, setWasSplit] = useState(split);
  if (split && !wasSplit) setWasSplit(true);
  return (
    <View style={styles.panes}>
      <View style={split ? styles.list : styles.onlyList}>{list}</View>
      {wasSplit && (
        <View style={split ? styles.detail : styles.hidden}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {detail}
            </ScrollView>
          ) : (
            detail
          )}
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  panes: {flex: 1, flexDirection: 'row'},
  onlyList: {flex: 1},
  hidden: {display: 'none'},
  list: {
    width: '35%',
    minWidth: 344,
    borderRightWidth: 1,
    borderRightColor: palette.line,
  },
  detail: {flex: 1, backgroundColor: palette.panel},
  content: {flexGrow: 1, gap: 20, padding: GUTTER},
}));
