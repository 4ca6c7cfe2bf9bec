import {checkInSource} from '@ropeline/core/contract/enums';
import {headcount} from '@ropeline/core/door/headcount';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Inline} from '../../../components/Inline';
import {ProgressBar} from '../../../components/ProgressBar';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useTonight} from '../../../store/clock';
import {useFormat} from '../../../store/useFormat';
import {useLiveBook} from './useHub';

export const TonightCard = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useLiveBook();
  const counts = headcount(book, useTonight());

  return (
    <Card title={t('door.tonight.title')} detail={book.venue.name}>
      {checkInSource.options.map(source => (
        <Stack key={source} gap={4}>
          <Inline spread>
            <Text variant="small" tone="secondary">
              {t(`terms.entrances.${source}`)}
            </Text>
            <Text variant="subheading" figures>
              {format.count(counts[source])}
            </Text>
          </Inline>
          <ProgressBar
            label={t(`terms.entrances.${source}`)}
            value={counts[source]}
            max={counts.attendance}
          />
        </Stack>
      ))}
      <Inline spread>
        <Text variant="strong">{t('reports.attendance')}</Text>
        <Text variant="title" figures>
          {format.count(counts.attendance)}
        </Text>
      </Inline>
    </Card>
  );
};
