import type {CoverSchedule} from '@ropeline/core/contract/pricing';
import {coverAt} from '@ropeline/core/covers';
import {MINUTE_MS} from '@ropeline/core/nights';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Inline} from '../../components/Inline';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useNow, useTonight} from '../../store/clock';
import {useVenue} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {CoverCard} from './CoverCard';
import {CoverPrices} from './CoverPrices';

type Props = {covers: CoverSchedule[]; onOpen: (cover: CoverSchedule) => void};

const AUDIENCES = ['ga', 'guest_list'] as const;
const SECTIONS = ['weekly', 'dated', 'past'] as const;

const sectionOf = ({specificDate}: CoverSchedule, tonight: string) => {
  if (!specificDate) return 'weekly';
  return specificDate < tonight ? 'past' : 'dated';
};

export const CoverList = ({covers, onOpen}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const venue = useVenue();
  const tonight = useTonight();
  const now = useNow(MINUTE_MS);
  const inForce = AUDIENCES.map(audience => ({
    label: t(`covers.audiences.${audience}`),
    cover: coverAt(covers, audience, now, venue),
  }));
  const sections = SECTIONS.map(name => ({
    name,
    rows: covers.filter(cover => sectionOf(cover, tonight) === name),
  })).filter(({rows}) => rows.length > 0);

  return (
    <>
      <Card tinted title={t('covers.now')} detail={format.dateTime(now)}>
        {inForce.map(({label, cover}) => (
          <Inline
            key={label}
            role="group"
            aria-label={label}
            spread
            wrap
            style={styles.audience}>
            <Text variant="small">{label}</Text>
            {cover ? (
              <CoverPrices cover={cover} />
            ) : (
              <Text variant="strong">{t('covers.noCover')}</Text>
            )}
          </Inline>
        ))}
      </Card>
      {sections.map(({name, rows}) => (
        <Section
          key={name}
          title={t(`covers.sections.${name}.title`)}
          detail={t(`covers.sections.${name}.detail`)}>
          {rows.map(row => (
            <CoverCard
              key={row.id}
              cover={row}
              inForce={inForce.some(({cover}) => cover === row)}
              onPress={() => onOpen(row)}
            />
          ))}
        </Section>
      ))}
    </>
  );
};

const styles = StyleSheet.create({audience: {minHeight: 32}});
