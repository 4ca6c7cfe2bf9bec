import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {Loading} from '../../../components/Loading';
import {Text} from '../../../components/Text';
import {useDoor} from '../../../sync/useDoor';
import {QueueSheet} from '../queue/QueueSheet';
import {useIsOffline} from '../queue/useIsOffline';
import {HubHeader} from './HubHeader';

/** The hub before this device holds the night. */
export const NoCopy = () => {
  const {t} = useTranslation();
  const door = useDoor();
  const isOffline = useIsOffline();
  const [queueOpen, setQueueOpen] = useState(false);

  return (
    <>
      <HubHeader onOpenQueue={() => setQueueOpen(true)}>
        <Text role="heading" variant="display">
          {t('door.title')}
        </Text>
      </HubHeader>
      <ScrollView contentContainerStyle={styles.middle}>
        {isOffline ? (
          <EmptyState
            picture="offline"
            title={t('door.download.missingTitle')}
            message={t('door.download.missing')}
            action={{label: t('common.retry'), onPress: () => door?.syncNow()}}
          />
        ) : (
          <View>
            <EmptyState
              picture="rope"
              title={t('door.download.title')}
              message={t('door.download.message')}
            />
            <Loading />
          </View>
        )}
      </ScrollView>
      {queueOpen && <QueueSheet onClose={() => setQueueOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  middle: {flexGrow: 1, justifyContent: 'center'},
});
