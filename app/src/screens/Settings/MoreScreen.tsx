import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {MORE_MENUS} from '../../navigation/declarations';
import {useGo} from '../../navigation/useGo';
import {useLayout} from '../../utils/useLayout';
import {SignOutButton} from '../Accounts/SignOutButton';
import {MemberCard} from './MemberCard';
import {Menus} from './Menus';

export const MoreScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const {rail} = useLayout();
  return (
    <Screen title={t('navigation.more')}>
      <MemberCard>
        <Button
          variant="outlined"
          size="small"
          icon={ArrowLeftRight}
          label={t('settings.switchVenue')}
          onPress={() => go.to('VenuePicker')}
        />
      </MemberCard>
      {/* The rail already lists the others. */}
      <Menus menus={rail ? ['ownSettings'] : MORE_MENUS} />
      <SignOutButton />
    </Screen>
  );
};
