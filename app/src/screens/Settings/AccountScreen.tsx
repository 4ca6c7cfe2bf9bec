import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuRow} from '../../components/MenuRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {MemberCard} from './MemberCard';
import {NameSheet} from './NameSheet';
import {PasswordSheet} from './PasswordSheet';

export const AccountScreen = () => {
  const {t} = useTranslation();
  const [editing, setEditing] = useState<'name' | 'password' | null>(null);
  const close = () => setEditing(null);
  return (
    <Screen title={t('settings.account.title')}>
      <MemberCard />
      <RowGroup>
        <MenuRow
          icon={Pencil}
          label={t('settings.name.title')}
          detail={t('settings.name.hint')}
          onPress={() => setEditing('name')}
        />
        <MenuRow
          icon={KeyRound}
          label={t('settings.password.title')}
          detail={t('settings.password.hint')}
          onPress={() => setEditing('password')}
        />
      </RowGroup>
      {editing === 'name' && <NameSheet onClose={close} />}
      {editing === 'password' && <PasswordSheet onClose={close} />}
    </Screen>
  );
};
