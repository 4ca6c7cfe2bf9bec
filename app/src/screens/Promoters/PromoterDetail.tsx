import {skipToken} from '@reduxjs/toolkit/query';
import type {PromoterEarnings} from '@ropeline/core/contract/promoters';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ticket from 'lucide-react-native/icons/ticket';
import UserCheck from 'lucide-react-native/icons/user-check';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {usePromoterQuery} from '../../api/promoters';
import {Columns} from '../../components/Columns';
import {QueryView} from '../../components/QueryView';
import {Tile} from '../../components/Tile';
import {Tiles} from '../../components/Tiles';
import {useFormat} from '../../store/useFormat';
import {EarningsByNight} from './EarningsByNight';
import {Terms} from './Terms';
import {TicketLinks} from './TicketLinks';

export const PromoterDetail = ({earnings}: {earnings: PromoterEarnings}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, current} = earnings;
  const promoter = usePromoterQuery(current ? {params: {id}} : skipToken);
  return (
    <>
      <Tiles>
        <Tile
          icon={ClipboardList}
          label={t('promoters.listed')}
          value={format.count(earnings.listed)}
        />
        <Tile
          icon={UserCheck}
          label={t('promoters.arrived')}
          value={format.count(earnings.arrived)}
        />
        <Tile
          icon={Ticket}
          label={t('promoters.tickets')}
          value={format.count(earnings.tickets)}
        />
        <Tile
          icon={Wallet}
          label={t('promoters.payout')}
          value={format.money(earnings.payoutCents)}
        />
      </Tiles>
      {current && (
        <QueryView query={promoter}>
          {({links, ...terms}) => (
            <Columns minWidth={280} max={2} gap={20}>
              <Terms promoter={terms} />
              <TicketLinks links={links} />
            </Columns>
          )}
        </QueryView>
      )}
      <EarningsByNight nights={earnings.nights} />
    </>
  );
};
