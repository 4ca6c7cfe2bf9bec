import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Mark} from '../../components/Mark';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {themedStyles} from '../../constants/palette';
import {GUTTER, radius, shadow} from '../../constants/theme';
import {Searchlights} from './Searchlights';

type Props = {title: string; message: string; children: ReactNode};

/** The white card on orange that every signed-out screen uses. */
export const EntranceCard = ({title, message, children}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <Searchlights />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Mark size={88} />
            <Text variant="display" tone="onAccent">
              {t('common.appName')}
            </Text>
            <Text variant="small" tone="onAccent" centred>
              {t('accounts.tagline')}
            </Text>
          </View>
          <Stack style={styles.card}>
            <Stack gap={4}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text variant="small" tone="secondary">
                {message}
              </Text>
            </Stack>
            {children}
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(palette => ({
  page: {flex: 1, backgroundColor: palette.accent},
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: GUTTER,
  },
  brand: {alignItems: 'center', gap: 4},
  card: {
    width: '100%',
    maxWidth: 420,
    padding: 24,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: shadow.raised,
  },
}));
