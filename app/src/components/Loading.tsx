import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '../constants/palette';

export const Loading = () => {
  const {t} = useTranslation();
  const {accent} = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={accent}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: 32}});
