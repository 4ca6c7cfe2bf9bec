import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {SETTINGS_MENUS} from '../../navigation/declarations';
import {useVenue} from '../../store/hooks';
import {Menus} from './Menus';

export const SettingsMenuScreen = () => {
  const {t} = useTranslation();
  const venue = useVenue();
  return (
    <Screen width="wide" title={t('settings.title')} subtitle={venue.name}>
      <Menus menus={SETTINGS_MENUS} />
    </Screen>
  );
};
