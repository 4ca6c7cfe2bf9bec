import type {CustomerProfile} from '@ropeline/core/contract/customers';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Inline} from '../../components/Inline';
import {Notice} from '../../components/Notice';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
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
        <Inline>
          <Avatar name={name} size={56} />
          <Stack gap={2} style={styles.words}>
            <Text role="heading" aria-level={2} variant="heading">
              {name}
            </Text>
            <Text variant="small" tone="secondary" selectable>
              {phone ? format.phone(phone) : t('customers.profile.noPhone')}
            </Text>
            {firstVisit && (
              <Text variant="small" tone="secondary">
                {t('customers.profile.since', {night: format.date(firstVisit)})}
              </Text>
            )}
            {customer.allTime && (
              <Inline>
                <Chip
                  tone="blue"
                  icon={Star}
                  label={t('customers.profile.allTime')}
                />
              </Inline>
            )}
          </Stack>
        </Inline>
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

const styles = StyleSheet.create({words: {flex: 1}});
