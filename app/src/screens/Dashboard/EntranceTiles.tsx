import type {Dashboard} from '@ropeline/core/contract/dashboard';
import Armchair from 'lucide-react-native/icons/armchair';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {SplitBar} from '../../components/charts/SplitBar';
import {Tile} from '../../components/Tile';
import {Tiles} from '../../components/Tiles';
import {chartColours} from '../../constants/chartColours';
import {useGo} from '../../navigation/useGo';
import {useTonight} from '../../store/clock';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';

/** One tile for each way in, which opens its module. */
export const EntranceTiles = ({figures}: {figures: Dashboard}) => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const tonight = useTonight();
  const {night, events, tickets, guestList, reservations, ga} = figures;
  const onlyEvent = events.length === 1 ? events[0] : undefined;

  return (
    <Tiles>
      <Tile
        icon={Ticket}
        label={t('dashboard.tiles.tickets')}
        value={format.count(tickets.sold)}
        detail={joinDetails(
          tickets.imported > 0 &&
            t('dashboard.tiles.imported', {count: tickets.imported}),
          t('dashboard.tiles.scanned', {count: tickets.scanned}),
        )}
        onPress={() =>
          onlyEvent ? go.to('TicketSales', {id: onlyEvent.id}) : go.to('Events')
        }>
        <SplitBar
          whole={tickets.sold + tickets.imported}
          parts={[{value: tickets.scanned, colour: chartColours.ticket}]}
        />
      </Tile>
      <Tile
        icon={ClipboardList}
        label={t('terms.entrances.guest_list')}
        value={format.count(guestList.people)}
        detail={joinDetails(
          t('terms.counts.arrived', {count: guestList.arrived}),
          t('terms.counts.parties', {count: guestList.parties}),
        )}
        onPress={() => go.to('Guests', {night})}>
        <SplitBar
          whole={guestList.people}
          parts={[{value: guestList.arrived, colour: chartColours.guest_list}]}
        />
      </Tile>
      <Tile
        icon={Armchair}
        label={t('terms.entrances.reservation')}
        value={format.count(reservations.count)}
        detail={joinDetails(
          t('dashboard.tiles.seated', {count: reservations.seated}),
          t('dashboard.tiles.covers', {count: reservations.covers}),
        )}
        onPress={() => go.to('Reservations', {night})}>
        <SplitBar
          whole={reservations.count}
          parts={[
            {value: reservations.seated, colour: chartColours.reservation},
          ]}
        />
      </Tile>
      <Tile
        icon={Users}
        label={t('terms.entrances.ga')}
        value={format.count(ga.men + ga.women)}
        detail={joinDetails(
          t('dashboard.tiles.men', {count: ga.men}),
          t('dashboard.tiles.women', {count: ga.women}),
        )}
        onPress={() =>
          night === tonight
            ? go.to('Door', {tab: 'ga'})
            : go.to('Sales', {night})
        }>
        <SplitBar
          whole={ga.men + ga.women}
          parts={[
            {value: ga.men, colour: chartColours.men},
            {value: ga.women, colour: chartColours.women},
          ]}
        />
      </Tile>
    </Tiles>
  );
};
