import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {PersonHeader} from '../../components/PersonHeader';
import {useMember, useUser} from '../../store/hooks';

export const MemberCard = ({children}: PropsWithChildren) => {
  const {t} = useTranslation();
  const {email} = useUser();
  const {displayName, role} = useMember();
  return (
    <Card>
      <PersonHeader
        name={displayName}
        details={[email]}
        badge={<Chip tone="amber" label={t(`common.roles.${role}`)} />}
      />
      {children}
    </Card>
  );
};
