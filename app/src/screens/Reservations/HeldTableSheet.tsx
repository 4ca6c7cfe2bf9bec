import type {BoardTable} from '@ropeline/core/contract/reservations';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Stack} from '../../components/Stack';
import {GUTTER} from '../../constants/theme';
import {joinDetails} from '../../utils/format';
import {FloorActions} from './FloorActions';
import {ReservationRow} from './ReservationRow';

type Props = {
  table: BoardTable;
  onBook?: (table: BoardTable) => void;
  onOpen: (reservationId: string) => void;
  onClose: () => void;
};

export const HeldTableSheet = ({table, onBook, onOpen, onClose}: Props) => {
  const {t} = useTranslation();
  const {label, section, capacity, retired} = table;
  return (
    <Sheet
      title={label}
      subtitle={joinDetails(section, t('tables.seats', {count: capacity}))}
      onClose={onClose}
      footer={
        onBook &&
        !retired && (
          <Button
            variant="outlined"
            icon={Plus}
            label={t('reservations.board.book', {label})}
            onPress={() => onBook(table)}
          />
        )
      }>
      {table.reservations.map(reservation => (
        <Stack key={reservation.id} gap={12}>
          <View style={styles.row}>
            <ReservationRow
              reservation={reservation}
              night={reservation.night}
              onOpen={onOpen}
            />
          </View>
          <FloorActions reservation={reservation} onMoved={onClose} />
        </Stack>
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({row: {marginHorizontal: -GUTTER}});
