import {gender, type Gender} from '@ropeline/core/contract/enums';
import {headcount} from '@ropeline/core/door/headcount';
import {headsToCharge, withoutHeads, withTap} from '@ropeline/core/door/taps';
import Ticket from 'lucide-react-native/icons/ticket';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {Button} from '../../../components/Button';
import {Figures} from '../../../components/Figures';
import {Inline} from '../../../components/Inline';
import {GUTTER} from '../../../constants/theme';
import {useNow, useTonight} from '../../../store/clock';
import {useRemembered} from '../../../store/useRemembered';
import {GaCoverSheet} from '../charge/GaCoverSheet';
import {LastSale} from '../charge/LastSale';
import {PromotionPicker} from '../charge/PromotionPicker';
import {WalkUpSheet} from '../charge/WalkUpSheet';
import {Passages} from '../hub/Passages';
import {TabFrame} from '../hub/TabFrame';
import {useHub, useLiveBook} from '../hub/useHub';
import {useSaving} from '../hub/useSaving';
import {CoverButton} from './CoverButton';
import {HeadCounter} from './HeadCounter';

const savedTaps = z.array(z.object({gender, at: z.number()}));

export const GaTab = () => {
  const {t} = useTranslation();
  const {door} = useHub();
  const book = useLiveBook();
  const saving = useSaving();
  const now = useNow();
  const counts = headcount(book, useTonight());
  const [taps, setTaps, isRead] = useRemembered('doorTaps', savedTaps, []);
  const [promotionId, setPromotionId] = useState<string | null>(null);
  const [selling, setSelling] = useState<{
    what: 'cover' | 'walkUp';
    since: number;
  } | null>(null);
  const scroll = useRef<ScrollView>(null);
  if (!isRead) return null;

  // No tap lapses under an open Charge.
  const uncharged = headsToCharge(book, taps, selling?.since ?? now);
  const count = async (who: Gender, delta: 1 | -1) => {
    if (!(await saving(door.count(who, delta)))) return;
    setTaps(before =>
      delta > 0
        ? withTap(before, {gender: who, at: now})
        : withoutHeads(before, {[who]: 1}),
    );
  };

  // On a short screen the top gives way, never the plus buttons.
  const keepLow = () => scroll.current?.scrollToEnd({animated: false});

  const sheet = {
    promotionId,
    onClose: () => setSelling(null),
    onPaid: ({men, women}: Record<Gender, number>) => {
      setTaps(before => withoutHeads(before, {men, women}));
      // A promotion is for one sale, so the next guest never gets it by mistake.
      setPromotionId(null);
    },
  };

  return (
    <TabFrame
      controls={
        <>
          <CoverButton
            now={now}
            onPress={() => setSelling({what: 'cover', since: now})}
          />
          <Inline gap={8}>
            <PromotionPicker
              value={promotionId}
              onChange={setPromotionId}
              style={styles.half}
            />
            <Button
              variant="outlined"
              size="small"
              icon={Ticket}
              label={t('sales.kinds.walkup_ticket')}
              onPress={() => setSelling({what: 'walkUp', since: now})}
              style={styles.half}
            />
          </Inline>
          <Passages />
        </>
      }>
      <LastSale style={styles.lastSale} />
      <ScrollView
        ref={scroll}
        onLayout={keepLow}
        onContentSizeChange={keepLow}
        contentContainerStyle={styles.content}>
        <Figures
          figures={[
            [t('door.ga.counted'), counts.ga],
            [t('door.ga.charged'), counts.gaCharged],
          ]}
        />

        <View style={styles.counters}>
          {gender.options.map(who => (
            <HeadCounter
              key={who}
              gender={who}
              count={counts[who]}
              uncharged={uncharged[who]}
              onCount={delta => count(who, delta)}
            />
          ))}
        </View>
      </ScrollView>
      {selling?.what === 'cover' && (
        <GaCoverSheet {...sheet} tapped={uncharged} />
      )}
      {selling?.what === 'walkUp' && <WalkUpSheet {...sheet} />}
    </TabFrame>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 8, paddingHorizontal: GUTTER, paddingBottom: 12},
  lastSale: {marginHorizontal: GUTTER, marginBottom: 8},
  counters: {flexGrow: 1, flexDirection: 'row', gap: 8},
  half: {flex: 1},
});
