import type {CustomerProfile} from '@ropeline/core/contract/customers';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Repeat from 'lucide-react-native/icons/repeat';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Notice} from '../../components/Notice';
import {PersonHeader} from '../../components/PersonHeader';
import {Tile} from '../../components/Tile';
import {Tiles} from '../../components/Tiles';
import {useFormat} from '../../store/useFormat';
import {ProfileActions} from './ProfileActions';

type Props = {customer: CustomerProfile};

export const Profile = ({customer}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {name, phone, firstVisit, lastVisit, erasedAt} = customer;

  return (
    <>
      <Card>
        <PersonHeader
          name={name}
          details={[
            phone ? format.phone(phone) : t('customers.profile.noPhone'),
            firstVisit &&
              t('customers.profile.since', {night: format.date(firstVisit)}),
          ]}
          badge={
            customer.allTime && (
              <Chip tone="blue" icon={Repeat} label={t('guests.allTime')} />
            )
          }
        />
        {erasedAt ? (
          <Notice
            tone="neutral"
            message={t('customers.erase.notice', {
              date: format.dateTime(erasedAt),
            })}
          />
        ) : (
          <ProfileActions customer={customer} />
        )}
      </Card>
      <Tiles>
        <Tile
          icon={DoorOpen}
          label={t('customers.profile.visits')}
          value={format.count(customer.visits)}
          detail={
            lastVisit
              ? t('customers.profile.lastVisit', {
                  night: format.date(lastVisit),
                })
              : t('customers.visits', {count: 0})
          }
        />
        <Tile
          icon={Wallet}
          label={t('customers.profile.spend')}
          value={format.money(customer.spendCents)}
          detail={t('customers.profile.spendDetail')}
        />
      </Tiles>
    </>
  );
};
