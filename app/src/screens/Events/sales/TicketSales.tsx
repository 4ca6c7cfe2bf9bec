import type {VenueEvent} from '@ropeline/core/contract/events';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Segments} from '../../../components/Segments';
import {GUTTER} from '../../../constants/theme';
import {Poster} from '../Poster';
import {Buyers} from '../tickets/Buyers';
import {EventActions} from './EventActions';
import {EventRefunds} from './EventRefunds';
import {SalesTiles} from './SalesTiles';
import {Selling} from './Selling';
import {TypeSales} from './TypeSales';

type Props = {event: VenueEvent; onDeleted?: () => void};

const PARTS = ['overview', 'buyers'] as const;

export const TicketSales = ({event, onDeleted}: Props) => {
  const {t} = useTranslation();
  const [part, setPart] = useState<(typeof PARTS)[number]>('overview');
  const overview = useRef<ScrollView>(null);

  // The actions are at the foot, and what a new status means is at the top.
  useEffect(() => {
    overview.current?.scrollTo({y: 0});
  }, [event.status]);

  // The link leads until it has sold something.
  const isSelling = event.status === 'on_sale' && event.totals.sold > 0;
  const tiles = <SalesTiles totals={event.totals} />;

  return (
    <>
      <View style={styles.parts}>
        <Segments
          label={t('common.show')}
          options={PARTS.map(value => ({
            value,
            label: t(`events.sales.${value}`),
          }))}
          value={part}
          onChange={setPart}
        />
      </View>
      {part === 'buyers' ? (
        <Buyers eventId={event.id} />
      ) : (
        <ScrollView
          ref={overview}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.overview}>
          <Poster banner event={event} />
          {isSelling && tiles}
          {event.status === 'cancelled' ? (
            <EventRefunds eventId={event.id} />
          ) : (
            <Selling event={event} />
          )}
          {!isSelling && tiles}
          <TypeSales event={event} />
          <EventActions event={event} onDeleted={onDeleted} />
        </ScrollView>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  parts: {paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 8},
  overview: {gap: 20, padding: GUTTER, paddingTop: 8},
});
