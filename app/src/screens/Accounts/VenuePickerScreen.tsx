import type {Membership} from '@ropeline/core/contract/venues';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {MenuRow} from '../../components/MenuRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useGo} from '../../navigation/useGo';
import {useAppDispatch, useAppSelector, useUser} from '../../store/hooks';
import {venueOpened} from '../../store/sessionSlice';
import {SignOutButton} from './SignOutButton';

export const VenuePickerScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const dispatch = useAppDispatch();
  const {email} = useUser();
  const {memberships, venueId} = useAppSelector(state => state.session);

  const create = {
    label: t('accounts.venues.create'),
    icon: Plus,
    onPress: () => go.to('CreateVenue'),
  };
  const open = (membership: Membership) =>
    membership.venue.id === venueId
      ? go.back()
      : dispatch(venueOpened(membership));

  return (
    <Screen
      band={!venueId}

      title={t('accounts.venues.title')}
      subtitle={email}
      footer={!venueId && <SignOutButton />}>
      {memberships.length === 0 ? (
        <EmptyState
          picture="rope"
          title={t('accounts.venues.emptyTitle')}
          message={t('accounts.venues.emptyMessage')}
          action={create}
        />
      ) : (
        <Section title={t('accounts.venues.question')}>
          <RowGroup>
            {memberships.map(({venue, member}) => (
              <MenuRow
                key={venue.id}
                icon={Store}
                label={venue.name}
                detail={t(`common.roles.${member.role}`)}
                trailing={
                  venue.id === venueId && (
                    <Chip tone="green" label={t('accounts.venues.current')} />
                  )
                }
                onPress={() => open({venue, member})}
              />
            ))}
          </RowGroup>
          <Button variant="quiet" {...create} />
        </Section>
      )}
    </Screen>
  );
};
