import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../constants/palette';
import {useGo} from '../navigation/useGo';
import {IconButton} from './IconButton';
import {Inline} from './Inline';
import {Text} from './Text';

type Props = {title: string; subtitle?: string; actions?: ReactNode};

export const InnerHeader = ({title, subtitle, actions}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const go = useGo();
  return (
    <Inline style={[styles.header, {marginTop: top}]}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={go.back}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="subheading" centred numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="secondary" centred numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Inline gap={8} style={styles.actions}>
        {actions}
      </Inline>
    </Inline>
  );
};

const useStyles = themedStyles(palette => ({
  header: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  titles: {flex: 1},
  actions: {minWidth: palette.target, justifyContent: 'flex-end'},
}));
