import type {Earnings} from '@ropeline/core/contract/promoters';
import {totalEarnings} from '@ropeline/core/promoters';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePromoterEarningsQuery} from '../../api/promoters';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {List} from '../../components/List';
import {ListDetail} from '../../components/ListDetail';
import {PersonRow} from '../../components/PersonRow';
import {QueryFallback} from '../../components/QueryFallback';
import {RangePicker} from '../../components/RangePicker';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {Tile} from '../../components/Tile';
import {useGo} from '../../navigation/useGo';
import {useRangeParams} from '../../navigation/useRangeParams';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {useLayout} from '../../utils/useLayout';
import {ExportPayoutsButton} from './ExportPayoutsButton';
import {PromoterDetail} from './PromoterDetail';

export const PromotersScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {split} = useLayout();
  const [range, setRange] = useRangeParams('last30');
  const [pickedId, setPickedId] = useState<string>();
  const report = usePromoterEarningsQuery({query: range});
  const promoters = report.currentData ?? [];
  const selected = promoters.find(({id}) => id === pickedId) ?? promoters[0];
  const total = totalEarnings(promoters);

  if (report.currentData?.length === 0)
    return (
      <Screen
        title={t('promoters.title')}
        toolbar={<RangePicker range={range} onChange={setRange} />}>
        <EmptyState
          picture="people"
          title={t('promoters.empty.title')}
          message={t('promoters.empty.message')}
          action={{
            icon: UserPlus,
            label: t('promoters.invite'),
            onPress: () => go.to('Staff', {invite: 'promoter'}),
          }}
        />
      </Screen>
    );

  const workOf = ({arrived, tickets}: Earnings) =>
    joinDetails(
      t('promoters.counts.arrived', {count: arrived}),
      t('promoters.counts.tickets', {count: tickets}),
    );

  return (
    <Screen
      title={t('promoters.title')}
      scroll={false}
      width="full"
      actions={<ExportPayoutsButton range={range} />}>
      <ListDetail
        list={
          <List
            items={promoters}
            keyOf={({id}) => id}
            empty={<QueryFallback query={report} />}
            header={
              <>
                <RangePicker range={range} onChange={setRange} />
                {promoters.length > 1 && (
                  <Tile
                    icon={Wallet}
                    label={t('promoters.totalPayout')}
                    value={format.money(total.payoutCents)}
                    detail={workOf(total)}
                  />
                )}
              </>
            }
            renderItem={promoter => (
              <PersonRow
                name={promoter.displayName}
                detail={workOf(promoter)}
                badges={
                  !promoter.current && <Chip label={t('promoters.former')} />
                }
                trailing={
                  <Text variant="strong" figures>
                    {format.money(promoter.payoutCents)}
                  </Text>
                }
                selected={split && promoter === selected}
                onPress={() =>
                  split
                    ? setPickedId(promoter.id)
                    : go.to('Promoter', {id: promoter.id, ...range})
                }
              />
            )}
          />
        }
        detail={
          selected && (
            <>
              <Text role="heading" aria-level={2} variant="title">
                {selected.displayName}
              </Text>
              <PromoterDetail key={selected.id} earnings={selected} />
            </>
          )
        }
      />
    </Screen>
  );
};
