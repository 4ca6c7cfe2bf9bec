import {
  activityGroup,
  type ActivityGroup,
} from '@ropeline/core/contract/activity';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useActivityInfiniteQuery} from '../../api/activity';
import {EmptyState} from '../../components/EmptyState';
import {SelectBox} from '../../components/form/SelectBox';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {useLayout} from '../../utils/useLayout';
import {ActivityRow} from './ActivityRow';

export const ActivityScreen = () => {
  const {t} = useTranslation();
  const [group, setGroup] = useState<ActivityGroup>();
  const query = useActivityInfiniteQuery({query: {group}});

  // A phone would hide half of the segments.
  const Filter = useLayout().split ? Segments : SelectBox;

  return (
    <Screen
      title={t('activity.title')}
      width="wide"
      scroll={false}
      toolbar={
        <Filter
          label={t('common.show')}
          options={[
            {value: undefined, label: t('common.all')},
            ...activityGroup.options.map(value => ({
              value,
              label: t(`activity.groups.${value}`),
            })),
          ]}
          value={group}
          onChange={setGroup}
        />
      }>
      <PagedList
        key={group}
        query={query}
        renderItem={line => <ActivityRow line={line} />}
        empty={
          <EmptyState
            picture="list"
            title={t('activity.empty.title')}
            message={t(
              group ? 'activity.empty.filtered' : 'activity.empty.message',
            )}
          />
        }
      />
    </Screen>
  );
};
