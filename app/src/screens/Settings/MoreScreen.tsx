import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {MORE_MENUS} from '../../navigation/declarations';
import {useGo} from '../../navigation/useGo';
import {useVenue} from '../../store/hooks';
import {SignOutButton} from '../Accounts/SignOutButton';
import {MemberCard} from './MemberCard';
import {Menus} from './Menus';

export const MoreScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const venue = useVenue();
  return (
    <Screen
      band
      width="narrow"
      title={t('navigation.more')}
      subtitle={venue.name}>
      <MemberCard>
        <Button
          variant="outlined"
          size="small"
          icon={ArrowLeftRight}
          label={t('settings.switchVenue')}
          onPress={() => go.to('VenuePicker')}
        />
      </MemberCard>
      <Menus menus={MORE_MENUS} />
      <SignOutButton />
    </Screen>
  );
};
