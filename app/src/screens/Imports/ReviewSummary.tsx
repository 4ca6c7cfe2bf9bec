import type {CheckedRow} from '@ropeline/core/contract/imports';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {Tile} from '../../components/Tile';
import {Tiles} from '../../components/Tiles';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import type {RowGroupName} from './groupRows';

type Props = {
  groups: Record<RowGroupName, CheckedRow[]>;
  chosenCount: number;
  chosenDetail: string;
};

export const ReviewSummary = ({groups, chosenCount, chosenDetail}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {all, duplicates, problems, banned} = groups;
  return (
    <>
      {problems.some(({problem}) => problem === 'rounded_code') && (
        <Notice
          tone="red"
          title={t('imports.rounded.title')}
          message={t('imports.rounded.message')}
        />
      )}
      {banned.length > 0 && (
        <Notice
          tone="red"
          icon={Ban}
          message={t('imports.banned', {count: banned.length})}
        />
      )}
      <Tiles>
        <Tile
          icon={CircleCheck}
          label={t('imports.ready')}
          value={format.count(chosenCount)}
          detail={chosenDetail}
        />
        <Tile
          icon={CircleMinus}
          label={t('imports.leftOut')}
          value={format.count(all.length - chosenCount)}
          detail={joinDetails(
            duplicates.length > 0 &&
              t('imports.duplicates', {count: duplicates.length}),
            problems.length > 0 &&
              t('imports.problemCount', {count: problems.length}),
          )}
        />
      </Tiles>
    </>
  );
};
