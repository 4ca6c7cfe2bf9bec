import type {CoverSchedule} from '@ropeline/core/contract/pricing';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCoversQuery} from '../../api/pricing';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {CoverList} from './CoverList';
import {CoverSheet} from './CoverSheet';

export const CoversScreen = () => {
  const {t} = useTranslation();
  const query = useCoversQuery();
  const [editing, setEditing] = useState<{cover?: CoverSchedule}>();
  const add = {
    label: t('covers.add'),
    icon: Plus,
    onPress: () => setEditing({}),
  };

  return (
    <Screen
      title={t('covers.title')}
      mainAction={Boolean(query.data?.length) && add}>
      <QueryView query={query}>
        {covers =>
          covers.length > 0 ? (
            <CoverList covers={covers} onOpen={cover => setEditing({cover})} />
          ) : (
            <EmptyState
              picture="rope"
              title={t('covers.noCover')}
              message={t('covers.empty.message')}
              action={add}
            />
          )
        }
      </QueryView>
      {editing && (
        <CoverSheet {...editing} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
};
