import {MAX_WALK_UP_TICKETS} from '@ropeline/core/contract/operations';
import {walkUpTypes} from '@ropeline/core/door/offers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {Sheet} from '../../../components/Sheet';
import {Stack} from '../../../components/Stack';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {themedStyles} from '../../../constants/palette';
import {radius} from '../../../constants/theme';
import {useNow} from '../../../store/clock';
import {useFormat} from '../../../store/useFormat';
import {joinDetails} from '../../../utils/format';
import {useLiveBook} from '../hub/useHub';
import {ChargeSheet, type ChargeProps} from './ChargeSheet';

export const WalkUpSheet = (charge: ChargeProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const book = useLiveBook();
  const types = walkUpTypes(book, useNow());
  const [ticketTypeId, setTicketTypeId] = useState(types[0]?.id);
  const [quantity, setQuantity] = useState(1);
  const title = t('sales.kinds.walkup_ticket');

  if (!ticketTypeId) {
    return (
      <Sheet title={title} onClose={charge.onClose}>
        <EmptyState
          picture="ticket"
          title={t('door.charge.noTickets')}
          message={t('door.charge.noTicketsHint')}
        />
      </Sheet>
    );
  }

  const left = book.ticketTypes.get(ticketTypeId)?.remaining ?? 0;
  return (
    <ChargeSheet
      {...charge}
      title={title}
      item={{kind: 'walkup_ticket', ticketTypeId, quantity}}>
      <Stack
        role="radiogroup"
        aria-label={t('terms.fields.ticketType')}
        gap={8}>
        {types.map(({id, eventId, name, priceCents, remaining}) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === ticketTypeId}
            disabled={remaining <= 0}
            onPress={() => setTicketTypeId(id)}
            style={[styles.type, id === ticketTypeId && styles.chosen]}>
            <View style={styles.words}>
              <Text variant="strong">{name}</Text>
              <Text variant="small" tone="secondary">
                {joinDetails(
                  book.events.get(eventId)?.name,
                  remaining > 0
                    ? t('door.charge.left', {left: format.count(remaining)})
                    : t('events.saleStates.sold_out'),
                )}
              </Text>
            </View>
            <Text variant="subheading" figures>
              {format.money(priceCents)}
            </Text>
          </Touchable>
        ))}
      </Stack>
      <Stepper
        label={t('door.charge.tickets')}
        value={quantity}
        min={1}
        max={Math.min(left, MAX_WALK_UP_TICKETS)}
        onChange={setQuantity}
      />
    </ChargeSheet>
  );
};

const useStyles = themedStyles(palette => ({
  type: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  chosen: {borderColor: palette.accent, backgroundColor: palette.tint},
  words: {flex: 1},
}));
