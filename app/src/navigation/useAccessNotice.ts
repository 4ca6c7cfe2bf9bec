import {useEffect, useRef} from 'react';
import {toast} from '../components/toast';
import {i18n} from '../locales/i18n';
import {useAppSelector} from '../store/hooks';
import {selectMembership} from '../store/sessionSlice';

const {t} = i18n;

/** A manager's change swaps the screens in the member's hand, so they are told why. */
export const useAccessNotice = () => {
  const {token, memberships} = useAppSelector(state => state.session);
  const open = useAppSelector(selectMembership);
  const last = useRef(open);
  useEffect(() => {
    const before = last.current;
    last.current = open;
    if (!before || !token) return;
    const role = memberships.find(({venue}) => venue.id === before.venue.id)
      ?.member.role;
    if (role === before.member.role) return;
    toast.info(
      role
        ? t('accounts.venues.newRole', {role: t(`common.roles.${role}`)})
        : t('accounts.venues.accessEnded', {name: before.venue.name}),
    );
  }, [token, memberships, open]);
};
